import { useEffect } from 'react';

import { Screen } from '../src/components/common/Screen';
import { EndPrompt } from '../src/components/conversation/EndPrompt';
import { ReaderProvider } from '../src/components/conversation/PaneContext';
import { SplitView } from '../src/components/conversation/SplitView';
import { useConversationExit } from '../src/hooks/useConversationExit';
import { useKeepAwakeWhileInUse } from '../src/hooks/useKeepAwakeWhileInUse';
import { useServices } from '../src/hooks/useServices';
import { OWNER } from '../src/utils/speakers';

export function ConversationScreen({ navigation }) {
  const { stopAudio } = useServices().conversation;
  const { isEndPromptVisible, dismissEndPrompt } = useConversationExit();
  useKeepAwakeWhileInUse();
  // Nothing records or plays behind Buy time.
  useEffect(() => navigation.addListener('blur', stopAudio), [navigation, stopAudio]);

  return (
    <Screen isFullBleed>
      <SplitView />
      {isEndPromptVisible && (
        <ReaderProvider reader={OWNER}>
          <EndPrompt onDismiss={dismissEndPrompt} />
        </ReaderProvider>
      )}
    </Screen>
  );
}
