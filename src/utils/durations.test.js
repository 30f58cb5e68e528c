import { formatCharge } from './durations';

it.each([
  [7, '≈0:07'],
  [60, '≈1:00'],
  [92, '≈1:32'],
])('formats a charge of %i s as %s', (chargedSec, expected) => {
  expect(formatCharge(chargedSec)).toBe(expected);
});
