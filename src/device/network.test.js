import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  { state: { isConnected: false }, expected: false },
  { state: { isConnected: true, isInternetReachable: false }, expected: true },
  { state: {}, expected: true },
])('reads $state as isConnected $expected', async ({ state, expected }) => {
  getNetworkStateAsync.mockResolvedValueOnce(state);

  await expect(network.getIsConnected()).resolves.toBe(expected);
});

test('reports a lost connection to the listener', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [nativeListener] = addNetworkStateListener.mock.lastCall;

  nativeListener({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
