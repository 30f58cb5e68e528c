export function createTestSystem() {
  return {
    getLocales: jest.fn(() => [{ languageTag: 'en-US', languageCode: 'en' }]),
    openSettings: jest.fn(),
    shareText: jest.fn(async () => {}),
    copyText: jest.fn(async () => {}),
    playHaptic: jest.fn(),
    setKeepAwake: jest.fn(),
    getIsScreenReaderOn: jest.fn(async () => false),
    announce: jest.fn(),
    hideSplashScreen: jest.fn(),
  };
}
