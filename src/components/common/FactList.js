import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

/**
 * Short explanations, each with an icon. The list fills the free height of its container.
 * @param {object} props
 * @param {{icon: string, title: string, body: string}[]} props.facts
 */
export function FactList({ facts, style }) {
  return (
    <View style={[styles.list, style]}>
      {facts.map(({ icon, title, body }) => (
        <View key={title} accessible style={styles.fact}>
          <IconBadge icon={icon} />
          <View style={styles.text}>
            <AppText variant="headline">{title}</AppText>
            <AppText variant="secondary" color="textMuted">
              {body}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 16 },
  fact: { flexDirection: 'row', gap: 14 },
  text: { flex: 1, gap: 2 },
});
