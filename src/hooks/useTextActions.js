import { useServices } from './useServices';
import { useToastStore } from './useStores';

/** Copies or shares text through the system, and reports the outcome in a toast. */
export function useTextActions() {
  const { system } = useServices().adapters;
  const showToast = useToastStore((state) => state.showToast);
  const showCopied = () => showToast({ messageKey: 'common.copied', tone: 'success' });
  const showFailure = () => showToast({ messageKey: 'errors.internal_error', tone: 'error' });

  return {
    copyText: (text) => system.copyText(text).then(showCopied, showFailure),
    shareText: (text) => system.shareText(text).catch(showFailure),
  };
}
