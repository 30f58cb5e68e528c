import * as de from './de';
import * as en from './en';
import * as es from './es';
import * as fr from './fr';
import * as ja from './ja';
import * as ko from './ko';
import * as pt from './pt';
import * as zhHans from './zh-Hans';

/** The namespaces of the owner's screens, by language code. */
export const ownerResources = { de, en, es, fr, ja, ko, pt, 'zh-Hans': zhHans };
