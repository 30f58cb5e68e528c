const { createAppConfig } = require('../app.config');

const config = createAppConfig('../assets');

// The development build has its own identifier, so it installs beside a release build and never
// reads that build's install id.
module.exports = {
  ...config,
  name: 'Twofold Dev',
  slug: 'twofold-dev',
  platforms: [...config.platforms, 'web'],
  ios: {
    ...config.ios,
    bundleIdentifier: `${config.ios.bundleIdentifier}.dev`,
    infoPlist: {
      ...config.ios.infoPlist,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  android: { ...config.android, package: `${config.android.package}.dev` },
  web: { favicon: '../assets/favicon.png' },
};
