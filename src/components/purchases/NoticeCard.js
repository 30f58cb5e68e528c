import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useColors } from '../../theme/PaletteContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

/**
 * A status that stays on screen while it applies, and is announced when it appears.
 * @param {object} props
 * @param {string} props.icon
 * @param {'warning'|'danger'} props.tone
 * @param {string} props.title
 * @param {string} props.message
 * @param {import('react').ReactNode} [props.children] Shown below the message.
 */
export function NoticeCard({ icon, tone, title, message, children }) {
  const colors = useColors();
  const { system } = useServices().adapters;

  useEffect(() => {
    system.announce(title);
  }, [system, title]);

  return (
    <Card role="status" style={[styles.card, { backgroundColor: colors[`${tone}Surface`] }]}>
      <View accessible style={styles.row}>
        <Icon name={icon} color={tone} />
        <View style={styles.text}>
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
          <AppText variant="caption">{message}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16 },
  row: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
});
