import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * Marks a turn that was closed mid-sentence, so that it is not read as a whole one.
 * @param {{label: string}} props
 */
export function CutOffMark({ label }) {
  return (
    <View style={styles.row}>
      <Icon name="scissors" size={14} color="warning" />
      <AppText variant="caption" color="warning">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
