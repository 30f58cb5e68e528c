import { createFakeBilling } from '../../dev/billing/fakeBilling';
import { createTestAdapters } from '../createTestAdapters';
import { createTestServices } from '../createTestServices';
import { answerPaymentSheet } from './answerPaymentSheet';
import { createPurchaseServer, PACK } from './createPurchaseServer';

export const MAX_POLL_DELAY_MS = 30_000;

// Node's Response and sql.js need the real microtask and immediate queues.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

function createAdapters() {
  const adapters = createTestAdapters();
  return { ...adapters, billing: createFakeBilling({ ...adapters, requestDevRoute: jest.fn() }) };
}

/**
 * Launches the services with the fake Billing and fake timers, and waits for the launch's sync.
 * @param {object} [options] Pass an earlier result to relaunch after a kill, which ends its timers.
 */
export async function launchPurchaseApp({
  adapters = createAdapters(),
  server = createPurchaseServer(),
} = {}) {
  jest.clearAllTimers();
  const { services, routes } = await createTestServices({ adapters, routes: server.routes });
  const { purchases, accountStore, toastStore, queryClient } = services;
  const { billing } = adapters;
  await Promise.all([purchases.syncPurchases(), services.accountQuery.refreshAccount()]);

  return {
    adapters,
    billing,
    server,
    routes,
    purchases,
    buyPack: (outcome) =>
      Promise.all([purchases.buyPack(PACK.id), answerPaymentSheet(billing, outcome)]),
    /** Pays at the store without the app's code running, as if it were killed at that instant. */
    payAtStore: () => Promise.all([billing.buy(PACK.id), answerPaymentSheet(billing, 'paid')]),
    fetchQuery: (options) => queryClient.fetchQuery({ ...options, retry: false }),
    getPurchaseState: purchases.store.getState,
    getBalanceSec: () => accountStore.getState().balanceSec,
    getToast: () => toastStore.getState().toast,
  };
}
