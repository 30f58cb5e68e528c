import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { SupportIdRow } from '../settings/SupportIdRow';

export function RestoreHelp() {
  const { t } = useTranslation('purchases');
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" variant="label">
          {t('restore.helpTitle')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('restore.helpBody')}
        </AppText>
      </View>
      <Divider />
      <SupportIdRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 16 },
  text: { gap: 4, padding: 16 },
});
