import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { parseRecoveryCode, RECOVERY_CODE_LENGTH } from '../utils/recoveryCode';
import { useServices } from './useServices';

/** @param {{onRestored: () => void}} options */
export function useRestoreForm({ onRestored }) {
  const { t } = useTranslation();
  const { purchases, adapters } = useServices();
  const { input, setInput } = useStore(purchases.restoreFormStore);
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
