import dayjs from 'dayjs';

const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' };

/**
 * Groups consecutive conversations by the local day on which they started.
 * @template {{startedAt: string}} Conversation
 * @param {Conversation[]} conversations Sorted by `startedAt`.
 * @returns {{key: string, data: Conversation[]}[]} SectionList sections.
 */
export function groupByDay(conversations) {
  const sections = [];
  for (const conversation of conversations) {
    const key = dayjs(conversation.startedAt).format('YYYY-MM-DD');
    if (sections.at(-1)?.key !== key) sections.push({ key, data: [] });
    sections.at(-1).data.push(conversation);
  }
  return sections;
}

/**
 * Each formatter takes an ISO timestamp. Create them once: Intl constructors are slow on Hermes.
 * @param {string} locale
 * @param {{today: string, yesterday: string}} dayNames
 */
export function createDateFormatters(locale, dayNames) {
  function createFormatter(options) {
    const dateTimeFormat = new Intl.DateTimeFormat(locale, options);
    return (timestamp) => dateTimeFormat.format(new Date(timestamp));
  }

  function createDayFormatter(options) {
    const formatWithoutYear = createFormatter(options);
    const formatWithYear = createFormatter({ ...options, year: 'numeric' });
    return (timestamp, now) => {
      const day = dayjs(timestamp);
      if (day.isSame(now, 'day')) return dayNames.today;
      if (day.add(1, 'day').isSame(now, 'day')) return dayNames.yesterday;
      return day.isSame(now, 'year') ? formatWithoutYear(timestamp) : formatWithYear(timestamp);
    };
  }

  return {
    formatTime: createFormatter(TIME_OPTIONS),
    formatDateTime: createFormatter({
      year: 'numeric',
      month: 'long',
      day: 'numeric',
      ...TIME_OPTIONS,
    }),
    formatLongDay: createDayFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatShortDay: createDayFormatter({ day: 'numeric', month: 'short' }),
  };
}
