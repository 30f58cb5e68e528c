const QUIET_LEVEL_DB = -60;

/** A recorder whose duration follows `Date.now()`, and therefore Jest's fake timers. */
export function createTestRecorder() {
  const storedUris = new Set();
  const unreleasedUris = new Set();
  const capturingUris = new Set();
  let recordingCount = 0;
  let levelDb = QUIET_LEVEL_DB;

  const finishRecording = jest.fn(async (result) => result);

  function createRecording(uri) {
    let startedAtMs = null;
    const getDurationMs = () => (startedAtMs === null ? 0 : Date.now() - startedAtMs);
    storedUris.add(uri);
    unreleasedUris.add(uri);

    function discard() {
      capturingUris.delete(uri);
      unreleasedUris.delete(uri);
      storedUris.delete(uri);
    }

    return {
      start() {
        startedAtMs = Date.now();
        capturingUris.add(uri);
      },
      readStatus: () => ({
        isRecording: capturingUris.has(uri),
        durationMs: getDurationMs(),
        levelDb,
      }),
      async finish() {
        capturingUris.delete(uri);
        try {
          const result = await finishRecording({ uri, durationMs: getDurationMs() });
          if (!storedUris.has(uri)) throw new Error(`The recording ${uri} was discarded`);
          unreleasedUris.delete(uri);
          return result;
        } catch (error) {
          discard();
          throw error;
        }
      },
      discard,
    };
  }

  return {
    requestPermission: jest.fn(async () => true),
    prepareRecording: jest.fn(async () => {
      recordingCount += 1;
      return createRecording(`file:///recordings/${recordingCount}.m4a`);
    }),
    /** The part's content is the recording's URI, so a test can tell which one was uploaded. */
    createUploadPart: jest.fn(async (uri) => {
      if (!storedUris.has(uri)) throw new Error(`The recording ${uri} does not exist`);
      return new Blob([uri], { type: 'audio/mp4' });
    }),
    deleteRecording: jest.fn(async (uri) => {
      storedUris.delete(uri);
    }),
    deleteAllRecordings: jest.fn(async () => storedUris.clear()),

    /** Every `Recording.finish()` awaits this mock, so a test can hold or fail it. */
    finishRecording,
    setLevelDb(nextLevelDb) {
      levelDb = nextLevelDb;
    },
    /** Stops capture without an event, as a phone call does. */
    interruptCapture: () => capturingUris.clear(),
    isCapturing: () => capturingUris.size > 0,
    getUnreleasedCount: () => unreleasedUris.size,
    listStoredUris: () => [...storedUris],
  };
}
