import { createErrorResponse } from '../../../test/createTestServer';
import { launchPurchaseApp } from '../../../test/purchases/launchPurchaseApp';

const FIRST_CODE = '4H8R-T2WC-0K1M-9XQ7-BD5Z';
const SECOND_CODE = '7K2M-94QD-AAAA-BBBB-CCCC';

let app;

beforeEach(async () => {
  app = await launchPurchaseApp();
  app.routes['POST /account/recovery-code'] = jest.fn(async () => ({ recoveryCode: FIRST_CODE }));
  app.routes['POST /account/restore'] = jest.fn(async () => ({
    balanceSec: 900,
    balanceVersion: 1,
  }));
});

const fetchCurrentCode = () => app.fetchQuery(app.purchases.currentCodeQuery);
const fetchStoredCode = () => app.fetchQuery(app.purchases.storedCodeQuery);

test('keeps the recovery code across launches', async () => {
  await fetchCurrentCode();

  app = await launchPurchaseApp(app);

  expect(await fetchStoredCode()).toBe(FIRST_CODE);
});

test('asks the server whether the stored code still belongs to this install', async () => {
  await fetchCurrentCode();

  await fetchCurrentCode();

  const [{ body }] = app.routes['POST /account/recovery-code'].mock.lastCall;
  expect(body).toEqual({ recoveryCode: FIRST_CODE });
});

test('replaces a stored code that moved to another install', async () => {
  await fetchCurrentCode();
  app.routes['POST /account/recovery-code'].mockResolvedValue({ recoveryCode: SECOND_CODE });

  await fetchCurrentCode();

  expect(await fetchStoredCode()).toBe(SECOND_CODE);
});

describe('the ownership check', () => {
  const checkOwnership = () => app.fetchQuery(app.purchases.codeOwnershipQuery);

  test('discards a stored code that moved to another install', async () => {
    await fetchCurrentCode();
    app.routes['POST /account/recovery-code'].mockResolvedValue({ recoveryCode: SECOND_CODE });

    await checkOwnership();

    expect(await fetchStoredCode()).toBeNull();
  });

  test('keeps a stored code that belongs to this install', async () => {
    await fetchCurrentCode();

    await checkOwnership();

    expect(await fetchStoredCode()).toBe(FIRST_CODE);
  });

  test('sends no request without a stored code', async () => {
    await checkOwnership();

    expect(app.routes['POST /account/recovery-code']).not.toHaveBeenCalled();
  });
});

test('returns a new code although it cannot be stored', async () => {
  app.adapters.secureStore.setItem.mockRejectedValueOnce(new Error('keystore failure'));

  expect(await fetchCurrentCode()).toBe(FIRST_CODE);
});

test('applies the restored balance', async () => {
  await app.purchases.restoreAccount(SECOND_CODE);

  expect(app.getBalanceSec()).toBe(900);
});

test("keeps the restored code as this install's code", async () => {
  await app.purchases.restoreAccount(SECOND_CODE);

  expect(await fetchStoredCode()).toBe(SECOND_CODE);
});

test('keeps the stored code when a restore is refused', async () => {
  await fetchCurrentCode();
  app.routes['POST /account/restore'].mockResolvedValue(
    createErrorResponse(422, 'invalid_recovery_code'),
  );

  await expect(app.purchases.restoreAccount(SECOND_CODE)).rejects.toMatchObject({
    code: 'invalid_recovery_code',
  });

  expect(await fetchStoredCode()).toBe(FIRST_CODE);
});
