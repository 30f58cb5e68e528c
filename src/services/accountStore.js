import { createStore } from 'zustand/vanilla';

/** The UI's only source of the balance. `balanceSec` is null until the server first answers. */
export async function createAccountStore({ accountRepository, toastStore }) {
  const cachedAccount = await accountRepository.loadAccount();

  return createStore((set, get) => ({
    balanceSec: null,
    supportId: null,
    ...cachedAccount,
    // The version is not cached: any answer received after launch is newer than the cache.
    balanceVersion: -1,

    /** @param {import('../api/apiClient').Schemas['Balance'] & {supportId?: string}} balance */
    applyBalance({ balanceSec, balanceVersion, supportId = get().supportId }) {
      const isNewer = balanceVersion > get().balanceVersion;
      if (!isNewer && supportId === get().supportId) return;

      set(isNewer ? { balanceSec, balanceVersion, supportId } : { supportId });
      accountRepository.writeAccount(get()).catch(toastStore.getState().showStorageError);
    },
  }));
}
