import { getBalanceLevel } from './balanceLevel';

it.each([
  [null, 'unknown'],
  [0, 'exhausted'],
  [4, 'exhausted'],
  [5, 'low'],
  [59, 'low'],
  [60, 'sufficient'],
])('classifies %s s as %s', (balanceSec, expected) => {
  expect(getBalanceLevel(balanceSec)).toBe(expected);
});
