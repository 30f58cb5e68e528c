import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../src/components/common/AppText';
import { Button } from '../src/components/common/Button';
import { Screen } from '../src/components/common/Screen';
import { ScreenHeader } from '../src/components/common/ScreenHeader';
import { PartnerWaitStrip } from '../src/components/conversation/PartnerWaitStrip';
import { RecoveryCodeField } from '../src/components/purchases/RecoveryCodeField';
import { RestoreHelp } from '../src/components/purchases/RestoreHelp';
import { scrollContentStyle } from '../src/components/purchases/scrollContentStyle';
import { useRestoreForm } from '../src/hooks/useRestoreForm';

export function RestoreScreen({ navigation }) {
  const { t } = useTranslation('purchases');
  const form = useRestoreForm({ onRestored: () => navigation.goBack() });

  return (
    <Screen>
      <PartnerWaitStrip />
      <ScreenHeader title={t('restore.title')} />
      {/* KeyboardAvoidingView misses a modal's offset on iOS, where the scroll view insets itself. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={styles.fill}
      >
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={scrollContentStyle}
        >
          <RecoveryCodeField
            value={form.input}
            errorMessage={form.errorMessage}
            onChange={form.changeInput}
            onSubmit={form.submitForm}
          />
          <Button
            label={t('restore.submit')}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
          <AppText variant="secondary" color="textMuted" isCentered>
            {t('restore.effect')}
          </AppText>
          <RestoreHelp />
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
