import { createDeviceAdapters } from '../../src/device/createDeviceAdapters';
import { browserFiles } from './browserFiles';
import { createBrowserRecorder } from './createBrowserRecorder';
import { createBrowserTilt } from './createBrowserTilt';

/** Returns the device adapters, with a stand-in for each one that a browser cannot run. */
export function createBrowserAdapters() {
  const deviceAdapters = createDeviceAdapters();
  return {
    ...deviceAdapters,
    files: browserFiles,
    recorder: createBrowserRecorder(),
    tilt: createBrowserTilt(),
    secureStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    // A browser cannot set WebSocket headers. The dev server reads this subprotocol instead.
    openSocket: (url, installId) => new WebSocket(url, `install-id.${installId}`),
    system: {
      ...deviceAdapters.system,
      // A browser cannot detect a screen reader, and react-native-web always reports one.
      getIsScreenReaderOn: async () => localStorage.getItem('screenReader') === 'on',
      openSettings: () => alert('Allow the microphone in the site settings of your browser.'),
      shareText: async (text) => alert(text),
    },
  };
}
