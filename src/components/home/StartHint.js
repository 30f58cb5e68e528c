import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, pressedStyle } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/**
 * The line under Start: advice, or why Start is disabled, with a link to the remedy.
 * @param {object} props
 * @param {import('../../utils/startBlocker').StartBlocker|null} props.blocker
 * @param {() => void} props.onRemedy
 */
export function StartHint({ blocker, onRemedy }) {
  const { t } = useTranslation();
  if (!blocker) {
    return (
      <View style={styles.line}>
        <AppText variant="caption" color="textMuted" isCentered>
          {t('home.tellFirst')}
        </AppText>
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={onRemedy}
      style={({ pressed }) => [styles.line, pressed && pressedStyle]}
    >
      <View style={styles.reason}>
        <Icon name="alert-circle" size={16} color="warning" />
        <AppText variant="caption" color="warning" style={styles.reasonText}>
          {t(`home.blockers.${blocker}.reason`)}
        </AppText>
      </View>
      <AppText variant="caption" style={styles.remedy}>
        {t(`home.blockers.${blocker}.remedy`)}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 4,
  },
  reason: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  reasonText: { flexShrink: 1 },
  remedy: { textDecorationLine: 'underline' },
});
