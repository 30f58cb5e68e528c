import { formatPrice } from './prices';

test.each([
  [499, 'USD', 'en-US', '$4.99'],
  [500, 'USD', 'en-US', '$5.00'],
  [1499, 'EUR', 'de-DE', '14,99\u00A0€'],
  [800, 'JPY', 'en-US', '¥800'],
  [6600, 'KRW', 'ko-KR', '₩6,600'],
  [1490, 'KWD', 'en-US', 'KWD\u00A01.490'],
  [6500250, 'IQD', 'en-US', 'IQD\u00A06,500.250'],
])('formats %d %s in %s as %s', (amountMinor, currency, locale, expectedText) => {
  expect(formatPrice(amountMinor, currency, locale)).toBe(expectedText);
});

test("reads IDR with ISO 4217's two digits, whatever Intl displays", () => {
  expect(formatPrice(7_900_000, 'IDR', 'en-US')).toMatch(/^IDR\s79,000(\.00)?$/);
});
