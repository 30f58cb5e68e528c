import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './app/App';
import { createDeviceAdapters } from './src/device/createDeviceAdapters';

/** @type {import('./src/device/types').Adapters} */
const adapters = {
  ...createDeviceAdapters(),
  apiBaseUrl: process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, ''),
};

preventAutoHideAsync();
registerRootComponent(() => <App adapters={adapters} />);
