import { createAudioPlayer } from 'expo-audio';
import { applyAudioMode } from './audioMode';

// A phone call or unplugged headphones pause the player with neither a finish nor an error event.
export const STALL_TIMEOUT_MS = 4000;

/** @type {import('./types').Player['play']} */
function play(uri, { rate = 1, onEnd }) {
  let nativePlayer;
  let subscription;
  let stallTimer;
  let positionSec = 0;
  let isStopped = false;

  function stop() {
    if (isStopped) return;
    isStopped = true;
    clearTimeout(stallTimer);
    subscription?.remove();
    // A player that is only paused resumes on unlock, and one that is only removed keeps playing.
    nativePlayer?.pause();
    nativePlayer?.remove();
    nativePlayer?.release();
  }

  function endPlayback(result) {
    if (isStopped) return;
    stop();
    onEnd(result);
  }

  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => endPlayback({ hasFailed: true }), STALL_TIMEOUT_MS);
  }

  function handleStatus({ error, didJustFinish, currentTime }) {
    if (error || didJustFinish) {
      endPlayback({ hasFailed: Boolean(error) });
    } else if (currentTime > positionSec) {
      positionSec = currentTime;
      restartStallTimer();
    }
  }

  async function startPlayback() {
    await applyAudioMode();
    if (isStopped) return;
    // Otherwise iOS deactivates the audio session 100 ms after playback, ending a new recording.
    nativePlayer = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
    subscription = nativePlayer.addListener('playbackStatusUpdate', handleStatus);
    nativePlayer.setPlaybackRate(rate, 'high');
    nativePlayer.play();
  }

  restartStallTimer();
  startPlayback().catch(() => endPlayback({ hasFailed: true }));
  return { stop };
}

/** @type {import('./types').Player} */
export const player = { play };
