// Hermes has no Intl.PluralRules, so the polyfill must load before i18next.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { matchDeviceLocale } from '../utils/languages';
import { ownerResources } from './owner';
import { paneResources } from './pane';

/**
 * The language of the owner's screens, and the regional tag that formats their dates and prices.
 * @param {{languageTag: string, languageCode: string}[]} deviceLocales
 */
export function getOwnerLocale(deviceLocales) {
  return matchDeviceLocale(deviceLocales, Object.keys(ownerResources));
}

/** @param {{languageTag: string, languageCode: string}[]} deviceLocales */
export function createI18n(deviceLocales) {
  const resources = Object.fromEntries(
    Object.entries(paneResources).map(([code, pane]) => [code, { ...ownerResources[code], pane }]),
  );
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: getOwnerLocale(deviceLocales).code,
    fallbackLng: 'en',
    defaultNS: 'app',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
