import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { panelColors } from './panelColors';

/**
 * A drawer behind a thin handle in the screen's right margin.
 *
 * @param {{children: import('react').ReactNode}} props
 */
export function DevPanel({ children }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.overlay}>
      <Pressable
        role="button"
        aria-label="Developer panel"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <View style={styles.handleBar} />
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.drawer} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  handle: { width: 12, height: 96, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 4, height: 48, borderRadius: 2, backgroundColor: panelColors.handle },
  drawer: {
    width: 280,
    maxHeight: '80%',
    borderTopLeftRadius: 16,
    borderBottomLeftRadius: 16,
    backgroundColor: panelColors.background,
  },
  content: { gap: 16, padding: 16 },
});
