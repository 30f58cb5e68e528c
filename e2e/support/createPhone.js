import { randomUUID } from 'node:crypto';
import { createAccountClient } from './createAccountClient';
import { apiUrl } from './environment';

/** Runs in the page. Keeps every audio element and microphone stream, which the DOM does not show. */
function trackMedia() {
  window.trackedMedia = { elements: [], streams: [] };

  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    window.trackedMedia.elements.push(this);
    return play.call(this);
  };

  const { getUserMedia } = MediaDevices.prototype;
  MediaDevices.prototype.getUserMedia = async function (constraints) {
    const stream = await getUserMedia.call(this, constraints);
    window.trackedMedia.streams.push(stream);
    return stream;
  };
}

/** Runs in the page. react-native-web derives `AppState` from the document's visibility. */
function setVisibilityState(value) {
  Object.defineProperty(document, 'visibilityState', { value, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

/**
 * Simulates a phone's hardware and operating system around `page`.
 *
 * @param {object} options
 * @param {import('@playwright/test').Page} options.page
 * @param {import('@playwright/test').APIRequestContext} options.request
 * @param {{top: number, bottom: number}} options.safeAreaInsets
 */
export async function createPhone({ page, request, safeAreaInsets }) {
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  await page.addInitScript(trackMedia);

  async function seedAccount(balanceSec) {
    const installId = randomUUID();
    await createAccountClient(request, () => installId).setBalanceSec(balanceSec);
    await page.addInitScript((value) => localStorage.setItem('installId', value), installId);
  }

  async function readInstallId() {
    const installId = await page.waitForFunction(() => localStorage.getItem('installId'));
    return installId.jsonValue();
  }

  return {
    page,
    readInstallId,
    account: createAccountClient(request, readInstallId),

    /** Opens a fresh install. Without `balanceSec`, its account has the dev server's 600 s. */
    async launchApp({ balanceSec, devPanel = 'hidden' } = {}) {
      if (balanceSec !== undefined) await seedAccount(balanceSec);
      await page.goto(`/?${new URLSearchParams({ apiPort: apiUrl.port, devPanel })}`);
    },
    /** Kills and reopens the app. The page itself needs the network to load. */
    relaunchApp: () => page.reload(),

    lockScreen: () => page.evaluate(setVisibilityState, 'hidden'),
    unlockScreen: () => page.evaluate(setVisibilityState, 'visible'),
    setOffline: (isOffline) => page.context().setOffline(isOffline),
    setCpuThrottling: (rate) => devToolsSession.send('Emulation.setCPUThrottlingRate', { rate }),

    /** @param {number} pitchDegrees Positive towards the owner, negative towards the partner. */
    setTilt: (pitchDegrees) =>
      page.evaluate(
        (beta) => window.dispatchEvent(new DeviceOrientationEvent('deviceorientation', { beta })),
        pitchDegrees,
      ),

    isCapturing: () =>
      page.evaluate(() => window.trackedMedia.streams.some(({ active }) => active)),
    isPlaying: () =>
      page.evaluate(() => window.trackedMedia.elements.some(({ paused }) => !paused)),
    getPlaybackCount: () => page.evaluate(() => window.trackedMedia.elements.length),

    /** @param {'cache' | 'document'} area */
    listAudioFiles: (area) =>
      page.evaluate(async (cacheName) => {
        const requests = await (await caches.open(cacheName)).keys();
        return requests.map(({ url }) => url.split('/').pop());
      }, `audio-${area}`),
  };
}
