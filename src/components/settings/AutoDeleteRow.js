import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useSettingsStore } from '../../hooks/useStores';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';

const CLEANUP_DAY_OPTIONS = [0, 1, 7, 30];

/** Sets `cleanupDays`, and asks first if the new period would delete saved conversations. */
export function AutoDeleteRow() {
  const { t } = useTranslation('history');
  const { history } = useServices();
  const cleanupDays = useSettingsStore((settings) => settings.cleanupDays);
  const updateSettings = useSettingsStore((settings) => settings.updateSettings);
  const [pendingChange, setPendingChange] = useState(null);
  const options = CLEANUP_DAY_OPTIONS.map((days) => ({
    value: days,
    label: days === 0 ? t('settings.never') : t('settings.days', { count: days }),
  }));

  async function selectPeriod(days) {
    if (days === cleanupDays) return;
    const expiredCount = await history.countExpiredConversations(days);
    if (expiredCount === 0) updateSettings({ cleanupDays: days });
    if (expiredCount > 0) setPendingChange({ days, expiredCount });
  }

  async function confirmChange() {
    setPendingChange(null);
    await updateSettings({ cleanupDays: pendingChange.days });
    await history.runCleanup();
  }

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Icon name="calendar" />
        <AppText style={styles.label}>{t('settings.autoDelete')}</AppText>
      </View>
      <SegmentedControl
        label={t('settings.autoDelete')}
        options={options}
        value={cleanupDays}
        onChange={selectPeriod}
      />
      {pendingChange && (
        <Sheet
          isDestructive
          icon="calendar"
          title={t('autoDeletePrompt.title', { count: pendingChange.days })}
          message={t('autoDeletePrompt.body', { count: pendingChange.expiredCount })}
          confirmLabel={t('autoDeletePrompt.confirm', { count: pendingChange.expiredCount })}
          dismissLabel={t('app:common.cancel')}
          onConfirm={confirmChange}
          onDismiss={() => setPendingChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 12 },
  label: { flex: 1 },
});
