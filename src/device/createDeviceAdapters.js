import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { appState } from './appState';
import { files } from './files';
import { network } from './network';
import { openSocket } from './openSocket';
import { player } from './player';
import { recorder } from './recorder';
import { secureStore } from './secureStore';
import { system } from './system';
import { tilt } from './tilt';

/** @returns {Omit<import('./types').Adapters, 'apiBaseUrl' | 'billing'>} */
export function createDeviceAdapters() {
  return {
    appVersion: Constants.expoConfig.version,
    openDatabase: () => openDatabaseAsync('twofold.db'),
    secureStore,
    createUuid: randomUUID,
    files,
    recorder,
    player,
    tilt,
    network,
    appState,
    openSocket,
    system,
  };
}
