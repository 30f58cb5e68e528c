import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';

/**
 * A card with a divider between its rows.
 * @param {object} props
 * @param {string} [props.title]
 * @param {import('react').ReactNode} props.children One element per row.
 */
export function SettingsSection({ title, children }) {
  return (
    <View>
      {title && (
        <AppText role="heading" variant="caption" color="textMuted" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 16, paddingBottom: 8 },
});
