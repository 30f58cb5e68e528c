import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/layout';
import { PaletteContext } from '../../theme/PaletteContext';
import { partnerPalette } from '../../theme/palettes';

/**
 * A green panel, the same in light and dark mode.
 * @param {import('react-native').ViewProps} props
 */
export function BrandPanel({ style, ...viewProps }) {
  return (
    <PaletteContext value={partnerPalette}>
      <View style={[styles.panel, style]} {...viewProps} />
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 24, borderRadius: radii.panel, backgroundColor: partnerPalette.surface },
});
