import { setAudioModeAsync } from 'expo-audio';

/**
 * Routes audio to the loudspeaker, also in silent mode. It must precede a recording or playback.
 * The native module resets omitted fields, so the whole mode is always passed.
 */
export function applyAudioMode() {
  return setAudioModeAsync({
    allowsRecording: true,
    playsInSilentMode: true,
    shouldRouteThroughEarpiece: false,
    shouldPlayInBackground: false,
    interruptionMode: 'doNotMix',
  });
}
