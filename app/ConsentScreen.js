import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Banner } from '../src/components/common/Banner';
import { Button } from '../src/components/common/Button';
import { Card } from '../src/components/common/Card';
import { Screen } from '../src/components/common/Screen';
import { SwitchRow } from '../src/components/common/SwitchRow';
import { ConsentFacts } from '../src/components/consent/ConsentFacts';
import { ConsentHero } from '../src/components/consent/ConsentHero';
import { useSettingsStore } from '../src/hooks/useStores';
import { contentColumnStyle, SCREEN_MARGIN } from '../src/theme/layout';
import { partnerPalette } from '../src/theme/palettes';

/** The first screen of a new install, and a modal when Home or Settings reopens it. */
export function ConsentScreen({ navigation }) {
  const { t } = useTranslation();
  const { consentAt, saveEnabled, updateSettings } = useSettingsStore((settings) => settings);
  // Read once, so that the buttons do not change during the exit animation.
  const [hadConsent] = useState(consentAt !== null);

  async function closeScreen(changes) {
    await updateSettings({ ...changes, hasSeenConsent: true });
    // A second tap during the write must not close another screen.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Home');
  }

  return (
    <Screen isFullBleed>
      <SafeAreaView edges={['top']} style={styles.statusBar} />
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.scrollContent}>
        <ConsentHero />
        <View style={styles.body}>
          <ConsentFacts />
          {hadConsent ? (
            <Banner icon="check-circle" tone="neutral" message={t('consent.agreed')} />
          ) : (
            <Card>
              <SwitchRow
                label={t('consent.save')}
                isOn={saveEnabled}
                onChange={(isOn) => updateSettings({ saveEnabled: isOn })}
              />
            </Card>
          )}
        </View>
      </ScrollView>
      <SafeAreaView edges={['bottom']} style={styles.actions}>
        {!hadConsent && (
          <Button
            label={t('consent.agree')}
            onPress={() => closeScreen({ consentAt: new Date().toISOString() })}
          />
        )}
        <Button
          label={hadConsent ? t('consent.done') : t('common.notNow')}
          variant={hadConsent ? 'primary' : 'plain'}
          onPress={() => closeScreen({})}
        />
      </SafeAreaView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: partnerPalette.background },
  scrollContent: { flexGrow: 1 },
  body: { ...contentColumnStyle, flexGrow: 1, gap: 16, padding: SCREEN_MARGIN, paddingBottom: 8 },
  actions: { ...contentColumnStyle, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
