import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../../theme/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * @param {object} props
 * @param {string} props.title
 * @param {boolean} [props.isModal] Shows Close in place of Back.
 * @param {import('react').ReactNode} [props.children] Actions after the title.
 */
export function ScreenHeader({ title, isModal = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'x' : 'chevron-left'}
        label={isModal ? t('common.close') : t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 16,
  },
  title: { flex: 1, marginLeft: 6 },
});
