import { AppState } from 'react-native';
import { appState, waitUntilActive } from './appState';

async function emitState(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(state);
  await jest.runAllTimersAsync();
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'active'],
  [null, 'active'],
])('reads the native state %s as %s', (nativeState, expectedState) => {
  AppState.currentState = nativeState;

  expect(appState.getState()).toBe(expectedState);
});

test('waitUntilActive resolves at once in the foreground', async () => {
  AppState.currentState = 'active';

  await expect(waitUntilActive()).resolves.toBeUndefined();
});

test('waitUntilActive resolves only on the change to active', async () => {
  AppState.currentState = 'background';
  const onActive = jest.fn();
  waitUntilActive().then(onActive);

  await emitState('inactive');
  expect(onActive).not.toHaveBeenCalled();

  await emitState('active');
  expect(onActive).toHaveBeenCalledTimes(1);
});
