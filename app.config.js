const { withInfoPlist } = require('expo/config-plugins');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.twofold.translator';
const BRAND_COLOR = '#004225';

// The translations are model-written.
const MICROPHONE_TEXT_BY_LOCALE = {
  en: 'Twofold uses the microphone to translate what you and the other person say.',
  es: 'Twofold usa el micrófono para traducir lo que dices tú y lo que dice la otra persona.',
  ja: 'Twofoldは、あなたと相手の会話を翻訳するためにマイクを使用します。',
  'zh-Hans': 'Twofold 需要使用麦克风来翻译你和对方所说的话。',
  ko: 'Twofold는 상대방과 나누는 대화를 번역하기 위해 마이크를 사용합니다.',
  fr: 'Twofold utilise le micro pour traduire ce que vous et votre interlocuteur dites.',
  de: 'Twofold verwendet das Mikrofon, um das Gespräch mit der anderen Person zu übersetzen.',
  pt: 'O Twofold usa o microfone para traduzir o que você e a outra pessoa dizem.',
};

// Declared by libraries or by Expo's template for features that Twofold does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

/**
 * @param {string} assetDirectory Path of assets/, relative to the Expo project.
 * @returns {import('expo/config').ExpoConfig}
 */
function createAppConfig(assetDirectory) {
  return {
    name: 'Twofold',
    slug: 'twofold',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: `${assetDirectory}/icon.png`,
    locales: Object.fromEntries(
      Object.entries(MICROPHONE_TEXT_BY_LOCALE).map(([locale, text]) => [
        locale,
        { ios: { NSMicrophoneUsageDescription: text } },
      ]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
        // `orientation` alone also allows upside down, which would swap the two halves.
        UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    plugins: [
      [
        'expo-audio',
        { microphonePermission: MICROPHONE_TEXT_BY_LOCALE.en, enableBackgroundPlayback: false },
      ],
      [
        'expo-localization',
        { supportsRTL: false, supportedLocales: Object.keys(MICROPHONE_TEXT_BY_LOCALE) },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-sensors', { motionPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 200,
          backgroundColor: BRAND_COLOR,
        },
      ],
    ],
  };
}

// Expo runs expo-dev-client's plugin whenever that package is installed, although only dev/ links it.
function withoutDevClientKeys(config) {
  return withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.NSBonjourServices;
    delete plistConfig.modResults.NSLocalNetworkUsageDescription;
    return plistConfig;
  });
}

function validateReleaseApiUrl(apiUrl = '') {
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
    throw new Error(
      `A release build needs EXPO_PUBLIC_API_URL to be the server's https address, got "${apiUrl}".`,
    );
  }
}

module.exports = () => {
  // Expo sets NODE_ENV to "production" for `expo export` and for native release builds.
  if (process.env.NODE_ENV === 'production') validateReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  const config = createAppConfig('./assets');
  config.plugins.push(['expo-dev-client', { addGeneratedScheme: false }]);
  return withoutDevClientKeys(config);
};
module.exports.createAppConfig = createAppConfig;
