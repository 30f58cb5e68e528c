import { runWithTimeout } from '../../utils/runWithTimeout';

// The server holds the request until synthesis ends.
const DOWNLOAD_TIMEOUT_MS = 60_000;

const getFileName = (turn) => `${turn.id}.mp3`;

/** Downloads translated audio, and deletes what is not saved. No method rejects. */
export function createAudioDownloader({ adapters, api, accountQuery, history, store }) {
  const { files } = adapters;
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

  /** Asks the server whether the audio is lost for good; it has then refunded the surcharge. */
  async function diagnoseFailure(turn, isSaved) {
    const status = await api.getTurn(turn.id).catch(() => null);
    if (status?.audioState !== 'failed') return { audioState: 'interrupted' };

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

  function removeCachedFiles(names) {
    return Promise.allSettled(names.map((name) => files.remove('cache', name)));
  }

  return {
    downloadAudio,

    retryDownloads() {
      const { turns, updateTurn } = store.getState();
      for (const turn of turns.filter(({ audioState }) => audioState === 'interrupted')) {
        updateTurn(turn.id, { audioState: 'loading' });
        downloadAudio(turn);
      }
    },

    /** Aborts the downloads of an unsaved conversation and deletes its files. */
    discardAudio(turns) {
      unsavedDownloads.abort();
      unsavedDownloads = new AbortController();
      return removeCachedFiles(turns.filter((turn) => turn.audioUrl).map(getFileName));
    },

    clearCache: () => files.list('cache').then(removeCachedFiles, console.warn),
  };
}
