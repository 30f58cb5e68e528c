import { findStartBlocker } from './startBlocker';

const CONSENT_AT = '2027-01-01T00:00:00Z';

it.each`
  consentAt     | langB   | isOnline | isServerUnreachable | balanceLevel   | expected
  ${null}       | ${'en'} | ${false} | ${true}             | ${'exhausted'} | ${'consent'}
  ${CONSENT_AT} | ${'en'} | ${false} | ${true}             | ${'exhausted'} | ${'sameLanguage'}
  ${CONSENT_AT} | ${'ja'} | ${false} | ${true}             | ${'exhausted'} | ${'offline'}
  ${CONSENT_AT} | ${'ja'} | ${true}  | ${true}             | ${'exhausted'} | ${'serverUnreachable'}
  ${CONSENT_AT} | ${'ja'} | ${true}  | ${false}            | ${'exhausted'} | ${'balance'}
  ${CONSENT_AT} | ${'ja'} | ${true}  | ${false}            | ${'low'}       | ${null}
`('reports $expected ahead of the later reasons', ({ consentAt, langB, expected, ...state }) => {
  const settings = { consentAt, langA: 'en', langB };
  expect(findStartBlocker({ settings, ...state })).toBe(expected);
});
