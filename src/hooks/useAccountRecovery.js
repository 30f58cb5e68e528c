import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectHasPurchase } from '../services/purchases/purchaseStatus';
import { parseRecoveryCode, RECOVERY_CODE_LENGTH } from '../utils/recoveryCode';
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

/** @param {{onRestored: () => void}} options */
export function useRestoreForm({ onRestored }) {
  const { t } = useTranslation();
  const { purchases, adapters } = useServices();
  const input = usePurchaseStore((state) => state.restoreInput);
  const setInput = usePurchaseStore((state) => state.setRestoreInput);
  const [errorMessage, setErrorMessage] = useState(null);
  const { mutate, isPending } = useMutation({
    mutationFn: purchases.restoreAccount,
    // Offline, the attempt must fail at once, not wait and then move a balance unobserved.
    networkMode: 'always',
    onSuccess: () => setInput(''),
    onError: (error) => showError(t(`errors.${error.code}`)),
  });

  function showError(message) {
    setErrorMessage(message);
    adapters.system.announce(message);
  }

  function changeInput(text) {
    setInput(text);
    setErrorMessage(null);
  }

  function submitForm() {
    if (isPending) return;
    const recoveryCode = parseRecoveryCode(input);
    if (recoveryCode === null) {
      showError(t('purchases:restore.wrongLength', { length: RECOVERY_CODE_LENGTH }));
      return;
    }
    setErrorMessage(null);
    mutate(recoveryCode, { onSuccess: onRestored });
  }

  return { input, errorMessage, isSubmitting: isPending, changeInput, submitForm };
}
