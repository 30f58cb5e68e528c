import dayjs from 'dayjs';

import { createConversationRepository } from '../../storage/conversationRepository';
import { createHistoryPlayback } from './historyPlayback';
import { createHistoryQueries } from './historyQueries';
import { createSavedAudio } from './savedAudio';

function getExpiryCutoff(cleanupDays) {
  return dayjs().subtract(cleanupDays, 'day').toISOString();
}

/**
 * Owns the saved conversations and their audio. No method rejects: a storage failure shows a
 * toast, and each method that writes resolves whether it succeeded.
 */
export function createHistoryService({
  adapters,
  database,
  queryClient,
  settingsStore,
  toastStore,
}) {
  const { files, player } = adapters;
  const { showToast, showStorageError } = toastStore.getState();
  const repository = createConversationRepository(database);
  const savedAudio = createSavedAudio({ files, repository });
  const queries = createHistoryQueries({ repository, files, queryClient });
  // Distinguishes a deleted turn from one that could not be saved and still plays from the cache.
  const savedTurnIds = new Set();

  async function runWrite(operation, showError = showStorageError) {
    try {
      await operation();
      return true;
    } catch {
      showError();
      return false;
    } finally {
      queries.invalidateAll();
    }
  }

  /** Rows go first: if their transaction fails, the conversations keep their audio. */
  async function finishDeletion(audioPaths) {
    await queries.invalidateAll();
    try {
      await savedAudio.deleteFiles(audioPaths);
    } finally {
      await repository.eraseDeletedText();
    }
  }

  function runRequestedDeletion(deleteRows, successMessageKey) {
    return runWrite(
      async () => {
        await finishDeletion(await deleteRows());
        showToast({ messageKey: successMessageKey, tone: 'success' });
      },
      () => showToast({ messageKey: 'history:toast.deleteFailed', tone: 'error' }),
    );
  }

  /** @param {{openConversationId?: string|null}} [options] */
  function runCleanup({ openConversationId } = {}) {
    return runWrite(async () => {
      const { cleanupDays } = settingsStore.getState();
      const filter = {
        startedBefore: getExpiryCutoff(cleanupDays),
        excludedId: openConversationId,
      };
      const audioPaths = cleanupDays > 0 ? await repository.deleteExpiredConversations(filter) : [];
      // The orphan files and the erasure also complete a deletion that an app kill interrupted.
      const orphanFileNames = await savedAudio.listOrphanFiles();
      await finishDeletion([...new Set([...audioPaths, ...orphanFileNames])]);
    });
  }

  return {
    ...createHistoryPlayback({ player, toastStore }),
    queries,
    runCleanup,

    saveTurn: (conversation, turn) =>
      runWrite(async () => {
        await repository.saveTurn(conversation, turn);
        savedTurnIds.add(turn.id);
      }),

    /** Moves `fileName` from the `cache` area to the `document` area, if the turn is saved. */
    attachAudio: (turnId, fileName) =>
      runWrite(async () => {
        if (savedTurnIds.has(turnId)) await savedAudio.attachFile(turnId, fileName);
      }),

    updateTurnCharge: (turnId, chargedSec) =>
      runWrite(() => repository.updateTurnCharge(turnId, chargedSec)),

    finishConversation: (id, endedAt) => runWrite(() => repository.finishConversation(id, endedAt)),

    deleteConversation: (id) =>
      runRequestedDeletion(() => repository.deleteConversation(id), 'history:toast.deleted'),

    deleteAllConversations: () =>
      runRequestedDeletion(repository.deleteAllConversations, 'history:toast.allDeleted'),

    /**
     * @param {0|1|7|30} cleanupDays
     * @returns {Promise<number|null>} How many conversations that period would delete now, or
     *   null if they cannot be read.
     */
    async countExpiredConversations(cleanupDays) {
      if (cleanupDays === 0) return 0;
      try {
        const startedBefore = getExpiryCutoff(cleanupDays);
        return await repository.countExpiredConversations({ startedBefore });
      } catch {
        showStorageError();
        return null;
      }
    },
  };
}
