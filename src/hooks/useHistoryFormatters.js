import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormatters } from '../utils/conversationDates';
import { getLanguagePair } from '../utils/speakers';
import { useServices } from './useServices';

/** Formats saved conversations in the owner's language. */
export function useHistoryFormatters() {
  const { t } = useTranslation('history');
  const { formatLocale } = useServices();

  return useMemo(() => {
    const dayNames = { today: t('today'), yesterday: t('yesterday') };
    const dateFormatters = createDateFormatters(formatLocale, dayNames);

    function formatLanguagePair({ langA, langB }) {
      return t('languagePair', {
        ownerLanguage: t(`app:languages.${langA}`),
        partnerLanguage: t(`app:languages.${langB}`),
      });
    }

    // A transcript may be sent to the partner, so it names languages in place of "You" and "They".
    function formatTranscriptTurn(turn, conversation) {
      const { sourceLang, targetLang } = getLanguagePair(conversation, turn.speaker);
      const formatLine = (code, text) =>
        t(turn.isCutOff ? 'transcript.cutOffLine' : 'transcript.line', {
          language: t(`app:languages.${code}`),
          text,
        });
      return [
        formatLine(sourceLang, turn.sourceText),
        formatLine(targetLang, turn.translatedText),
      ].join('\n');
    }

    /** @param {import('../storage/conversationRepository').SavedConversation} conversation */
    function formatTranscript(conversation) {
      return [
        t('transcript.title', { date: dateFormatters.formatDateTime(conversation.startedAt) }),
        ...conversation.turns.map((turn) => formatTranscriptTurn(turn, conversation)),
        t('detail.inaccurate'),
      ].join('\n\n');
    }

    return { ...dateFormatters, formatLanguagePair, formatTranscript };
  }, [formatLocale, t]);
}
