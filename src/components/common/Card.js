import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';

/**
 * A rounded surface without padding.
 * @param {import('react-native').ViewProps} props
 */
export function Card({ style, ...viewProps }) {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
});
