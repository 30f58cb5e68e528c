import turnLimits from '../generated/turnLimits.json';

const LOW_BALANCE_SEC = 60;

/**
 * @param {number|null} balanceSec Null before the first answer from the server.
 * @returns {'unknown'|'exhausted'|'low'|'sufficient'} At `exhausted` no turn can start.
 */
export function getBalanceLevel(balanceSec) {
  if (balanceSec === null) return 'unknown';
  if (balanceSec < turnLimits.minimumBalanceSec) return 'exhausted';
  return balanceSec < LOW_BALANCE_SEC ? 'low' : 'sufficient';
}
