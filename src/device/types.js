/**
 * What the app needs from its platform. `index.js` passes the phone's implementations to `App`,
 * `dev/index.js` the browser's, and tests `test/createTestAdapters.js`.
 *
 * @typedef {object} Adapters
 * @property {string} apiBaseUrl Without a trailing slash.
 * @property {string} appVersion
 * @property {() => Promise<Database>} openDatabase
 * @property {SecureStore} secureStore
 * @property {() => string} createUuid
 * @property {AudioFiles} files
 * @property {Recorder} recorder
 * @property {Player} player
 * @property {Tilt} tilt
 * @property {Network} network
 * @property {AppState} appState
 * @property {(url: string, installId: string) => WebSocket} openSocket
 * @property {System} system
 * @property {object} billing See `unavailableBilling.js`.
 */

/** @typedef {() => void} Unsubscribe */

/**
 * A SQLite connection with default pragmas.
 *
 * @typedef {object} Database
 * @property {(sql: string) => Promise<void>} execAsync
 * @property {(sql: string, params?: unknown[]) => Promise<{changes: number, lastInsertRowId: number}>} runAsync
 * @property {(sql: string, params?: unknown[]) => Promise<object[]>} getAllAsync
 * @property {(sql: string, params?: unknown[]) => Promise<object | null>} getFirstAsync
 */

/**
 * @typedef {object} SecureStore
 * @property {(key: string) => Promise<string | null>} getItem Resolves `null` only for an absent
 *   key; a read failure rejects.
 * @property {(key: string, value: string) => Promise<void>} setItem
 */

/** @typedef {'cache' | 'document'} StorageArea The OS may evict `cache`. */

/**
 * Translated audio. `name` is a bare file name with an audio extension.
 *
 * @typedef {object} AudioFiles
 * @property {(request: {url: string, headers: Record<string, string>, name: string, signal?: AbortSignal}) => Promise<void>} download
 *   Writes to `cache`. Rejects on a non-2xx status and leaves no partial file.
 * @property {(name: string) => Promise<void>} moveToDocuments Rejects if `cache` lacks the file.
 * @property {(area: StorageArea, name: string) => Promise<void>} remove Ignores a missing file.
 * @property {(area: StorageArea) => Promise<string[]>} list
 * @property {(area: StorageArea, name: string) => Promise<string | null>} findUri
 */

/**
 * @typedef {object} Recorder
 * @property {() => Promise<boolean>} requestPermission Prompts only if not granted, and resolves
 *   once the app is active again.
 * @property {() => Promise<Recording>} prepareRecording
 * @property {(uri: string) => Promise<object>} createUploadPart The value for `FormData.append`.
 * @property {(uri: string) => Promise<void>} deleteRecording Ignores a missing file.
 * @property {() => Promise<void>} deleteAllRecordings
 */

/**
 * @typedef {object} Recording
 * @property {() => void} start
 * @property {() => {isRecording: boolean, durationMs: number, levelDb: number | undefined}} readStatus
 *   Android resets its peak level on each read, so only one timer may poll.
 * @property {() => Promise<{uri: string, durationMs: number}>} finish Stops and releases the
 *   recorder. Rejects if the file is unusable.
 * @property {() => void} discard Stops capture synchronously, releases the recorder and deletes
 *   the file. Idempotent and valid in any state, also after `finish`.
 */

/**
 * @typedef {object} Player
 * @property {(uri: string, options: {rate?: number, onEnd: (result: {hasFailed: boolean}) => void}) => {stop: () => void}} play
 *   Calls `onEnd` once, on completion, error or interruption, and never after `stop`.
 */

/**
 * @typedef {object} Tilt
 * @property {(listener: (pitchDegrees: number) => void) => Unsubscribe} subscribe Pitch is positive
 *   when the top edge is raised, so that the screen faces the owner. Silent without a sensor.
 */

/**
 * @typedef {object} Network
 * @property {() => Promise<boolean>} getIsConnected
 * @property {(listener: (isConnected: boolean) => void) => Unsubscribe} subscribe May repeat a value.
 */

/** @typedef {'active' | 'inactive' | 'background'} AppStateStatus */

/**
 * @typedef {object} AppState
 * @property {() => AppStateStatus} getState
 * @property {(listener: (state: AppStateStatus) => void) => Unsubscribe} subscribe
 */

/**
 * @typedef {object} System
 * @property {() => {languageTag: string, languageCode: string | null}[]} getLocales
 * @property {() => void} openSettings
 * @property {(text: string) => Promise<void>} shareText
 * @property {(text: string) => Promise<void>} copyText
 * @property {(kind: 'recordingStart' | 'recordingEnd' | 'selection' | 'success') => void} playHaptic
 * @property {(isEnabled: boolean) => void} setKeepAwake
 * @property {() => Promise<boolean>} getIsScreenReaderOn
 * @property {(text: string) => void} announce Speaks `text` through the screen reader.
 * @property {() => void} hideSplashScreen
 */

export {};
