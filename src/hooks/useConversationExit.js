import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from './useServices';
import { useConversationStore } from './useStores';

/** Leaves the screen once the conversation has ended, and turns a back action into a question. */
export function useConversationExit() {
  const navigation = useNavigation();
  const { endConversation } = useServices().conversation;
  const hasEnded = useConversationStore((state) => state.conversation.endedAt !== null);
  const isSaved = useConversationStore((state) => state.conversation.saved);
  const [isEndPromptVisible, setIsEndPromptVisible] = useState(false);

  usePreventRemove(!hasEnded, () => setIsEndPromptVisible(true));

  useEffect(() => {
    if (!hasEnded) return;
    if (isSaved) navigation.replace('History');
    else navigation.popTo('Home');
  }, [hasEnded, isSaved, navigation]);

  // A render error unmounts the screen without End; the microphone must not stay open.
  useEffect(() => endConversation, [endConversation]);

  return {
    isEndPromptVisible: isEndPromptVisible && !hasEnded,
    dismissEndPrompt: () => setIsEndPromptVisible(false),
  };
}
