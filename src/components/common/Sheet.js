import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumnStyle, radii, SCREEN_MARGIN } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge } from './IconBadge';

/**
 * A bottom sheet that asks one question. It is open while it is mounted.
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} props.confirmLabel
 * @param {string} props.dismissLabel
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onDismiss Also called by the backdrop and Android's back button.
 * @param {boolean} [props.isDestructive]
 * @param {import('react').ReactNode} [props.children] Shown above the buttons.
 */
export function Sheet({
  icon,
  title,
  message,
  confirmLabel,
  dismissLabel,
  onConfirm,
  onDismiss,
  isDestructive = false,
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={[styles.container, { backgroundColor: colors.scrim, paddingTop: insets.top }]}>
        <Pressable accessible={false} tabIndex={-1} style={styles.backdrop} onPress={onDismiss} />
        <Animated.View
          entering={FadeInDown.duration(220)}
          onAccessibilityEscape={onDismiss}
          style={[styles.sheet, { backgroundColor: colors.surface }]}
        >
          <ScrollView
            bounces={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 8 }]}
          >
            <IconBadge icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message && <AppText color="textMuted">{message}</AppText>}
            {children}
            <View style={styles.actions}>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={onConfirm}
              />
              <Button label={dismissLabel} variant="plain" onPress={onDismiss} />
            </View>
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { flexGrow: 1, minHeight: 24, outlineWidth: 0 },
  sheet: {
    ...contentColumnStyle,
    flexShrink: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    overflow: 'hidden',
  },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 28 },
  actions: { marginTop: 8, gap: 4 },
});
