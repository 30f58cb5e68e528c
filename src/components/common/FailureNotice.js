import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet } from 'react-native';

import { useColors } from '../../theme/PaletteContext';
import { Button } from './Button';
import { EmptyPlaceholder } from './EmptyPlaceholder';

/**
 * Replaces the whole app, so it uses neither the services nor the navigator.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.message
 * @param {string} props.actionLabel
 * @param {() => void} props.onAction
 */
export function FailureNotice({ title, message, actionLabel, onAction }) {
  const colors = useColors();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <StatusBar style="auto" />
      <EmptyPlaceholder icon="alert-triangle" tone="warning" title={title} message={message}>
        <Button label={actionLabel} icon="rotate-cw" onPress={onAction} style={styles.action} />
      </EmptyPlaceholder>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: 32 },
  action: { minWidth: 200 },
});
