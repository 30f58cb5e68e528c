import { OWNER } from '../src/utils/speakers';
import { createTestServices } from './createTestServices';

const QUIET_LEVEL_DB = -60;
const SYLLABLE_LEVELS_DB = [-18, -20, -22, -50];
const SAMPLE_INTERVAL_MS = 100;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

/** Advances the fake timers, then lets request and response streams finish. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
  for (let index = 0; index < 10; index += 1) await new Promise(setImmediate);
}

/** Opens an English and Spanish conversation with consent and 600 s, under fake timers. */
export async function startTestConversation(settings = {}) {
  const fixture = await createTestServices();
  const { adapters, services } = fixture;
  const { conversation, settingsStore } = services;
  await settingsStore.getState().updateSettings({ consentAt: '2027-01-01T00:00:00Z', ...settings });
  await advanceTime();
  await conversation.startConversation();

  async function startRecording(speaker = OWNER) {
    conversation.pressTalk(speaker);
    conversation.releaseTalk(speaker);
    await advanceTime(500);
  }

  async function emitSpeech(durationMs) {
    for (let index = 0; index < durationMs / SAMPLE_INTERVAL_MS; index += 1) {
      adapters.recorder.setLevelDb(SYLLABLE_LEVELS_DB[index % SYLLABLE_LEVELS_DB.length]);
      await jest.advanceTimersByTimeAsync(SAMPLE_INTERVAL_MS);
    }
    adapters.recorder.setLevelDb(QUIET_LEVEL_DB);
    await advanceTime();
  }

  /** Taps, speaks for two seconds and pauses until the turn closes. */
  async function speakSentence(speaker = OWNER) {
    await startRecording(speaker);
    await emitSpeech(2000);
    await advanceTime(1500);
  }

  return {
    ...fixture,
    conversation,
    startRecording,
    emitSpeech,
    speakSentence,
    getState: conversation.store.getState,
    getLastTurn: () => conversation.store.getState().turns.at(-1),
    getUpload: (index) => fixture.routes['POST /turn'].mock.calls[index][0].body,
    listCancelledIds: () =>
      fixture.routes['POST /turns/{id}/cancel'].mock.calls.map(([{ id }]) => id),
    setBalanceSec: (balanceSec) => services.accountStore.setState({ balanceSec }),
  };
}
