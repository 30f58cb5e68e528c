import ar from './ar.json';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import ja from './ja.json';
import th from './th.json';

/** The text on one half of the Conversation screen, by language code. */
export const paneResources = { ar, de, en, es, ja, th };
