import { parseRecoveryCode } from './recoveryCode';

const CODE = '4H8R-T2WC-0K1M-9XQ7-BD1Z';

test.each([
  ['as issued', CODE],
  ['in lower case', '4h8r-t2wc-0k1m-9xq7-bd1z'],
  ['without separators', '4H8RT2WC0K1M9XQ7BD1Z'],
  ['with spaces and line breaks', ' 4H8R T2WC 0K1M\n9XQ7\tBD1Z\n'],
  ['with typographic dashes and invisible marks', '\u200E4H8R–T2WC—0K1M‑9XQ7−BD1Z\u200B'],
  ['with O for 0, and I or L for 1', '4H8R-T2WC-OKIM-9XQ7-BDlZ'],
  ['in full-width characters', '４Ｈ８ＲーＴ２ＷＣー０Ｋ１Ｍー９ＸＱ７ーＢＤ１Ｚ'],
  ['inside the shared message', `My Twofold recovery code: ${CODE}`],
  ['inside a Japanese sentence', `Twofoldの復元コードは${CODE}です`],
])('reads a code %s', (_name, input) => {
  expect(parseRecoveryCode(input)).toBe(CODE);
});

test.each([
  ['empty input', ''],
  ['a support ID', '4H8R-T2WC'],
  ['a missing character', CODE.slice(0, -1)],
  ['an extra character', `${CODE}7`],
])('rejects %s', (_name, input) => {
  expect(parseRecoveryCode(input)).toBeNull();
});
