import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { IconBadge } from '../common/IconBadge';

const TIPS = [
  { name: 'keep', icon: 'edit-3' },
  { name: 'use', icon: 'smartphone' },
  { name: 'private', icon: 'lock' },
];

export function RecoveryTips() {
  const { t } = useTranslation('purchases');
  return (
    <View style={styles.list}>
      {TIPS.map(({ name, icon }) => (
        <View key={name} accessible style={styles.tip}>
          <IconBadge icon={icon} />
          <View style={styles.text}>
            <AppText variant="headline">{t(`recovery.${name}Title`)}</AppText>
            <AppText variant="secondary" color="textMuted">
              {t(`recovery.${name}Body`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 20, paddingTop: 12 },
  tip: { flexDirection: 'row', gap: 14 },
  text: { flex: 1, gap: 2 },
});
