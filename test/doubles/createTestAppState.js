import { createEmitter } from './createEmitter';

/** Starts `active`; `emit(state)` changes the state. */
export function createTestAppState() {
  const emitter = createEmitter();
  let state = 'active';
  return {
    ...emitter,
    getState: () => state,
    emit(nextState) {
      state = nextState;
      emitter.emit(state);
    },
  };
}
