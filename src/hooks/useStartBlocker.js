import { useQuery } from '@tanstack/react-query';

import { findStartBlocker } from '../utils/startBlocker';
import { useServices } from './useServices';
import { useBalanceLevel, useIsOnline, useSettingsStore } from './useStores';

/** @returns {import('../utils/startBlocker').StartBlocker|null} */
export function useStartBlocker() {
  const { errorUpdatedAt, dataUpdatedAt } = useQuery(useServices().accountQuery.options);
  const isOnline = useIsOnline();
  const balanceLevel = useBalanceLevel();
  // Unlike `isError`, this stays true during a refetch, so that Start does not flicker.
  const isServerUnreachable = errorUpdatedAt > dataUpdatedAt;

  return useSettingsStore((settings) =>
    findStartBlocker({ settings, isOnline, isServerUnreachable, balanceLevel }),
  );
}
