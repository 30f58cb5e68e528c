import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// `isInternetReachable` is ignored: on Android it can be false while the API is reachable.
const readIsConnected = (networkState) => networkState.isConnected !== false;

/** @type {import('./types').Network} */
export const network = {
  getIsConnected: async () => readIsConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(readIsConnected(state)));
    return () => subscription.remove();
  },
};
