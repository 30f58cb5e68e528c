const FAILURE_REASONS_BY_OUTCOME = { balanceCap: 'balance', noSpeechAtCap: 'noSpeech' };

/** Runs one turn at a time, from top to bottom under one AbortController. */
export function createTurnRunner(dependencies) {
  const { adapters, api, history, store } = dependencies;
  const { turnRecorder, turnSubmitter, audioDownloader, playback } = dependencies;
  let controller = new AbortController();

  function beginTurn() {
    playback.stopPlayback();
    playback.armAutoplay();
    controller = new AbortController();
    return controller.signal;
  }

  function deleteRecording({ uri }) {
    // A file that stays behind is deleted at the next launch.
    adapters.recorder.deleteRecording(uri).catch(console.warn);
  }

  function failTurn({ speaker, recording }, failureReason) {
    const id = adapters.createUuid();
    store.getState().appendTurn({ id, status: 'failed', speaker, recording, failureReason });
  }

  async function completeTurn(turn) {
    store.getState().appendTurn(turn);
    adapters.system.announce(turn.translatedText);
    const { conversation } = store.getState();
    if (conversation.saved) await history.saveTurn(conversation, turn);
    if (!turn.audioUrl) return;

    await audioDownloader.downloadAudio(turn);
    playback.autoplayTurn(turn.id);
  }

  async function translateRecording(submission, signal) {
    const { turn, failureReason } = await turnSubmitter.submitTurn(submission, signal);
    if (failureReason && !signal.aborted) {
      failTurn(submission, failureReason);
      return;
    }
    deleteRecording(submission.recording);
    if (turn) await completeTurn(turn);
  }

  return {
    deleteRecording,

    async runTurn(speaker) {
      const signal = beginTurn();
      const recordingResult = turnRecorder.recordTurn(speaker, signal);
      api.openConnection();

      const { outcome, recording } = await recordingResult;
      if (signal.aborted) return;
      if (!recording) {
        store.getState().setActiveTurn(null);
        if (outcome !== 'discarded') store.getState().setNotice(speaker, outcome);
      } else if (outcome in FAILURE_REASONS_BY_OUTCOME) {
        failTurn({ speaker, recording }, FAILURE_REASONS_BY_OUTCOME[outcome]);
      } else {
        await translateRecording({ speaker, recording, isRetry: false }, signal);
      }
    },

    /** @param {import('./conversationStore').FailedTurn} failedTurn */
    async rerunTurn({ id, speaker, recording }) {
      const signal = beginTurn();
      store.getState().removeTurn(id);
      store.getState().setActiveTurn({ speaker, status: 'processing' });
      await translateRecording({ speaker, recording, isRetry: true }, signal);
    },

    /** Frees the talk buttons at once; the aborted run changes no state afterwards. */
    cancelTurn() {
      controller.abort();
      store.getState().setActiveTurn(null);
    },
  };
}
