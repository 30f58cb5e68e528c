import { createContext, useContext } from 'react';

import { TextLanguageContext } from '../../i18n/TextLanguageContext';
import { useConversationStore } from '../../hooks/useStores';
import { PaletteContext, useColors } from '../../theme/PaletteContext';
import { partnerPalette } from '../../theme/palettes';
import { getLanguagePair, PARTNER } from '../../utils/speakers';

/** True in a pane that is too short for a two-line translation at full size. */
export const CompactPaneContext = createContext(false);

export function useIsCompactPane() {
  return useContext(CompactPaneContext);
}

/**
 * Gives its children the language and the colors of one reader.
 * @param {{reader: import('../../utils/speakers').Speaker}} props
 */
export function ReaderProvider({ reader, children }) {
  const ownerPalette = useColors();
  const language = useConversationStore(
    (state) => getLanguagePair(state.conversation, reader).sourceLang,
  );
  return (
    <TextLanguageContext value={language}>
      <PaletteContext value={reader === PARTNER ? partnerPalette : ownerPalette}>
        {children}
      </PaletteContext>
    </TextLanguageContext>
  );
}
