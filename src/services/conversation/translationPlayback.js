const SLOW_RATE = 0.7;

/** Plays one translation at a time, and none while the microphone is open. */
export function createTranslationPlayback({ adapters, store }) {
  let activePlayer = null;
  let isAutoplayArmed = false;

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

  return {
    playTurn,
    stopPlayback,

    /** Called as a turn begins. A lock disarms it, so that nothing plays after the unlock. */
    armAutoplay() {
      isAutoplayArmed = true;
    },

    disarmAutoplay() {
      isAutoplayArmed = false;
    },

    /** Plays downloaded audio, unless a newer turn has begun since. */
    autoplayTurn(turnId) {
      const { turns, activeTurn } = store.getState();
      if (isAutoplayArmed && activeTurn === null && turns.at(-1)?.id === turnId) playTurn(turnId);
    },
  };
}
