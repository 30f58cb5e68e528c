import languages from '../generated/languages.json';

/**
 * @typedef {object} Language
 * @property {string} code BCP-47.
 * @property {string} name In English.
 * @property {string} nativeName
 * @property {string} script ISO 15924.
 * @property {boolean} ttsAvailable
 * @property {number} rateFactorPercent
 */

/** @type {Language[]} */
export const LANGUAGES = languages;

const LANGUAGES_BY_CODE = new Map(LANGUAGES.map((language) => [language.code, language]));
const RIGHT_TO_LEFT_SCRIPTS = ['Arab', 'Hebr'];
// Devices report these codes for languages that the table lists under another code.
const DEVICE_CODE_ALIASES = { zh: 'zh-Hans', iw: 'he', in: 'id', tl: 'fil' };

/** @returns {Language} */
export function getLanguage(code) {
  return LANGUAGES_BY_CODE.get(code);
}

export function isRightToLeft(code) {
  return RIGHT_TO_LEFT_SCRIPTS.includes(getLanguage(code).script);
}

/**
 * Finds the device's most preferred locale among `supportedCodes`; English if there is none.
 * @param {{languageTag: string, languageCode: string}[]} deviceLocales
 * @param {string[]} supportedCodes
 * @returns {{code: string, languageTag: string}}
 */
export function matchDeviceLocale(deviceLocales, supportedCodes) {
  const match = deviceLocales
    .map(({ languageCode, languageTag }) => ({
      code: DEVICE_CODE_ALIASES[languageCode] ?? languageCode,
      languageTag,
    }))
    .find(({ code }) => supportedCodes.includes(code));
  return match ?? { code: 'en', languageTag: 'en' };
}
