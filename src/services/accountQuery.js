const UNREACHABLE_REFETCH_INTERVAL_MS = 10_000;

/** react-query decides when the account is fetched; the answer goes to the account store. */
export function createAccountQuery({ api, accountStore, queryClient }) {
  const options = {
    queryKey: ['account'],
    async queryFn() {
      const account = await api.getAccount();
      accountStore.getState().applyBalance(account);
      return account;
    },
    refetchInterval: (query) => query.state.status === 'error' && UNREACHABLE_REFETCH_INTERVAL_MS,
  };

  return {
    options,
    /** Never rejects: a failure shows in the query's state. */
    refreshAccount: () => queryClient.prefetchQuery(options),
  };
}
