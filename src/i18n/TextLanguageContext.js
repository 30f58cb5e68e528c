import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

/** The reader's language: the device's on the owner's screens, the speaker's on each half. */
export const TextLanguageContext = createContext('en');

export function useTextLanguage() {
  return useContext(TextLanguageContext);
}

/** Returns `t` for the `pane` namespace in the reader's language. */
export function usePaneTranslation() {
  return useTranslation('pane', { lng: useTextLanguage() }).t;
}
