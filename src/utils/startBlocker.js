/** @typedef {'consent'|'sameLanguage'|'offline'|'serverUnreachable'|'balance'} StartBlocker */

/** @returns {StartBlocker|null} The first reason why a conversation cannot start. */
export function findStartBlocker({ settings, isOnline, isServerUnreachable, balanceLevel }) {
  if (settings.consentAt === null) return 'consent';
  if (settings.langA === settings.langB) return 'sameLanguage';
  if (!isOnline) return 'offline';
  if (isServerUnreachable) return 'serverUnreachable';
  if (balanceLevel === 'exhausted') return 'balance';
  return null;
}
