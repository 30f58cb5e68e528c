import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '../src/components/common/CrashBoundary';
import { FailureNotice } from '../src/components/common/FailureNotice';
import { ServicesContext } from '../src/hooks/useServices';
import { useStartup } from '../src/hooks/useStartup';
import { createI18n } from '../src/i18n/createI18n';
import { TextLanguageContext } from '../src/i18n/TextLanguageContext';
import { PaletteContext } from '../src/theme/PaletteContext';
import { darkPalette, lightPalette } from '../src/theme/palettes';
import { RootNavigator } from './RootNavigator';

/**
 * @param {object} props
 * @param {import('../src/device/types').Adapters} props.adapters Handed in by the entry point.
 */
export function App({ adapters }) {
  const [i18n] = useState(() => createI18n(adapters.system.getLocales()));
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  const { services, hasFailed, retryStartup } = useStartup(adapters);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <TextLanguageContext value={i18n.language}>
            <PaletteContext value={palette}>
              {hasFailed && (
                <FailureNotice
                  title={i18n.t('startup.title')}
                  message={i18n.t('startup.body')}
                  actionLabel={i18n.t('common.tryAgain')}
                  onAction={retryStartup}
                />
              )}
              {services && (
                <ServicesContext value={services}>
                  <QueryClientProvider client={services.queryClient}>
                    <CrashBoundary>
                      <RootNavigator />
                    </CrashBoundary>
                  </QueryClientProvider>
                </ServicesContext>
              )}
            </PaletteContext>
          </TextLanguageContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
