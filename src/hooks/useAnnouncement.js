import { useEffect } from 'react';

import { useServices } from './useServices';

/**
 * Has the screen reader speak each new message. iOS has no live regions.
 * @param {string|null} message
 */
export function useAnnouncement(message) {
  const { system } = useServices().adapters;
  useEffect(() => {
    if (message) system.announce(message);
  }, [system, message]);
}
