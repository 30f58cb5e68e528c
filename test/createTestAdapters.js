import { randomUUID } from 'node:crypto';
import { createSqlJsDatabase } from './createSqlJsDatabase';
import { createEmitter } from './doubles/createEmitter';
import { createTestAppState } from './doubles/createTestAppState';
import { createTestBilling } from './doubles/createTestBilling';
import { createTestFiles } from './doubles/createTestFiles';
import { createTestNetwork } from './doubles/createTestNetwork';
import { createTestPlayer } from './doubles/createTestPlayer';
import { createTestRecorder } from './doubles/createTestRecorder';
import { createTestSecureStore } from './doubles/createTestSecureStore';
import { createTestSocket } from './doubles/createTestSocket';
import { createTestSystem } from './doubles/createTestSystem';

/**
 * Creates in-memory adapters for one simulated phone. Stored data lives as long as the returned
 * object, so creating services from it a second time simulates a relaunch. Asynchronous methods
 * are Jest mocks: fail one with `mockRejectedValueOnce`, or keep it pending with `holdNextCall`.
 *
 * @param {Partial<import('../src/device/types').Adapters>} [overrides]
 */
export function createTestAdapters(overrides = {}) {
  let databasePromise;
  return {
    apiBaseUrl: 'https://api.twofold.test',
    appVersion: '1.0.0',
    openDatabase: jest.fn(() => (databasePromise ??= createSqlJsDatabase())),
    secureStore: createTestSecureStore(),
    createUuid: () => randomUUID(),
    files: createTestFiles(),
    recorder: createTestRecorder(),
    player: createTestPlayer(),
    tilt: createEmitter(),
    network: createTestNetwork(),
    appState: createTestAppState(),
    openSocket: jest.fn(createTestSocket),
    system: createTestSystem(),
    billing: createTestBilling(),
    ...overrides,
  };
}
