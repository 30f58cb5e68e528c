import { createAttemptRepository } from '../../storage/attemptRepository';
import { createBackoffTimer } from '../../utils/backoffTimer';

const RETRY_DELAYS = { initialDelayMs: 2000, maxDelayMs: 30_000 };

/** @typedef {{turnId: string, isStored: Promise<boolean>}} Attempt */

/**
 * A response can be lost after the server charged. So each attempt is stored before its upload,
 * and one that is not closed is cancelled, across reconnects and relaunches.
 */
export function createCancelQueue(dependencies) {
  const { adapters, api, database, accountStore, networkStore, toastStore } = dependencies;
  const attemptRepository = createAttemptRepository(database);
  // In progress or closed. A closed id stays here: a flush may have listed it already.
  const protectedIds = new Set();
  const retryTimer = createBackoffTimer(flushCancels, RETRY_DELAYS);
  let lastFlush = Promise.resolve();

  async function sendCancel(turnId) {
    try {
      accountStore.getState().applyBalance(await api.cancelTurn(turnId));
    } catch (error) {
      // A restore has moved the turn to another install, so no retry can succeed.
      if (error.code !== 'not_found') throw error;
    }
  }

  async function cancelStoredAttempts() {
    if (!networkStore.getState().isOnline) return;
    try {
      const turnIds = await attemptRepository.listAttemptIds();
      for (const turnId of turnIds.filter((id) => !protectedIds.has(id))) {
        await sendCancel(turnId);
        await attemptRepository.deleteAttempt(turnId);
      }
      retryTimer.reset();
    } catch {
      retryTimer.schedule();
    }
  }

  // One at a time: an earlier flush that succeeds must not reset the retry of a later one.
  function flushCancels() {
    lastFlush = lastFlush.then(cancelStoredAttempts);
  }

  return {
    flushCancels,

    /**
     * Called as a turn begins, so that the write is over before the recording is.
     * @returns {Attempt}
     */
    openAttempt() {
      const turnId = adapters.createUuid();
      protectedIds.add(turnId);
      const isStored = attemptRepository.insertAttempt(turnId).then(
        () => true,
        () => false,
      );
      return { turnId, isStored };
    },

    /** For an attempt that was answered with 200, or never uploaded. */
    closeAttempt(turnId) {
      attemptRepository.deleteAttempt(turnId).catch(toastStore.getState().showStorageError);
    },

    cancelAttempt(turnId) {
      protectedIds.delete(turnId);
      flushCancels();
    },
  };
}
