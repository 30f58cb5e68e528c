import { createTestNetwork } from '../../test/doubles/createTestNetwork';
import { createNetworkStore } from './networkStore';

it('keeps an event that arrived during a check', async () => {
  const network = createTestNetwork();
  const store = createNetworkStore({ network });
  network.getIsConnected.mockResolvedValueOnce(false);

  const check = store.getState().refreshConnectivity();
  store.getState().setIsOnline(true);
  await check;

  expect(store.getState().isOnline).toBe(true);
});

it('recovers from a wrong offline result without an event', async () => {
  jest.useFakeTimers();
  const store = createNetworkStore({ network: createTestNetwork() });
  store.getState().watchConnectivity();
  store.getState().setIsOnline(false);

  await jest.advanceTimersByTimeAsync(5000);

  expect(store.getState().isOnline).toBe(true);
});
