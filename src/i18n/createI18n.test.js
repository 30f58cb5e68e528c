import { createI18n, getOwnerLocale } from './createI18n';

/** Returns device locales for `languageTags`, most preferred first. */
function createDeviceLocales(...languageTags) {
  return languageTags.map((languageTag) => ({
    languageTag,
    languageCode: languageTag.split('-')[0],
  }));
}

describe("the owner's language", () => {
  test.each([
    ['de-AT', 'Verlauf'],
    ['zh-Hans-CN', '历史记录'],
    ['pt-BR', 'Histórico'],
  ])('follows the device locale %s', (languageTag, expectedText) => {
    const i18n = createI18n(createDeviceLocales(languageTag));

    expect(i18n.t('home.history')).toBe(expectedText);
  });

  test('is English for an unsupported device locale', () => {
    const i18n = createI18n(createDeviceLocales('hu-HU'));

    expect(i18n.t('home.history')).toBe('History');
  });

  test('is English for a device locale that has only pane text', () => {
    const i18n = createI18n(createDeviceLocales('th-TH'));

    expect(i18n.language).toBe('en');
  });

  test('is the second preference when the first is unsupported', () => {
    const i18n = createI18n(createDeviceLocales('hu-HU', 'fr-CA', 'de-DE'));

    expect(i18n.t('home.history')).toBe('Historique');
  });

  test("keeps the device's region for dates and prices", () => {
    const ownerLocale = getOwnerLocale(createDeviceLocales('de-AT'));

    expect(ownerLocale).toEqual({ code: 'de', languageTag: 'de-AT' });
  });
});

describe('plurals', () => {
  test.each([
    ['en-US', 1, '1 day'],
    ['en-US', 7, '7 days'],
    ['de-DE', 1, '1 Tag'],
    ['de-DE', 7, '7 Tage'],
    ['fr-FR', 0, '0 jour'],
    ['es-MX', 1_000_000, '1000000 de días'],
    ['ja-JP', 1, '1日'],
    ['zh-Hans-CN', 1, '1天'],
  ])('%s formats count %i as "%s"', (languageTag, count, expectedText) => {
    const i18n = createI18n(createDeviceLocales(languageTag));

    expect(i18n.t('history:settings.days', { count })).toBe(expectedText);
  });
});

describe('pane text', () => {
  test.each([
    ['zh-Hans', '请说中文'],
    ['fil', 'Magsalita po kayo sa Filipino'],
  ])('in %s resolves to its own file on a German device', (code, expectedTitle) => {
    const i18n = createI18n(createDeviceLocales('de-DE'));

    expect(i18n.t('pane:invitation.title', { lng: code })).toBe(expectedTitle);
  });
});
