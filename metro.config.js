const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro caches index.js with EXPO_PUBLIC_API_URL inlined. Unless the address is part of the cache
// key, a release build keeps the address of the previous build.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
