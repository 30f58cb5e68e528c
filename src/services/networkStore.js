import { createStore } from 'zustand/vanilla';

// iOS reports a slow check as offline, and sends no event to correct it.
const OFFLINE_RECHECK_INTERVAL_MS = 5000;

/** The phone counts as online until the network adapter says otherwise. */
export function createNetworkStore({ network }) {
  let updateCount = 0;

  return createStore((set, get) => ({
    isOnline: true,

    setIsOnline(isOnline) {
      updateCount += 1;
      set({ isOnline });
    },

    /** Drops its result if a newer one arrived during the check. */
    async refreshConnectivity() {
      const initialUpdateCount = updateCount;
      const isOnline = await network.getIsConnected();
      if (updateCount === initialUpdateCount) get().setIsOnline(isOnline);
    },

    /** @returns {() => void} Stops watching. */
    watchConnectivity() {
      const unsubscribe = network.subscribe(get().setIsOnline);
      const timer = setInterval(() => {
        if (!get().isOnline) get().refreshConnectivity();
      }, OFFLINE_RECHECK_INTERVAL_MS);
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    },
  }));
}
