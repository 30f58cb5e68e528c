/** Plays until the caller stops it or the test calls `endPlayback()`. */
export function createTestPlayer() {
  const playbacks = new Set();
  return {
    play: jest.fn((uri, { onEnd }) => {
      const playback = { uri, onEnd };
      playbacks.add(playback);
      return {
        stop() {
          playbacks.delete(playback);
        },
      };
    }),
    listPlayingUris: () => [...playbacks].map(({ uri }) => uri),
    endPlayback({ hasFailed = false } = {}) {
      const [playback] = playbacks;
      if (!playback) throw new Error('endPlayback() was called with no active playback');
      playbacks.delete(playback);
      playback.onEnd({ hasFailed });
    },
  };
}
