import { createAudioPlayer } from 'expo-audio';
import { listCallOrder } from '../../test/listCallOrder';
import { player, STALL_TIMEOUT_MS } from './player';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

const uri = 'file:///cache/translations/turn.mp3';
const onEnd = jest.fn();
const nativePlayer = {
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  setPlaybackRate: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

async function startPlayback(options) {
  const playback = player.play(uri, { onEnd, ...options });
  await jest.advanceTimersByTimeAsync(0);
  return playback;
}

function emitStatus(status) {
  const [, listener] = nativePlayer.addListener.mock.lastCall;
  listener({ error: null, didJustFinish: false, currentTime: 0, ...status });
}

beforeEach(() => {
  jest.useFakeTimers();
  createAudioPlayer.mockReturnValue(nativePlayer);
});

afterEach(() => jest.clearAllTimers());

test('keeps the audio session active for the next recording', async () => {
  await startPlayback();

  expect(createAudioPlayer).toHaveBeenCalledWith({ uri }, { keepAudioSessionActive: true });
});

test('plays at the requested rate with pitch correction', async () => {
  await startPlayback({ rate: 0.7 });

  expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(0.7, 'high');
  expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test('pauses, removes and releases once, in that order', async () => {
  const { pause, remove, release } = nativePlayer;
  const playback = await startPlayback();

  playback.stop();
  playback.stop();

  expect(listCallOrder({ pause, remove, release })).toEqual(['pause', 'remove', 'release']);
});

test('creates no player when stopped while the audio mode is being set', async () => {
  player.play(uri, { onEnd }).stop();
  await jest.runAllTimersAsync();

  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('does not call onEnd after stop', async () => {
  const playback = await startPlayback();

  playback.stop();
  emitStatus({ didJustFinish: true });
  jest.runAllTimers();

  expect(onEnd).not.toHaveBeenCalled();
});

test('reports completion once', async () => {
  await startPlayback();

  emitStatus({ didJustFinish: true });
  jest.runAllTimers();

  expect(onEnd.mock.calls).toEqual([[{ hasFailed: false }]]);
});

test('releases the player before reporting completion', async () => {
  await startPlayback();

  emitStatus({ didJustFinish: true });

  expect(listCallOrder({ onEnd, release: nativePlayer.release })).toEqual(['release', 'onEnd']);
});

test('reports a file that fails to load', async () => {
  await startPlayback();

  emitStatus({ error: 'Cannot Open' });

  expect(onEnd).toHaveBeenCalledWith({ hasFailed: true });
});

test('reports an audio session that fails to activate', async () => {
  nativePlayer.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });

  await startPlayback();

  expect(onEnd).toHaveBeenCalledWith({ hasFailed: true });
});

test('reports an interruption when the position stops advancing', async () => {
  await startPlayback();
  emitStatus({ currentTime: 1 });

  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
  emitStatus({ currentTime: 1 });
  jest.advanceTimersByTime(1);

  expect(onEnd).toHaveBeenCalledWith({ hasFailed: true });
});

test('keeps playing past the timeout while the position advances', async () => {
  await startPlayback();

  for (const currentTime of [1, 2, 3]) {
    emitStatus({ currentTime });
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
  }

  expect(onEnd).not.toHaveBeenCalled();
});
