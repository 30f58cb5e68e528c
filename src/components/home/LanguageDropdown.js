import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLanguageOptions } from '../../hooks/useLanguageOptions';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radii, SCREEN_MARGIN } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { LANGUAGES } from '../../utils/languages';
import { EmptyPlaceholder } from '../common/EmptyPlaceholder';
import { IconButton } from '../common/IconButton';
import { SearchField } from '../common/SearchField';
import { LanguageOption } from './LanguageOption';

// With the dropdown's own 20 pt, this aligns the list with the top of the language card.
const LIST_MARGIN = 52;

/**
 * The searchable language list. The library's own field has no role or pressed state, so it is hidden.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value A language code.
 * @param {(code: string) => void} props.onChange
 * @param {import('react').RefObject<{open: () => void, close: () => void}>} props.dropdownRef
 */
export function LanguageDropdown({ label, value, onChange, dropdownRef }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const options = useLanguageOptions(value, searchText);

  const listFrame = {
    width: Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN,
    marginTop: insets.top + LIST_MARGIN,
    marginBottom: insets.bottom + MIN_TOUCH_SIZE,
    backgroundColor: colors.surface,
  };
  const searchBar = (
    <View style={styles.searchBar}>
      <SearchField
        label={t('picker.search', { total: LANGUAGES.length })}
        value={searchText}
        onChange={setSearchText}
        style={styles.searchField}
      />
      <IconButton icon="x" label={t('common.close')} onPress={() => dropdownRef.current.close()} />
    </View>
  );
  const noMatch = (
    <EmptyPlaceholder
      icon="globe"
      title={t('picker.noMatchTitle')}
      message={t('picker.noMatchBody')}
    />
  );

  return (
    <View aria-hidden style={styles.hiddenField}>
      <Dropdown
        ref={dropdownRef}
        mode="modal"
        dropdownPosition="bottom"
        search
        autoScroll={false}
        data={options}
        valueField="code"
        labelField="code"
        itemAccessibilityLabelField="accessibilityLabel"
        accessibilityLabel={label}
        backgroundColor={colors.scrim}
        activeColor={colors.surfaceVariant}
        containerStyle={[styles.list, listFrame]}
        value={value}
        flatListProps={{
          accessibilityLabel: label,
          ListEmptyComponent: noMatch,
          initialNumToRender: LANGUAGES.length,
          keyboardDismissMode: 'on-drag',
        }}
        renderInputSearch={() => searchBar}
        renderItem={(option) => <LanguageOption option={option} />}
        onChange={(option) => onChange(option.code)}
        onFocus={() => setSearchText('')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hiddenField: { position: 'absolute', top: 0, width: '100%', height: 0, overflow: 'hidden' },
  list: { flex: 1, borderWidth: 0, borderRadius: radii.panel, overflow: 'hidden' },
  searchBar: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 16, paddingRight: 8 },
  searchField: { flex: 1 },
});
