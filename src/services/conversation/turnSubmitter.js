import { roundSpeechMs } from '../../utils/chargeEstimate';
import { selectRecentTurns } from '../../utils/recentTurns';
import { getFailureReason } from './turnFailure';

const TURN_TIMEOUT_MS = 15_000;
// Retry allows for an uplink of 20 kB/s; a long turn could never pass one within 15 s.
const SLOW_UPLINK_BYTES_PER_MS = 20;

/** Uploads one recording under its attempt's `turnId`. Any end but a handled 200 is refunded. */
export function createTurnSubmitter(dependencies) {
  const { adapters, api, accountStore, networkStore, store, cancelQueue, getRoute } = dependencies;

  async function uploadRecording(turnId, { speaker, recording, isRetry }, signal) {
    const { conversation, turns } = store.getState();
    const speechSec = roundSpeechMs(recording.speechMs) / 1000;
    const recentTurns = JSON.stringify(selectRecentTurns(conversation, turns));
    const fields = { turnId, ...getRoute(speaker), speechSec: String(speechSec), recentTurns };
    const audio = await adapters.recorder.createUploadPart(recording.uri);
    const timeoutMs = TURN_TIMEOUT_MS + (isRetry ? audio.size / SLOW_UPLINK_BYTES_PER_MS : 0);

    const result = await api.createTurn({ ...fields, audio }, { signal, timeoutMs });
    if (signal.aborted) throw new Error(`turn ${turnId} was aborted during its response`);

    cancelQueue.closeAttempt(turnId);
    accountStore.getState().applyBalance(result);
    return {
      id: turnId,
      status: 'done',
      conversationId: conversation.id,
      speaker,
      sourceText: result.sourceText,
      translatedText: result.translatedText,
      speechSec,
      chargedSec: result.chargedSec,
      isCutOff: recording.isCutOff,
      audioUrl: result.audioUrl,
      audioState: result.audioUrl ? 'loading' : 'none',
      createdAt: new Date().toISOString(),
    };
  }

  return {
    /**
     * @param {object} submission
     * @param {import('../../utils/speakers').Speaker} submission.speaker
     * @param {import('./conversationStore').TurnRecording} submission.recording
     * @param {boolean} submission.isRetry
     * @param {import('./cancelQueue').Attempt} attempt
     * @param {AbortSignal} signal
     * @returns {Promise<{turn: import('./conversationStore').DoneTurn} |
     *   {failureReason: import('./turnFailure').FailureReason}>} Never rejects.
     */
    async submitTurn(submission, { turnId, isStored }, signal) {
      if (!(await isStored)) return { failureReason: 'storage' };
      if (!networkStore.getState().isOnline) {
        cancelQueue.closeAttempt(turnId);
        return { failureReason: 'offline' };
      }

      const offlineController = new AbortController();
      const unsubscribe = networkStore.subscribe(({ isOnline }) => {
        if (!isOnline) offlineController.abort();
      });
      try {
        const uploadSignal = AbortSignal.any([signal, offlineController.signal]);
        return { turn: await uploadRecording(turnId, submission, uploadSignal) };
      } catch (error) {
        cancelQueue.cancelAttempt(turnId);
        return {
          failureReason: offlineController.signal.aborted ? 'offline' : getFailureReason(error),
        };
      } finally {
        unsubscribe();
      }
    },
  };
}
