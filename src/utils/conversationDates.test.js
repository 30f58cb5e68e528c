import { createDateFormatters, groupByDay } from './conversationDates';

const toTimestamp = (localTime) => new Date(localTime).toISOString();

test('groups conversations at local midnight', () => {
  const conversations = ['2026-03-02T09:00', '2026-03-02T00:00', '2026-03-01T23:59'].map(
    (localTime) => ({ startedAt: toTimestamp(localTime) }),
  );

  expect(groupByDay(conversations)).toEqual([
    { key: '2026-03-02', data: conversations.slice(0, 2) },
    { key: '2026-03-01', data: conversations.slice(2) },
  ]);
});

test.each([
  ['2026-03-05T00:00', 'Today'],
  ['2026-03-04T23:59', 'Yesterday'],
  ['2026-03-03T12:00', 'Tuesday, March 3'],
  ['2025-12-31T12:00', 'Wednesday, December 31, 2025'],
])('names the day of %s "%s"', (localTime, expectedName) => {
  const now = toTimestamp('2026-03-05T00:30');
  const { formatLongDay } = createDateFormatters('en-US', {
    today: 'Today',
    yesterday: 'Yesterday',
  });

  expect(formatLongDay(toTimestamp(localTime), now)).toBe(expectedName);
});
