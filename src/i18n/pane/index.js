import en from './en.json';

/** The text on one half of the Conversation screen, by language code. */
export const paneResources = { en };
