import { createBackoffTimer } from '../../utils/backoffTimer';

const POLL_BACKOFF = { initialDelayMs: 2000, maxDelayMs: 30_000 };

/**
 * Runs `reconcilePurchases` one call at a time, and repeats it while the app is open until it
 * reports that nothing is left.
 * @param {object} options
 * @param {() => Promise<boolean>} options.reconcilePurchases
 * @param {import('../../device/types').AppState} options.appState
 */
export function createPurchaseSync({ reconcilePurchases, appState }) {
  const pollTimer = createBackoffTimer(pollInForeground, POLL_BACKOFF);
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function pollInForeground() {
    // The return to the foreground calls syncPurchases, which restarts the polling.
    if (appState.getState() !== 'background') enqueueRun();
  }

  async function runReconciliation() {
    isRunQueued = false;
    const isSettled = await reconcilePurchases().catch(() => false);
    if (isSettled) pollTimer.reset();
    else pollTimer.schedule();
  }

  // A run in progress may have read the store before the latest payment, so another follows it.
  function enqueueRun() {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(runReconciliation);
    }
    return lastRun;
  }

  /** Never rejects. Resolves after a run that started after this call. */
  return function syncPurchases() {
    pollTimer.reset();
    return enqueueRun();
  };
}
