import errorCodes from '../generated/errorCodes.json';
import languages from '../generated/languages.json';
import { ownerResources } from './owner';
import { paneResources } from './pane';

const LANGUAGE_CODES = languages.map(({ code }) => code).sort();
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /{{.*?}}/g;

/** Returns one `[dottedKey, text]` entry for each string of a nested resource. */
function flattenResource(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  );
}

/** Returns the English keys, with each plural key in every plural category of `code`. */
function listExpectedKeys(englishEntries, code) {
  const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
  const keys = englishEntries.flatMap(([key]) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
  );
  return [...new Set(keys)].sort();
}

function isPluralKey(key) {
  return PLURAL_SUFFIX_PATTERN.test(key);
}

function isNonPluralKey(key) {
  return !isPluralKey(key);
}

function listPlaceholders(text) {
  return (text.match(PLACEHOLDER_PATTERN) ?? []).sort();
}

const resourceFiles = [
  ...Object.entries(paneResources).map(([code, resource]) => ({
    path: `pane/${code}.json`,
    code,
    resource,
    englishResource: paneResources.en,
  })),
  ...Object.entries(ownerResources).flatMap(([code, namespaces]) =>
    Object.entries(namespaces).map(([namespace, resource]) => ({
      path: `owner/${code}/${namespace}.json`,
      code,
      resource,
      englishResource: ownerResources.en[namespace],
    })),
  ),
];

test('every language has a pane file', () => {
  expect(Object.keys(paneResources).sort()).toEqual(LANGUAGE_CODES);
});

test('every language has its own invitation title', () => {
  const titles = Object.values(paneResources).map(({ invitation }) => invitation.title);

  expect([...new Set(titles)]).toEqual(titles);
});

describe.each(resourceFiles)('$path', ({ code, resource, englishResource }) => {
  const entries = flattenResource(resource);
  const englishEntries = flattenResource(englishResource);
  const keys = entries.map(([key]) => key).sort();
  const expectedKeys = listExpectedKeys(englishEntries, code);

  test('has exactly the English keys', () => {
    expect(keys.filter(isNonPluralKey)).toEqual(expectedKeys.filter(isNonPluralKey));
  });

  test('has exactly the plural forms of its language', () => {
    expect(keys.filter(isPluralKey)).toEqual(expectedKeys.filter(isPluralKey));
  });

  test('has no empty string', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has the English placeholders in every string', () => {
    const englishTexts = Object.fromEntries(englishEntries);
    const placeholders = {};
    const expectedPlaceholders = {};
    for (const [key, text] of entries) {
      const englishText = englishTexts[key.replace(PLURAL_SUFFIX_PATTERN, '_other')] ?? '';
      placeholders[key] = listPlaceholders(text);
      expectedPlaceholders[key] = listPlaceholders(englishText);
    }

    expect(placeholders).toEqual(expectedPlaceholders);
  });
});

describe.each(Object.entries(ownerResources))('owner/%s', (_code, namespaces) => {
  test('has exactly the English namespaces', () => {
    expect(Object.keys(namespaces).sort()).toEqual(Object.keys(ownerResources.en).sort());
  });

  test('has text for every error code of the API', () => {
    const missingCodes = errorCodes.filter((errorCode) => !namespaces.app.errors[errorCode]);

    expect(missingCodes).toEqual([]);
  });

  test('has a name for every language', () => {
    expect(Object.keys(namespaces.app.languages).sort()).toEqual(LANGUAGE_CODES);
  });
});
