import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettingsStore } from '../../hooks/useStores';
import { AppText } from '../common/AppText';

/** Says how long conversations are kept, and whether new ones are saved. */
export function RetentionNote() {
  const { t } = useTranslation('history');
  const saveEnabled = useSettingsStore((settings) => settings.saveEnabled);
  const cleanupDays = useSettingsStore((settings) => settings.cleanupDays);

  return (
    <View style={styles.note}>
      <AppText variant="caption" color="textMuted" isCentered>
        {cleanupDays === 0
          ? t('list.retentionUnlimited')
          : t('list.retention', { count: cleanupDays })}
      </AppText>
      {!saveEnabled && (
        <AppText variant="caption" color="textMuted" isCentered>
          {t('list.savingOff')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 16, paddingTop: 8 },
});
