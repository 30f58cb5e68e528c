import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { pressedStyle } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/**
 * A pressable row that reveals Delete when it is swiped to the left.
 * @param {object} props
 * @param {boolean} props.isSwiped The row closes when this turns false.
 * @param {() => void} props.onSwipeOpen
 * @param {() => void} props.onSwipeClose
 * @param {() => void} props.onPress
 * @param {() => void} props.onDelete Called by the revealed button.
 * @param {() => void} props.onRequestDelete Called by the screen reader action, which takes a
 *   single step and so needs a confirmation.
 * @param {import('react').ReactNode} props.children
 */
export function SwipeToDeleteRow({
  isSwiped,
  onSwipeOpen,
  onSwipeClose,
  onPress,
  onDelete,
  onRequestDelete,
  style,
  children,
}) {
  const { t } = useTranslation('history');
  const colors = useColors();
  const { width: windowWidth } = useWindowDimensions();
  const swipeableRef = useRef(null);
  // The row moves with the pointer, so the release that ends a drag can also count as a press.
  const isDisplacedRef = useRef(false);

  useEffect(() => {
    if (!isSwiped) return undefined;
    const swipeable = swipeableRef.current;
    return () => swipeable.close();
  }, [isSwiped]);

  function setIsDisplaced(isDisplaced) {
    isDisplacedRef.current = isDisplaced;
  }

  function handlePress() {
    if (!isDisplacedRef.current) onPress();
  }

  function renderDeleteButton() {
    return (
      <View aria-hidden={!isSwiped} style={{ backgroundColor: colors.recording }}>
        <Pressable
          role="button"
          aria-label={t('delete')}
          disabled={!isSwiped}
          onPress={onDelete}
          style={({ pressed }) => [styles.deleteButton, pressed && pressedStyle]}
        >
          <Icon name="trash-2" color="onRecording" />
          <AppText variant="caption" color="onRecording">
            {t('delete')}
          </AppText>
        </Pressable>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      // A closed row must not capture a drag to the right, which is the back gesture on iOS.
      dragOffsetFromLeftEdge={isSwiped ? undefined : windowWidth}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsDisplaced(true)}
      onSwipeableClose={() => setIsDisplaced(false)}
      onSwipeableWillOpen={onSwipeOpen}
      onSwipeableWillClose={onSwipeClose}
      containerStyle={style}
    >
      <Pressable
        role="button"
        testID="history-row"
        accessibilityActions={[{ name: 'delete', label: t('delete') }]}
        onAccessibilityAction={onRequestDelete}
        onPress={handlePress}
        style={({ pressed }) => ({
          backgroundColor: pressed ? colors.surfaceVariant : colors.surface,
        })}
      >
        {children}
      </Pressable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 80,
    paddingHorizontal: 12,
  },
});
