import { setStringAsync } from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, Linking, Share } from 'react-native';

const KEEP_AWAKE_TAG = 'conversation';

const HAPTICS_BY_KIND = {
  recordingStart: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  recordingEnd: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

// The app works without haptics or a wake lock, so their failures are not reported.
function ignoreError() {}

/** @type {import('./types').System} */
export const system = {
  getLocales,
  openSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  playHaptic(kind) {
    HAPTICS_BY_KIND[kind]().catch(ignoreError);
  },
  setKeepAwake(isEnabled) {
    const updateWakeLock = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
    updateWakeLock(KEEP_AWAKE_TAG).catch(ignoreError);
  },
  getIsScreenReaderOn: () => AccessibilityInfo.isScreenReaderEnabled(),
  announce: (text) => AccessibilityInfo.announceForAccessibility(text),
  hideSplashScreen: () => SplashScreen.hide(),
};
