const UPLOADED_OUTCOMES = ['complete', 'lengthCap'];
const FAILURE_REASONS_BY_OUTCOME = {
  balanceCap: 'balance',
  noSpeechAtCap: 'noSpeech',
  offline: 'offline',
};

/** Runs one turn at a time, from top to bottom under one AbortController. */
export function createTurnRunner(dependencies) {
  const { adapters, api, history, store, cancelQueue } = dependencies;
  const { turnRecorder, turnSubmitter, audioDownloader, playback } = dependencies;
  let controller = new AbortController();

  function beginTurn() {
    controller = new AbortController();
    return {
      signal: controller.signal,
      attempt: cancelQueue.openAttempt(),
      autoplayTurn: playback.prepareAutoplay(),
    };
  }

  function deleteRecording({ uri }) {
    // A file that stays behind is deleted at the next launch.
    adapters.recorder.deleteRecording(uri).catch(console.warn);
  }

  function failTurn({ speaker, recording }, failureReason) {
    const id = adapters.createUuid();
    store.getState().appendTurn({ id, status: 'failed', speaker, recording, failureReason });
  }

  function endWithoutUpload(speaker, { outcome, recording }) {
    if (recording) {
      failTurn({ speaker, recording }, FAILURE_REASONS_BY_OUTCOME[outcome]);
      return;
    }
    store.getState().setActiveTurn(null);
    if (outcome !== 'discarded') store.getState().setNotice(speaker, outcome);
  }

  async function completeTurn(turn, autoplayTurn) {
    store.getState().appendTurn(turn);
    adapters.system.announce(turn.translatedText);
    const { conversation } = store.getState();
    if (conversation.saved) await history.saveTurn(conversation, turn);
    if (!turn.audioUrl) return;

    await audioDownloader.downloadAudio(turn, conversation.saved);
    autoplayTurn(turn.id);
  }

  async function translateRecording(submission, { signal, attempt, autoplayTurn }) {
    const { turn, failureReason } = await turnSubmitter.submitTurn(submission, attempt, signal);
    if (turn) {
      deleteRecording(submission.recording);
      await completeTurn(turn, autoplayTurn);
    } else if (!signal.aborted) {
      failTurn(submission, failureReason);
    } else if (!submission.isRetry) {
      // After a cancelled Retry, the failed turn still owns the recording.
      deleteRecording(submission.recording);
    }
  }

  return {
    deleteRecording,

    async runTurn(speaker) {
      const run = beginTurn();
      const recordingResult = turnRecorder.recordTurn(speaker, run.signal);
      api.openConnection();

      const { outcome, recording } = await recordingResult;
      if (UPLOADED_OUTCOMES.includes(outcome)) {
        await translateRecording({ speaker, recording, isRetry: false }, run);
        return;
      }
      cancelQueue.closeAttempt(run.attempt.turnId);
      if (!run.signal.aborted) endWithoutUpload(speaker, { outcome, recording });
    },

    /** @param {import('./conversationStore').FailedTurn} failedTurn */
    async rerunTurn({ id, speaker, recording }) {
      const run = beginTurn();
      store.getState().setActiveTurn({ speaker, status: 'processing', retriedTurnId: id });
      await translateRecording({ speaker, recording, isRetry: true }, run);
    },

    /** Frees the talk buttons at once; the aborted run changes no state afterwards. */
    cancelTurn() {
      controller.abort();
      store.getState().setActiveTurn(null);
    },
  };
}
