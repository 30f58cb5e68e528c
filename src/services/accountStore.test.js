import { createTestAdapters } from '../../test/createTestAdapters';
import { createServices } from './createServices';

it('drops a balance with an older version', async () => {
  const { accountStore } = await createServices(createTestAdapters());
  accountStore.getState().applyBalance({ balanceSec: 593, balanceVersion: 5 });

  accountStore.getState().applyBalance({ balanceSec: 600, balanceVersion: 4 });

  expect(accountStore.getState().balanceSec).toBe(593);
});

it('takes the support ID from an answer with an older balance', async () => {
  const { accountStore } = await createServices(createTestAdapters());
  accountStore.getState().applyBalance({ balanceSec: 593, balanceVersion: 5 });

  accountStore.getState().applyBalance({ balanceSec: 600, balanceVersion: 4, supportId: '4H8R' });

  expect(accountStore.getState()).toMatchObject({ balanceSec: 593, supportId: '4H8R' });
});

it('shows the cached balance after a relaunch', async () => {
  const adapters = createTestAdapters();
  const { accountStore } = await createServices(adapters);
  accountStore.getState().applyBalance({ balanceSec: 593, balanceVersion: 5 });

  const relaunched = await createServices(adapters);

  expect(relaunched.accountStore.getState().balanceSec).toBe(593);
});
