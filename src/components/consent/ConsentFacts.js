import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { IconBadge } from '../common/IconBadge';

const FACTS = [
  { name: 'cloud', icon: 'cloud' },
  { name: 'tell', icon: 'users' },
  { name: 'accuracy', icon: 'alert-circle' },
];

/** What the owner agrees to. */
export function ConsentFacts() {
  const { t } = useTranslation();
  return (
    <View style={styles.facts}>
      {FACTS.map(({ name, icon }) => (
        <View key={name} style={styles.fact}>
          <IconBadge icon={icon} />
          <View style={styles.text}>
            <AppText variant="headline">{t(`consent.${name}Title`)}</AppText>
            <AppText variant="secondary" color="textMuted">
              {t(`consent.${name}Body`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexGrow: 1, gap: 16 },
  fact: { flexDirection: 'row', gap: 14 },
  text: { flex: 1, gap: 2 },
});
