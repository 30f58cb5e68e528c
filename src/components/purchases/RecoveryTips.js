import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FactList } from '../common/FactList';

export function RecoveryTips() {
  const { t } = useTranslation('purchases');
  const tips = [
    { icon: 'edit-3', title: t('recovery.keepTitle'), body: t('recovery.keepBody') },
    { icon: 'smartphone', title: t('recovery.useTitle'), body: t('recovery.useBody') },
    { icon: 'lock', title: t('recovery.privateTitle'), body: t('recovery.privateBody') },
  ];
  return <FactList facts={tips} style={styles.list} />;
}

const styles = StyleSheet.create({
  list: { gap: 20, paddingTop: 12 },
});
