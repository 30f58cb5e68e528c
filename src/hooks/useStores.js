import { useStore } from 'zustand';

import { getBalanceLevel } from '../utils/balanceLevel';
import { useServices } from './useServices';

export function useSettingsStore(selector) {
  return useStore(useServices().settingsStore, selector);
}

export function useAccountStore(selector) {
  return useStore(useServices().accountStore, selector);
}

export function useToastStore(selector) {
  return useStore(useServices().toastStore, selector);
}

export function useConversationStore(selector) {
  return useStore(useServices().conversation.store, selector);
}

export function useIsOnline() {
  return useStore(useServices().networkStore, (state) => state.isOnline);
}

export function useIsVoiceOn() {
  return useSettingsStore((settings) => settings.outputMode === 'voice_text');
}

export function useBalanceLevel() {
  return useAccountStore((account) => getBalanceLevel(account.balanceSec));
}
