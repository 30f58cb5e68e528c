import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const isBrowser = Platform.OS === 'web';

// The dev server runs on the computer that serves the JavaScript bundle.
const bundlerUrl = new URL(
  isBrowser ? window.location.href : `http://${Constants.expoConfig.hostUri}`,
);
const apiPort = bundlerUrl.searchParams.get('apiPort') ?? process.env.EXPO_PUBLIC_DEV_API_PORT;

/** `?apiPort=` points the browser preview at another dev server on the same host. */
export const apiBaseUrl = `http://${bundlerUrl.hostname}:${Number(apiPort)}`;

/** `?devPanel=hidden` removes the panel and its handle, for screenshots. */
export const isDevPanelVisible = bundlerUrl.searchParams.get('devPanel') !== 'hidden';
