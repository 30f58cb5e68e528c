import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { useHistoryFormatters } from '../../hooks/useHistoryFormatters';
import { useServices } from '../../hooks/useServices';
import { radii, SCREEN_MARGIN } from '../../theme/layout';
import { groupByDay } from '../../utils/conversationDates';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { DeleteConversationSheet } from './DeleteConversationSheet';
import { EmptyHistory } from './EmptyHistory';
import { HistoryRowContent } from './HistoryRowContent';
import { QueryPlaceholder } from './QueryPlaceholder';
import { RetentionNote } from './RetentionNote';
import { SwipeToDeleteRow } from './SwipeToDeleteRow';

// Each section's header and footer count as cells, so the default of 10 does not fill a screen.
const INITIAL_CELL_COUNT = 24;

/**
 * Saved conversations, grouped by day and loaded by page.
 * @param {object} props
 * @param {import('@tanstack/react-query').UseInfiniteQueryResult} props.query
 * @param {string} props.searchText The search that the query's pages answer.
 * @param {(conversationId: string) => void} props.onOpen
 */
export function HistoryList({ query, searchText, onOpen }) {
  const { history } = useServices();
  const formatters = useHistoryFormatters();
  const [swipedId, setSwipedId] = useState(null);
  const [pendingDeletionId, setPendingDeletionId] = useState(null);

  const pages = query.data?.pages ?? [];
  const sections = groupByDay(pages.flatMap((page) => page.conversations));

  function renderDayHeading({ section }) {
    return (
      <AppText role="heading" variant="caption" color="textMuted" style={styles.dayHeading}>
        {formatters.formatLongDay(section.data[0].startedAt, query.dataUpdatedAt)}
      </AppText>
    );
  }

  function renderRow({ item: conversation, index, section }) {
    const { id } = conversation;
    return (
      <SwipeToDeleteRow
        isSwiped={id === swipedId}
        onSwipeOpen={() => setSwipedId(id)}
        onSwipeClose={() => setSwipedId((currentId) => (currentId === id ? null : currentId))}
        onPress={() => openConversation(id)}
        onDelete={() => deleteConversation(id)}
        onRequestDelete={() => setPendingDeletionId(id)}
        style={[
          index === 0 && styles.firstRow,
          index === section.data.length - 1 && styles.lastRow,
        ]}
      >
        <HistoryRowContent
          conversation={conversation}
          searchText={searchText}
          formatters={formatters}
        />
      </SwipeToDeleteRow>
    );
  }

  function openConversation(id) {
    setSwipedId(null);
    onOpen(id);
  }

  function deleteConversation(id) {
    setSwipedId(null);
    setPendingDeletionId(null);
    history.deleteConversation(id);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <>
      <SectionList
        sections={sections}
        renderItem={renderRow}
        renderSectionHeader={renderDayHeading}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={
          <QueryPlaceholder query={query}>
            {sections.length === 0 && <EmptyHistory isSearching={searchText !== ''} />}
            {sections.length > 0 && !query.hasNextPage && searchText === '' && <RetentionNote />}
          </QueryPlaceholder>
        }
        ListFooterComponentStyle={styles.footer}
        initialNumToRender={INITIAL_CELL_COUNT}
        stickySectionHeadersEnabled={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => setSwipedId(null)}
        onEndReached={loadNextPage}
        contentContainerStyle={styles.content}
      />
      {pendingDeletionId && (
        <DeleteConversationSheet
          onConfirm={() => deleteConversation(pendingDeletionId)}
          onDismiss={() => setPendingDeletionId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  dayHeading: { paddingHorizontal: 16, paddingTop: 10, paddingBottom: 8 },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    marginBottom: 8,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  footer: { flexGrow: 1, marginHorizontal: -SCREEN_MARGIN, paddingBottom: 72 },
});
