import { findStartBlocker } from './startBlocker';

const CONSENT_AT = '2027-01-01T00:00:00Z';

it.each`
  consentAt     | langB   | isOnline | isServerUnreachable | balanceSec | expected
  ${null}       | ${'en'} | ${false} | ${true}             | ${0}       | ${'consent'}
  ${CONSENT_AT} | ${'en'} | ${false} | ${true}             | ${0}       | ${'sameLanguage'}
  ${CONSENT_AT} | ${'ja'} | ${false} | ${true}             | ${0}       | ${'offline'}
  ${CONSENT_AT} | ${'ja'} | ${true}  | ${true}             | ${0}       | ${'serverUnreachable'}
  ${CONSENT_AT} | ${'ja'} | ${true}  | ${false}            | ${4}       | ${'balance'}
  ${CONSENT_AT} | ${'ja'} | ${true}  | ${false}            | ${5}       | ${null}
`('reports $expected ahead of the later reasons', ({ consentAt, langB, expected, ...state }) => {
  const settings = { consentAt, langA: 'en', langB };
  expect(findStartBlocker({ settings, ...state })).toBe(expected);
});
