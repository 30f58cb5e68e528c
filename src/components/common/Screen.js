import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { contentColumnStyle } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { HasDimmedStatusBarContext } from './ModalLayout';
import { ToastHost } from './ToastHost';

/**
 * The frame of every screen: background, safe area, status bar and toasts.
 * @param {object} props
 * @param {boolean} [props.isFullBleed] The content draws deep green under the status bar and
 *   applies the safe area itself.
 * @param {import('react').ReactNode} props.children
 */
export function Screen({ isFullBleed = false, children }) {
  const colors = useColors();
  const isFocused = useIsFocused();
  const hasDarkTopEdge = useContext(HasDimmedStatusBarContext) || isFullBleed;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {isFocused && <StatusBar style={hasDarkTopEdge ? 'light' : 'auto'} />}
      {isFullBleed ? (
        children
      ) : (
        <SafeAreaView style={[styles.fill, contentColumnStyle]}>{children}</SafeAreaView>
      )}
      {/* A native modal covers the root view, so each screen hosts the toast while focused. */}
      {isFocused && <ToastHost />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
