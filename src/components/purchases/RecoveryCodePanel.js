import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTextActions } from '../../hooks/useTextActions';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { BrandPanel } from './BrandPanel';
import { SkeletonBar } from './SkeletonBar';

/** @param {{recoveryCode: string|null}} props Null while the code is loading. */
export function RecoveryCodePanel({ recoveryCode }) {
  const { t } = useTranslation();
  const { copyText, shareText } = useTextActions();
  const isLoading = recoveryCode === null;

  return (
    <BrandPanel style={styles.panel}>
      <AppText variant="caption" color="textMuted">
        {t('purchases:recovery.codeLabel')}
      </AppText>
      {isLoading ? (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          style={styles.skeleton}
        >
          <SkeletonBar width="90%" height={24} />
          <SkeletonBar width="58%" height={24} />
        </View>
      ) : (
        <View accessible testID="recovery-code" style={styles.groups}>
          {recoveryCode.split('-').map((group, index) => (
            <AppText key={index} variant="title" language="en" style={styles.group}>
              {group}
            </AppText>
          ))}
        </View>
      )}
      <View style={styles.actions}>
        <Button
          label={t('common.copy')}
          icon="copy"
          size="small"
          isDisabled={isLoading}
          style={styles.action}
          onPress={() => copyText(recoveryCode)}
        />
        <Button
          label={t('common.share')}
          icon="share"
          variant="secondary"
          size="small"
          isDisabled={isLoading}
          style={styles.action}
          onPress={() => shareText(t('purchases:recovery.shareMessage', { code: recoveryCode }))}
        />
      </View>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8 },
  skeleton: { gap: 14, paddingVertical: 4 },
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  group: { minWidth: '30%', letterSpacing: 3, fontVariant: ['tabular-nums'] },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12 },
  action: { flexGrow: 1 },
});
