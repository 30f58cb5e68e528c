import * as en from './en';

/** The namespaces of the owner's screens, by language code. */
export const ownerResources = { en };
