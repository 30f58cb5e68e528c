import { AppState } from 'react-native';

// During launch, the native state can be 'unknown' or null.
const normalizeState = (state) =>
  state === 'inactive' || state === 'background' ? state : 'active';

/** @type {import('./types').AppState} */
export const appState = {
  getState: () => normalizeState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(normalizeState(state)),
    );
    return () => subscription.remove();
  },
};

export async function waitUntilActive() {
  if (appState.getState() === 'active') return;
  await new Promise((resolve) => {
    const unsubscribe = appState.subscribe((state) => {
      if (state !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}
