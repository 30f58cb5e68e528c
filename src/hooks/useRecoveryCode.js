import { useQuery } from '@tanstack/react-query';

import { selectHasPurchase } from '../services/purchases/purchaseStatus';
import { usePurchaseStore } from './usePurchases';
import { useServices } from './useServices';

/** The stored code shows at once and offline; the server creates the first one. */
export function useRecoveryCode() {
  const { storedCodeQuery, currentCodeQuery } = useServices().purchases;
  const storedCode = useQuery(storedCodeQuery);
  const currentCode = useQuery(currentCodeQuery);

  return {
    recoveryCode: currentCode.data ?? storedCode.data ?? null,
    isLoading: storedCode.isPending || currentCode.isFetching,
    refreshCode: () => currentCode.refetch(),
  };
}

/** True from the first purchase until the owner has opened this install's recovery code. */
export function useShouldOfferRecoveryCode() {
  const { storedCodeQuery, codeOwnershipQuery, historyQuery } = useServices().purchases;
  const storedCode = useQuery(storedCodeQuery);
  // Discards a code that a restore moved away, which would not recover time bought here.
  useQuery(codeOwnershipQuery);
  // Finds a purchase that the server completed while the app was closed.
  useQuery(historyQuery);
  return usePurchaseStore(selectHasPurchase) && storedCode.data === null;
}
