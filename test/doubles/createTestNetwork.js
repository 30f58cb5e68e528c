import { createEmitter } from './createEmitter';

/** Starts connected; `emit(isConnected)` changes the state. */
export function createTestNetwork() {
  const emitter = createEmitter();
  let isConnected = true;
  return {
    ...emitter,
    getIsConnected: jest.fn(async () => isConnected),
    emit(nextIsConnected) {
      isConnected = nextIsConnected;
      emitter.emit(isConnected);
    },
  };
}
