import { createStore } from 'zustand/vanilla';

/** Replays one saved turn at a time. */
export function createHistoryPlayback({ player, toastStore }) {
  const playbackStore = createStore(() => ({ playingTurnId: null }));
  let playback = null;

  function clearPlayback() {
    playback = null;
    playbackStore.setState({ playingTurnId: null });
  }

  function stopPlayback() {
    playback?.stop();
    clearPlayback();
  }

  function handlePlaybackEnd({ hasFailed }) {
    clearPlayback();
    if (hasFailed) {
      toastStore.getState().showToast({ messageKey: 'errors.audio_unavailable', tone: 'error' });
    }
  }

  /** @param {{id: string, audioUri: string}} turn */
  function playTurn({ id, audioUri }) {
    stopPlayback();
    playbackStore.setState({ playingTurnId: id });
    playback = player.play(audioUri, { onEnd: handlePlaybackEnd });
  }

  return { playbackStore, playTurn, stopPlayback };
}
