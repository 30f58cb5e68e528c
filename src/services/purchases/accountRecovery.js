import { createStore } from 'zustand/vanilla';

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

  // A discarded code is stored as an empty string.
  const loadStoredCode = async () => (await secureStore.getItem(RECOVERY_CODE_KEY)) || null;
  const storedCodeQuery = {
    queryKey: ['recoveryCode', 'stored'],
    queryFn: loadStoredCode,
    networkMode: 'always',
  };

  /** @param {string|null} recoveryCode */
  async function storeCode(recoveryCode) {
    await secureStore.setItem(RECOVERY_CODE_KEY, recoveryCode ?? '').catch(showStorageError);
    queryClient.setQueryData(storedCodeQuery.queryKey, recoveryCode);
  }

  // A restore on another phone takes the stored code with it; the server then issues a new one.
  async function refreshCode() {
    const { recoveryCode } = await api.createRecoveryCode(await loadStoredCode());
    await storeCode(recoveryCode);
    return recoveryCode;
  }

  // The replacement is not stored: a stored code counts as seen, and Buy time must offer one again.
  async function checkCodeOwnership() {
    const storedCode = await loadStoredCode();
    if (storedCode === null) return false;
    const { recoveryCode } = await api.createRecoveryCode(storedCode);
    const isOwned = recoveryCode === storedCode;
    if (!isOwned) await storeCode(null);
    return isOwned;
  }

  return {
    storedCodeQuery,
    codeOwnershipQuery: { queryKey: ['recoveryCode', 'ownership'], queryFn: checkCodeOwnership },
    currentCodeQuery: { queryKey: ['recoveryCode', 'current'], queryFn: refreshCode, gcTime: 0 },

    /** The text in Restore's field, kept while the screen is closed. */
    restoreFormStore: createStore((set) => ({ input: '', setInput: (input) => set({ input }) })),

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
