import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '../src/components/common/EmptyPlaceholder';
import { IconButton } from '../src/components/common/IconButton';
import { Screen } from '../src/components/common/Screen';
import { ScreenHeader } from '../src/components/common/ScreenHeader';
import { DeleteConversationSheet } from '../src/components/history/DeleteConversationSheet';
import { QueryPlaceholder } from '../src/components/history/QueryPlaceholder';
import { SavedTurnList } from '../src/components/history/SavedTurnList';
import { useSavedConversation } from '../src/hooks/useHistory';
import { useHistoryFormatters } from '../src/hooks/useHistoryFormatters';
import { useServices } from '../src/hooks/useServices';
import { useTextActions } from '../src/hooks/useTextActions';

export function ConversationDetailScreen({ navigation, route }) {
  const { t } = useTranslation('history');
  const { history } = useServices();
  const { shareText } = useTextActions();
  const { formatShortDay, formatTranscript } = useHistoryFormatters();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const query = useSavedConversation(route.params.conversationId);
  const conversation = query.data;

  if (!conversation) {
    return (
      <Screen>
        <ScreenHeader title={t('detail.title')} />
        <QueryPlaceholder query={query}>
          <EmptyPlaceholder
            icon="trash-2"
            title={t('detail.missingTitle')}
            message={t('detail.missingBody')}
          />
        </QueryPlaceholder>
      </Screen>
    );
  }

  function deleteConversation() {
    setIsConfirmingDelete(false);
    history.deleteConversation(conversation.id);
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={formatShortDay(conversation.startedAt, query.dataUpdatedAt)}>
        <IconButton
          icon="share"
          label={t('app:common.share')}
          onPress={() => shareText(formatTranscript(conversation))}
        />
        <IconButton
          icon="trash-2"
          color="danger"
          label={t('delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </ScreenHeader>
      <SavedTurnList conversation={conversation} />
      {isConfirmingDelete && (
        <DeleteConversationSheet
          onConfirm={deleteConversation}
          onDismiss={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
