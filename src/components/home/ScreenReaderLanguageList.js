import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLanguageOptions } from '../../hooks/useLanguageOptions';
import { pressedStyle } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { LanguageOption } from './LanguageOption';

/**
 * Replaces the dropdown for screen readers: VoiceOver reads its whole list as one element.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value A language code.
 * @param {(code: string) => void} props.onChange
 * @param {() => void} props.onClose
 */
export function ScreenReaderLanguageList({ label, value, onChange, onClose }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const options = useLanguageOptions(value, '');

  function selectLanguage(code) {
    onChange(code);
    onClose();
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.container, { backgroundColor: colors.surface, paddingTop: insets.top }]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="title" style={styles.title}>
            {label}
          </AppText>
          <IconButton
            icon="x"
            label={t('common.close')}
            background="surfaceVariant"
            onPress={onClose}
          />
        </View>
        <ScrollView
          role="radiogroup"
          aria-label={label}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        >
          {options.map((option) => (
            <Pressable
              key={option.code}
              role="radio"
              aria-checked={option.isSelected}
              onPress={() => selectLanguage(option.code)}
              style={({ pressed }) => pressed && pressedStyle}
            >
              <LanguageOption option={option} />
            </Pressable>
          ))}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 16 },
  title: { flex: 1 },
});
