import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from '../app/App';
import { createDeviceAdapters } from '../src/device/createDeviceAdapters';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { createDevRouteClient } from './createDevRouteClient';
import { apiBaseUrl, isBrowser, isDevPanelVisible } from './devOptions';
import { DevPanel } from './panel/DevPanel';
import { ServerControls } from './panel/ServerControls';
import { TiltControls } from './panel/TiltControls';

const platformAdapters = isBrowser ? createBrowserAdapters() : createDeviceAdapters();
const { secureStore } = platformAdapters;
const requestDevRoute = createDevRouteClient({ apiBaseUrl, secureStore });
const adapters = { ...platformAdapters, apiBaseUrl };

function DevRoot() {
  return (
    <>
      <App adapters={adapters} />
      {isDevPanelVisible && (
        <DevPanel>
          <ServerControls requestDevRoute={requestDevRoute} />
          {isBrowser && <TiltControls tilt={adapters.tilt} />}
        </DevPanel>
      )}
    </>
  );
}

preventAutoHideAsync();
registerRootComponent(DevRoot);
