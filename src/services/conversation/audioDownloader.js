import turnLimits from '../../generated/turnLimits.json';
import { createBackoffTimer } from '../../utils/backoffTimer';
import { runWithTimeout } from '../../utils/runWithTimeout';

// The server holds the request until synthesis ends.
const DOWNLOAD_TIMEOUT_MS = 60_000;
const RETRY_DELAYS = { initialDelayMs: 2000, maxDelayMs: 30_000 };

/**
 * @typedef {object} Download
 * @property {import('./conversationStore').DoneTurn} turn
 * @property {boolean} isSaved
 * @property {AbortSignal} [endSignal] Aborts at End. A saved turn's download has none and goes on.
 */

const getFileName = (turn) => `${turn.id}.mp3`;

function isPermanentlyUnavailable(turn, { audioState }) {
  const hasExpired = Date.now() - Date.parse(turn.createdAt) > turnLimits.audioRetentionMs;
  return audioState === 'failed' || (audioState === 'delivered' && hasExpired);
}

/** Downloads translated audio, and deletes what is not saved. No method rejects. */
export function createAudioDownloader(dependencies) {
  const { adapters, api, accountQuery, history, networkStore, settingsStore, store } = dependencies;
  const { files } = adapters;
  const { updateTurn } = store.getState();
  const retryTimer = createBackoffTimer(retryDownloads, RETRY_DELAYS);
  /** @type {Download[]} */
  const interruptedDownloads = [];
  let endController = new AbortController();

  async function fetchAudio({ turn, isSaved, endSignal }) {
    const name = getFileName(turn);
    await runWithTimeout(
      (signal) => files.download({ ...api.getAudioRequest(turn.audioUrl), name, signal }),
      { timeoutMs: DOWNLOAD_TIMEOUT_MS, signal: endSignal },
    );
    if (endSignal?.aborted) await files.remove('cache', name);
    if (isSaved) await history.attachAudio(turn.id, name);

    const audioUri =
      (await files.findUri('cache', name)) ?? (await files.findUri('document', name));
    updateTurn(turn.id, { audioState: 'ready', audioUri });
    if (interruptedDownloads.length === 0) retryTimer.reset();
  }

  /** Schedules a retry, or takes the final charge if the server no longer has the audio. */
  async function checkMissingAudio(download) {
    const { turn, isSaved } = download;
    const status = await api.getTurn(turn.id).catch(() => null);
    if (status && isPermanentlyUnavailable(turn, status)) {
      updateTurn(turn.id, { audioState: 'unavailable', chargedSec: status.chargedSec });
      accountQuery.refreshAccount();
      if (isSaved) await history.updateTurnCharge(turn.id, status.chargedSec);
    } else {
      updateTurn(turn.id, { audioState: 'interrupted' });
      interruptedDownloads.push(download);
      retryTimer.schedule();
    }
  }

  function runDownload(download) {
    return fetchAudio(download).catch(() => checkMissingAudio(download));
  }

  function retryDownloads() {
    if (!networkStore.getState().isOnline) return;
    const downloads = interruptedDownloads.splice(0).filter(({ endSignal }) => !endSignal?.aborted);
    for (const download of downloads) {
      if (settingsStore.getState().outputMode === 'text') {
        // The audio is left to expire, which refunds its surcharge.
        checkMissingAudio(download);
      } else {
        updateTurn(download.turn.id, { audioState: 'loading' });
        runDownload(download);
      }
    }
  }

  function removeCachedFiles(names) {
    return Promise.allSettled(names.map((name) => files.remove('cache', name)));
  }

  return {
    retryDownloads,

    downloadAudio: (turn, isSaved) =>
      runDownload({ turn, isSaved, endSignal: isSaved ? undefined : endController.signal }),

    /** Aborts the downloads of an unsaved conversation and deletes its files. */
    discardAudio(turns) {
      endController.abort();
      endController = new AbortController();
      return removeCachedFiles(turns.filter((turn) => turn.audioUrl).map(getFileName));
    },

    clearCache: () => files.list('cache').then(removeCachedFiles, console.warn),
  };
}
