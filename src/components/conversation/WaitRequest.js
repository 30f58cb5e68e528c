import { StyleSheet, View } from 'react-native';

import { usePaneTranslation } from '../../i18n/TextLanguageContext';
import { CONTROL_MAX_FONT_SCALE } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** All that the partner reads while the owner buys time. */
export function WaitRequest() {
  const t = usePaneTranslation();
  return (
    <View testID="wait-request" style={styles.row}>
      <Icon name="clock" size={24} color="accent" />
      <AppText variant="title" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} style={styles.text}>
        {t('wait')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
  text: { flexShrink: 1 },
});
