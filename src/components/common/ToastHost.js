import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../hooks/useServices';
import { useToastStore } from '../../hooks/useStores';
import { radii, SCREEN_MARGIN } from '../../theme/layout';
import { PaletteContext } from '../../theme/PaletteContext';
import { darkPalette } from '../../theme/palettes';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  success: { icon: 'check-circle', color: 'accent', durationMs: 3500 },
  info: { icon: 'info', color: 'textMuted', durationMs: 3500 },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 6000 },
};

/** Shows and announces the toast store's message until its duration ends. */
export function ToastHost() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { system } = useServices().adapters;
  const toast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);
  const message = toast && t(toast.messageKey, toast.values);

  useEffect(() => {
    if (!toast) return undefined;
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    system.announce(message);
    const timer = setTimeout(dismissToast, TONES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast, message, dismissToast, system]);

  if (!toast) return null;
  const { icon, color } = TONES[toast.tone];
  return (
    <PaletteContext value={darkPalette}>
      <Animated.View
        testID="toast"
        entering={FadeInDown.duration(200)}
        style={[styles.toast, { bottom: insets.bottom + 12 }]}
      >
        <Icon name={icon} color={color} />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
      </Animated.View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    borderRadius: radii.banner,
    borderWidth: 1,
    borderColor: darkPalette.surfaceSelected,
    backgroundColor: darkPalette.surfaceVariant,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
