import { createBackoffTimer } from '../../utils/backoffTimer';
import { runWithTimeout } from '../../utils/runWithTimeout';

// The server holds the request until synthesis ends.
const DOWNLOAD_TIMEOUT_MS = 60_000;
const RETRY_DELAYS = { initialDelayMs: 2000, maxDelayMs: 30_000 };
const SERVER_AUDIO_RETENTION_MS = 10 * 60_000;

const getFileName = (turn) => `${turn.id}.mp3`;

/** Downloads translated audio, and deletes what is not saved. No method rejects. */
export function createAudioDownloader(dependencies) {
  const { adapters, api, accountQuery, history, networkStore, settingsStore, store } = dependencies;
  const { files } = adapters;
  const retryTimer = createBackoffTimer(retryDownloads, RETRY_DELAYS);
  let unsavedDownloads = new AbortController();

  /** Returns the local URI. */
  async function fetchAudio(turn, isSaved) {
    const name = getFileName(turn);
    // A saved conversation's download outlives End, so that its last turn can be replayed.
    const endSignal = isSaved ? undefined : unsavedDownloads.signal;
    await runWithTimeout(
      (signal) => files.download({ ...api.getAudioRequest(turn.audioUrl), name, signal }),
      { timeoutMs: DOWNLOAD_TIMEOUT_MS, signal: endSignal },
    );
    if (endSignal?.aborted) await files.remove('cache', name);
    if (isSaved) await history.attachAudio(turn.id, name);
    return (await files.findUri('cache', name)) ?? files.findUri('document', name);
  }

  /** Asks the server whether the audio is permanently unavailable, and what it charged in the end. */
  async function diagnoseFailure(turn, isSaved) {
    const status = await api.getTurn(turn.id).catch(() => null);
    const hasExpired = Date.now() - Date.parse(turn.createdAt) > SERVER_AUDIO_RETENTION_MS;
    const isUnavailable =
      status?.audioState === 'failed' || (status?.audioState === 'delivered' && hasExpired);
    if (!isUnavailable) {
      retryTimer.schedule();
      return { audioState: 'interrupted' };
    }

    accountQuery.refreshAccount();
    if (isSaved) await history.updateTurnCharge(turn.id, status.chargedSec);
    return { audioState: 'unavailable', chargedSec: status.chargedSec };
  }

  /** @param {import('./conversationStore').DoneTurn} turn */
  async function downloadAudio(turn) {
    const { conversation, updateTurn } = store.getState();
    try {
      const audioUri = await fetchAudio(turn, conversation.saved);
      updateTurn(turn.id, { audioState: 'ready', audioUri });
    } catch {
      updateTurn(turn.id, await diagnoseFailure(turn, conversation.saved));
    }
  }

  function retryDownloads() {
    // In text-only mode the audio is left to expire, which refunds its surcharge.
    if (!networkStore.getState().isOnline || settingsStore.getState().outputMode === 'text') return;
    const { turns, updateTurn } = store.getState();
    for (const turn of turns.filter(({ audioState }) => audioState === 'interrupted')) {
      updateTurn(turn.id, { audioState: 'loading' });
      downloadAudio(turn);
    }
  }

  function removeCachedFiles(names) {
    return Promise.allSettled(names.map((name) => files.remove('cache', name)));
  }

  return {
    downloadAudio,
    retryDownloads,

    /** Aborts the downloads of an unsaved conversation and deletes its files. */
    discardAudio(turns) {
      unsavedDownloads.abort();
      unsavedDownloads = new AbortController();
      return removeCachedFiles(turns.filter((turn) => turn.audioUrl).map(getFileName));
    },

    clearCache: () => files.list('cache').then(removeCachedFiles, console.warn),
  };
}
