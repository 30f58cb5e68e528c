import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../src/components/common/Button';
import { Screen } from '../src/components/common/Screen';
import { ScreenHeader } from '../src/components/common/ScreenHeader';
import { PartnerWaitStrip } from '../src/components/conversation/PartnerWaitStrip';
import { RecoveryCodePanel } from '../src/components/purchases/RecoveryCodePanel';
import { RecoveryTips } from '../src/components/purchases/RecoveryTips';
import { scrollContentStyle } from '../src/components/purchases/scrollContentStyle';
import { UnreachablePlaceholder } from '../src/components/purchases/UnreachablePlaceholder';
import { useRecoveryCode } from '../src/hooks/useRecoveryCode';

export function RecoveryCodeScreen({ navigation }) {
  const { t } = useTranslation('purchases');
  const { recoveryCode, isLoading, refreshCode } = useRecoveryCode();
  const hasFailed = recoveryCode === null && !isLoading;

  return (
    <Screen>
      <PartnerWaitStrip />
      <ScreenHeader title={t('recovery.title')} />
      <ScrollView contentContainerStyle={scrollContentStyle}>
        {hasFailed ? (
          <UnreachablePlaceholder
            title={t('recovery.errorTitle')}
            message={t('recovery.errorBody')}
            onRetry={refreshCode}
          />
        ) : (
          <>
            <RecoveryCodePanel recoveryCode={recoveryCode} />
            <RecoveryTips />
          </>
        )}
        <Button
          label={t('recovery.restore')}
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('Restore')}
        />
      </ScrollView>
    </Screen>
  );
}
