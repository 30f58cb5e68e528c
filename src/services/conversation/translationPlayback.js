const SLOW_RATE = 0.7;

/** Plays one translation at a time, and none while the microphone is open. */
export function createTranslationPlayback({ adapters, settingsStore, store }) {
  let activePlayer = null;
  let cancelCount = 0;

  function stopPlayback() {
    if (!activePlayer) return;
    activePlayer.stop();
    activePlayer = null;
    store.getState().setPlayingTurnId(null);
  }

  function playTurn(turnId, { isSlow = false } = {}) {
    const { turns, activeTurn, setPlayingTurnId } = store.getState();
    const audioUri = turns.find((turn) => turn.id === turnId)?.audioUri;
    const isMicrophoneOpen = activeTurn !== null && activeTurn.status !== 'processing';
    if (!audioUri || isMicrophoneOpen) return;

    stopPlayback();
    const rate = isSlow ? SLOW_RATE : 1;
    activePlayer = adapters.player.play(audioUri, { rate, onEnd: stopPlayback });
    setPlayingTurnId(turnId);
  }

  /** Also keeps audio that is still in transit from playing on arrival. */
  function cancelPlayback() {
    cancelCount += 1;
    stopPlayback();
  }

  return {
    playTurn,
    stopPlayback,
    cancelPlayback,

    /**
     * Called as a turn begins.
     * @returns {(turnId: string) => void} Plays that turn's audio, unless a lock, End or a newer
     *   turn has cancelled playback since.
     */
    prepareAutoplay() {
      cancelPlayback();
      const initialCancelCount = cancelCount;
      return (turnId) => {
        const isVoiceOn = settingsStore.getState().outputMode === 'voice_text';
        if (isVoiceOn && cancelCount === initialCancelCount) playTurn(turnId);
      };
    },
  };
}
