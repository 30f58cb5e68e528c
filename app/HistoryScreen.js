import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Screen } from '../src/components/common/Screen';
import { ScreenHeader } from '../src/components/common/ScreenHeader';
import { SearchField } from '../src/components/common/SearchField';
import { HistoryList } from '../src/components/history/HistoryList';
import { useHistoryPages, useSavedConversationCount } from '../src/hooks/useHistory';
import { SCREEN_MARGIN } from '../src/theme/layout';

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation('history');
  const [searchText, setSearchText] = useState('');
  const isSearchable = useSavedConversationCount() > 0;
  const query = useHistoryPages(isSearchable ? searchText : '');
  const loadedSearchText = query.data?.pages[0].searchText ?? '';

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {isSearchable && (
        <SearchField
          label={t('list.search')}
          value={searchText}
          onChange={setSearchText}
          style={styles.searchField}
        />
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.list}>
        {/* The key returns each new result to the top, with no row swiped. */}
        <HistoryList
          key={loadedSearchText}
          query={query}
          searchText={loadedSearchText}
          onOpen={(conversationId) => navigation.navigate('ConversationDetail', { conversationId })}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: SCREEN_MARGIN, marginBottom: 8 },
  list: { flex: 1 },
});
