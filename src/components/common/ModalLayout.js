import { createContext } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

/** True inside an iOS sheet, above which the status bar sits on a dimmed backdrop. */
export const HasDimmedStatusBarContext = createContext(false);

/**
 * Wraps each modal screen: a native modal has its own safe area.
 * @param {{children: import('react').ReactNode}} props
 */
export function ModalLayout({ children }) {
  return (
    <SafeAreaProvider>
      <HasDimmedStatusBarContext value={Platform.OS === 'ios'}>
        {children}
      </HasDimmedStatusBarContext>
    </SafeAreaProvider>
  );
}
