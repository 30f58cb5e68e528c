import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './app/App';
import { createDeviceAdapters } from './src/device/createDeviceAdapters';
import { createUnavailableBilling } from './src/device/unavailableBilling';

/** @type {import('./src/device/types').Adapters} */
const adapters = {
  ...createDeviceAdapters(),
  apiBaseUrl: process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, ''),
  billing: createUnavailableBilling(),
};

preventAutoHideAsync();
registerRootComponent(() => <App adapters={adapters} />);
