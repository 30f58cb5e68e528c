import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { usePaneTranslation } from '../../i18n/TextLanguageContext';
import {
  CONTROL_MAX_FONT_SCALE,
  LARGE_BUTTON_HEIGHT,
  MIN_TOUCH_SIZE,
  radii,
} from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LevelBars, LevelPulse } from './InputLevel';
import { useIsCompactPane } from './PaneContext';

// Covers the screen: a finger that drifts off the button and back must not count as a new press.
const PRESS_RETENTION_OFFSET = 2000;

const PRIMARY = { background: 'primary', foreground: 'onPrimary', isEnabled: true };
const RECORDING = { background: 'recording', foreground: 'onRecording', isEnabled: true };
const PROCESSING = { background: 'processing', foreground: 'onProcessing', isEnabled: false };
const MUTED = { background: 'surfaceVariant', foreground: 'textMuted', isEnabled: false };

const APPEARANCE_BY_STATE = {
  idle: { ...PRIMARY, icon: 'mic', labelKey: 'talk.idle' },
  preparing: { ...PRIMARY, icon: 'more-horizontal', labelKey: 'talk.preparing' },
  recording: { ...RECORDING, icon: 'square', labelKey: 'talk.recording' },
  processing: { ...PROCESSING, icon: 'loader', labelKey: 'talk.processing' },
  otherSpeaking: { ...MUTED, icon: 'mic', labelKey: 'talk.otherSpeaking' },
  otherProcessing: { ...MUTED, icon: 'mic', labelKey: 'talk.processing' },
  offline: { ...MUTED, icon: 'mic', labelKey: 'talk.idle' },
};

/**
 * @param {object} props
 * @param {keyof typeof APPEARANCE_BY_STATE} props.state
 * @param {() => void} props.onPress Called as the finger goes down.
 * @param {() => void} props.onRelease
 */
export function TalkButton({ state, onPress, onRelease }) {
  const t = usePaneTranslation();
  const colors = useColors();
  const minHeight = useIsCompactPane() ? MIN_TOUCH_SIZE : LARGE_BUTTON_HEIGHT;
  const hasPressedIn = useRef(false);
  const { background, foreground, icon, labelKey, isEnabled } = APPEARANCE_BY_STATE[state];

  function handlePressIn() {
    hasPressedIn.current = true;
    onPress();
  }

  // Not onPressOut, which also fires when a lock or a call cancels the touch, and would send the turn.
  function handleActivation() {
    if (hasPressedIn.current) onRelease();
    // A screen reader activates the button without a press-in.
    else onPress();
    hasPressedIn.current = false;
  }

  return (
    <View style={styles.container}>
      {state === 'recording' && <LevelPulse />}
      <Pressable
        testID="talk-button"
        role="button"
        aria-label={t(labelKey)}
        aria-busy={state === 'preparing' || state === 'processing'}
        disabled={!isEnabled}
        android_disableSound
        onPressIn={handlePressIn}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onTouchCancel={() => (hasPressedIn.current = false)}
        onPress={handleActivation}
        style={({ pressed }) => [
          styles.button,
          { minHeight, backgroundColor: colors[background] },
          pressed && styles.pressed,
        ]}
      >
        <View style={styles.content}>
          <Icon name={icon} size={22} color={foreground} />
          <AppText
            variant="headline"
            color={foreground}
            isCentered
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            style={styles.label}
          >
            {t(labelKey)}
          </AppText>
          {state === 'recording' && <LevelBars />}
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  button: { justifyContent: 'center', paddingHorizontal: 16, borderRadius: radii.capsule },
  pressed: { transform: [{ scale: 0.98 }] },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    // The children change during a hold, and a touch that began on a removed view is never released.
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
});
