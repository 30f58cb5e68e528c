import { assessRecording } from './recordingRules';

const SPEAKING = {
  durationMs: 3000,
  speechDurationMs: 2000,
  offlineMs: 0,
  isEndOfSpeech: false,
  isQuiet: false,
  isFinishRequested: false,
  route: { sourceLang: 'en', targetLang: 'es', outputMode: 'text' },
  balanceSec: 600,
};

it.each([
  ['continues during speech', {}, { speechMs: 2000 }],
  [
    'completes at the end of speech',
    { isEndOfSpeech: true },
    { speechMs: 2000, outcome: 'complete' },
  ],
  [
    'hears nothing on a tap in a quiet room',
    { speechDurationMs: 0, isQuiet: true, isFinishRequested: true },
    { speechMs: 0, outcome: 'nothingHeard' },
  ],
  [
    'asks for a tap after 6 s without detected speech',
    { durationMs: 6000, speechDurationMs: 0 },
    { speechMs: 6000, warning: 'tapToFinish' },
  ],
  [
    'gives no warning before the last 5 s',
    { durationMs: 54_950, speechDurationMs: 54_000 },
    { speechMs: 54_000 },
  ],
  [
    'warns 5 s before the length cap',
    { durationMs: 55_000, speechDurationMs: 54_000 },
    { speechMs: 54_000, warning: 'lengthCap' },
  ],
  [
    'fails at the length cap without detected speech',
    { durationMs: 60_000, speechDurationMs: 0 },
    { speechMs: 60_000, outcome: 'noSpeechAtCap' },
  ],
  [
    'warns 5 s before the balance cap',
    { balanceSec: 7 },
    { speechMs: 2000, warning: 'balanceCap' },
  ],
  [
    'stops when the estimate reaches the balance',
    { durationMs: 8000, speechDurationMs: 6100, balanceSec: 7 },
    { speechMs: 6100, outcome: 'balanceCap' },
  ],
  [
    'counts silence beyond the free 8 s toward the balance',
    { durationMs: 20_000, balanceSec: 12 },
    { speechMs: 2000, outcome: 'balanceCap' },
  ],
  ['fails after 2 s offline', { offlineMs: 2000 }, { speechMs: 2000, outcome: 'offline' }],
  [
    'does not stop at the balance for noise before the first word',
    { durationMs: 5500, speechDurationMs: 0, balanceSec: 5 },
    { speechMs: 5500, warning: 'balanceCap' },
  ],
  [
    'keeps no silent recording for Retry when offline',
    { offlineMs: 2000, speechDurationMs: 0, isQuiet: true },
    { speechMs: 0, outcome: 'nothingHeard' },
  ],
])('%s', (_name, changes, expected) => {
  expect(assessRecording({ ...SPEAKING, ...changes })).toEqual(expected);
});
