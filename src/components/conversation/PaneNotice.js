import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBalanceLevel, useConversationStore, useIsOnline } from '../../hooks/useStores';
import { usePaneTranslation } from '../../i18n/TextLanguageContext';
import { CONTROL_MAX_FONT_SCALE } from '../../theme/layout';
import { OWNER } from '../../utils/speakers';
import { Banner } from '../common/Banner';
import { useIsCompactPane } from './PaneContext';

const APPEARANCE_BY_KIND = {
  offline: { icon: 'wifi-off', tone: 'warning' },
  nothingHeard: { icon: 'mic-off', tone: 'neutral' },
  microphoneFailed: { icon: 'mic-off', tone: 'danger' },
  tapToFinish: { icon: 'square', tone: 'neutral' },
  lengthCap: { icon: 'clock', tone: 'warning' },
  balanceCap: { icon: 'clock', tone: 'warning' },
  lowBalance: { icon: 'clock', tone: 'warning' },
};
// The others appear during a recording, which would capture the screen reader's voice.
const ANNOUNCED_KINDS = ['offline', 'nothingHeard', 'microphoneFailed', 'lowBalance'];

/**
 * The one most urgent message for a reader, above their talk button.
 * @param {{reader: import('../../utils/speakers').Speaker}} props
 */
export function PaneNotice({ reader }) {
  const t = usePaneTranslation();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactPane();
  const isBalanceLow = useBalanceLevel() !== 'sufficient';
  const turnNoticeKind = useConversationStore(({ notice }) =>
    notice?.speaker === reader ? notice.kind : null,
  );

  let kind = null;
  if (!isOnline) kind = 'offline';
  else if (turnNoticeKind) kind = turnNoticeKind;
  else if (isBalanceLow && reader === OWNER && !isCompact) kind = 'lowBalance';
  const message = kind && t(`notice.${kind}`);
  useAnnouncement(ANNOUNCED_KINDS.includes(kind) ? message : null);
  if (!kind) return null;

  return (
    <Banner
      {...APPEARANCE_BY_KIND[kind]}
      message={message}
      textProps={{ maxFontSizeMultiplier: CONTROL_MAX_FONT_SCALE }}
      style={isCompact && { paddingVertical: 6 }}
    />
  );
}
