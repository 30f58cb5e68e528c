const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const testFiles = ['**/*.test.js', 'test/**', 'e2e/**'];

// A directory may import only from the layers listed after its own.
const layers = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/services'],
  ['src/api', 'src/storage'],
  ['src/theme', 'src/i18n'],
  ['src/utils'],
  ['src/generated'],
];

const layerZones = layers.slice(1).map((target, index) => ({
  target,
  from: layers.slice(0, index + 1).flat(),
  message: 'Imports point one way: app, components, hooks, services, api and storage, utils.',
}));

const adapterZones = [
  {
    target: layers.flat(),
    from: 'src/device',
    message: 'Device adapters arrive as arguments from the entry point.',
  },
  {
    target: 'src/device',
    from: ['app', 'src/components', 'src/hooks', 'src/services', 'src/api', 'src/storage'],
    message: 'A device adapter wraps a native module and depends on no application layer.',
  },
  {
    target: ['index.js', 'app', 'src'],
    from: ['dev', 'test', 'e2e'],
    message: 'Production code must not import development or test code.',
  },
  { target: 'scripts', from: 'dev', message: 'Only dev/ and tests may import dev/.' },
];

const webBranchMessage = 'Browser behaviour belongs in an adapter that dev/index.js passes in.';

module.exports = defineConfig([
  globalIgnores([
    '**/{dist,.expo,ios,android}/',
    '{coverage,playwright-report,test-results,server}/',
    'src/generated/',
  ]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: { 'prefer-const': 'error' },
  },
  {
    // The rule mistakes expo-audio's re-exported native module for a namespace import.
    files: ['src/device/recorder*.js'],
    rules: { 'import/namespace': 'off' },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', 'scripts/**', ...testFiles],
    languageOptions: { globals: globals.node },
    // These files run in Node, where Metro does not inline process.env.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.test.js', 'test/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...adapterZones] },
      ],
    },
  },
  {
    files: ['index.js', 'app/**/*.js', 'src/**/*.js'],
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: ':matches(BinaryExpression, SwitchCase) > Literal[value="web"]',
          message: webBranchMessage,
        },
        {
          selector: 'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
          message: webBranchMessage,
        },
      ],
    },
  },
]);
