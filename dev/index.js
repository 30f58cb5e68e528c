import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from '../app/App';
import { createDeviceAdapters } from '../src/device/createDeviceAdapters';
import { BillingControls } from './billing/BillingControls';
import { createFakeBilling } from './billing/fakeBilling';
import { FakePaymentSheet } from './billing/FakePaymentSheet';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { createDevRouteClient } from './createDevRouteClient';
import { apiBaseUrl, isBrowser, isDevPanelVisible } from './devOptions';
import { DevPanel } from './panel/DevPanel';
import { ServerControls } from './panel/ServerControls';
import { TiltControls } from './panel/TiltControls';

const platformAdapters = isBrowser ? createBrowserAdapters() : createDeviceAdapters();
const { secureStore, createUuid } = platformAdapters;
const requestDevRoute = createDevRouteClient({ apiBaseUrl, secureStore });
const billing = createFakeBilling({ secureStore, createUuid, requestDevRoute });
const adapters = { ...platformAdapters, apiBaseUrl, billing };

function DevRoot() {
  return (
    <>
      <App adapters={adapters} />
      <FakePaymentSheet billing={billing} />
      {isDevPanelVisible && (
        <DevPanel>
          <ServerControls requestDevRoute={requestDevRoute} />
          {isBrowser && <TiltControls tilt={adapters.tilt} />}
          <BillingControls billing={billing} />
        </DevPanel>
      )}
    </>
  );
}

preventAutoHideAsync();
registerRootComponent(DevRoot);
