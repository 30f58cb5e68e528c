import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useAccountStore, useIsVoiceOn } from '../../hooks/useStores';
import { usePaneTranslation } from '../../i18n/TextLanguageContext';
import { pressedStyle, radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { getBalanceLevel } from '../../utils/balanceLevel';
import { splitDuration } from '../../utils/durations';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export const CONTROL_BAR_HEIGHT = 48;

function ControlBarButton({ label, icon, color = 'text', canShrink = true, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.button, canShrink && styles.shrink, pressed && pressedStyle]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant="caption"
        color={color}
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        style={styles.shrink}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

function BalanceButton() {
  const t = usePaneTranslation();
  const navigation = useNavigation();
  const balanceSec = useAccountStore((account) => account.balanceSec);
  const isBalanceLow = getBalanceLevel(balanceSec) !== 'sufficient';
  return (
    <ControlBarButton
      testID="conversation-balance"
      label={t('controls.timeLeft', splitDuration(balanceSec))}
      icon={isBalanceLow ? 'plus-circle' : undefined}
      color={isBalanceLow ? 'warning' : 'textMuted'}
      accessibilityHint={t('buyPrompt.buy')}
      onPress={() => navigation.navigate('BuyTime')}
    />
  );
}

/** The owner's controls: End, the balance, which opens Buy time, and the output mode. */
export function ControlBar() {
  const t = usePaneTranslation();
  const colors = useColors();
  const { conversation } = useServices();
  const isVoiceOn = useIsVoiceOn();
  const separator = <View style={[styles.separator, { backgroundColor: colors.border }]} />;

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface }]}>
      <ControlBarButton
        label={t('controls.end')}
        icon="x"
        color="danger"
        canShrink={false}
        onPress={conversation.endConversation}
      />
      {separator}
      <BalanceButton />
      {separator}
      <ControlBarButton
        role="switch"
        aria-label={t('controls.voiceOn')}
        aria-checked={isVoiceOn}
        label={isVoiceOn ? t('controls.voiceOn') : t('controls.voiceOff')}
        onPress={() => conversation.setOutputMode(isVoiceOn ? 'text' : 'voice_text')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    maxWidth: '94%',
    height: CONTROL_BAR_HEIGHT,
    marginVertical: -CONTROL_BAR_HEIGHT / 2,
    paddingHorizontal: 6,
    borderRadius: radii.capsule,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.16)',
  },
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 13 },
  shrink: { flexShrink: 1 },
  separator: { width: 1, height: 20, alignSelf: 'center' },
});
