import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

/**
 * Fills the place of missing content and says what to do next.
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.title
 * @param {string} props.message
 * @param {'accent'|'danger'|'warning'} [props.tone]
 * @param {import('react').ReactNode} [props.children] Actions.
 */
export function EmptyPlaceholder({ icon, title, message, tone, children }) {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} size={72} tone={tone} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 32 },
  title: { marginTop: 12 },
  message: { marginBottom: 12 },
});
