import { splitDuration } from '../../utils/durations';

const RECOVERY_CODE_KEY = 'recoveryCode';

export function createAccountRecovery({
  adapters,
  api,
  queryClient,
  accountStore,
  toastStore,
  historyQuery,
}) {
  const { secureStore, system } = adapters;
  const { showToast, showStorageError } = toastStore.getState();

  const loadStoredCode = () => secureStore.getItem(RECOVERY_CODE_KEY);
  const storedCodeQuery = {
    queryKey: ['recoveryCode', 'stored'],
    queryFn: loadStoredCode,
    networkMode: 'always',
  };

  async function storeCode(recoveryCode) {
    await secureStore.setItem(RECOVERY_CODE_KEY, recoveryCode).catch(showStorageError);
    queryClient.setQueryData(storedCodeQuery.queryKey, recoveryCode);
  }

  // A restore on another phone takes the stored code with it; the server then issues a new one.
  async function refreshCode() {
    const { recoveryCode } = await api.createRecoveryCode(await loadStoredCode());
    await storeCode(recoveryCode);
    return recoveryCode;
  }

  return {
    storedCodeQuery,
    currentCodeQuery: { queryKey: ['recoveryCode', 'current'], queryFn: refreshCode, gcTime: 0 },

    /** Moves the code's account to this install. Rejects with an ApiError. */
    async restoreAccount(recoveryCode) {
      const account = await api.restoreAccount(recoveryCode);
      accountStore.getState().applyBalance(account);
      await storeCode(recoveryCode);
      queryClient.prefetchQuery(historyQuery);

      const values = splitDuration(account.balanceSec);
      showToast({ messageKey: 'purchases:toasts.restored', values, tone: 'success' });
      system.playHaptic('success');
    },
  };
}
