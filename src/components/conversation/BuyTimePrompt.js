import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { usePaneTranslation } from '../../i18n/TextLanguageContext';
import { CONTROL_MAX_FONT_SCALE, radii } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import { useIsCompactPane } from './PaneContext';

/** Fills the owner's half when a turn needs more time than is left. */
export function BuyTimePrompt() {
  const t = usePaneTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactPane();
  const { dismissBuyPrompt } = useServices().conversation;
  const buttonProps = {
    size: isCompact ? 'small' : 'medium',
    maxFontSizeMultiplier: CONTROL_MAX_FONT_SCALE,
    style: styles.action,
  };

  function openBuyTime() {
    navigation.navigate('BuyTime');
    dismissBuyPrompt();
  }

  return (
    <Card testID="buy-time-prompt" style={styles.card}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
        {!isCompact && <IconBadge icon="clock" tone="warning" size={56} />}
        <AppText role="heading" variant="title" isCentered>
          {t('buyPrompt.title')}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t('buyPrompt.body')}
        </AppText>
      </ScrollView>
      <View style={styles.actions}>
        <Button
          label={t('buyPrompt.notNow')}
          variant="secondary"
          onPress={dismissBuyPrompt}
          {...buttonProps}
        />
        <Button label={t('buyPrompt.buy')} onPress={openBuyTime} {...buttonProps} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: radii.panel },
  text: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingTop: 8,
  },
  actions: { flexDirection: 'row', gap: 8, padding: 12 },
  action: { flex: 1 },
});
