import { createStore } from 'zustand/vanilla';

/** The phone counts as online until the network adapter says otherwise. */
export function createNetworkStore({ network }) {
  return createStore((set) => ({
    isOnline: true,
    setIsOnline: (isOnline) => set({ isOnline }),
    refreshConnectivity: async () => set({ isOnline: await network.getIsConnected() }),
  }));
}
