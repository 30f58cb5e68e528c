import { createStore } from 'zustand/vanilla';

import { LANGUAGES, matchDeviceLocale } from '../utils/languages';

/**
 * @typedef {object} Settings
 * @property {string} langA The owner's language.
 * @property {string} langB The partner's language.
 * @property {string[]} recentLanguages Most recent first.
 * @property {'voice_text'|'text'} outputMode
 * @property {boolean} saveEnabled
 * @property {0|1|7|30} cleanupDays 0 means never.
 * @property {string|null} consentAt
 * @property {boolean} hasSeenConsent
 */

const RECENT_LANGUAGE_COUNT = 4;

/** @returns {Settings} */
function getDefaultSettings(deviceLocales) {
  const supportedCodes = LANGUAGES.map(({ code }) => code);
  const langA = matchDeviceLocale(deviceLocales, supportedCodes).code;
  return {
    langA,
    langB: langA === 'en' ? 'es' : 'en',
    recentLanguages: [],
    outputMode: 'voice_text',
    saveEnabled: false,
    cleanupDays: 0,
    consentAt: null,
    hasSeenConsent: false,
  };
}

export async function createSettingsStore({ settingsRepository, toastStore, deviceLocales }) {
  const storedSettings = await settingsRepository.loadSettings();

  return createStore((set, get) => ({
    ...getDefaultSettings(deviceLocales),
    ...storedSettings,

    /**
     * A change applies at once, also if it cannot be stored: withdrawn consent must hold.
     * @param {Partial<Settings>} changes
     */
    updateSettings(changes) {
      set(changes);
      return settingsRepository
        .writeSettings(changes)
        .catch(toastStore.getState().showStorageError);
    },

    /** Stores the whole pair, so that a later change of the device's language alters neither. */
    selectLanguages({ langA = get().langA, langB = get().langB }) {
      return get().updateSettings({ langA, langB });
    },

    recordRecentLanguages() {
      const { langA, langB, recentLanguages, updateSettings } = get();
      const codes = [...new Set([langB, langA, ...recentLanguages])];
      return updateSettings({ recentLanguages: codes.slice(0, RECENT_LANGUAGE_COUNT) });
    },
  }));
}
