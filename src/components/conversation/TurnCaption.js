import { StyleSheet, View } from 'react-native';

import { usePaneTranslation } from '../../i18n/TextLanguageContext';
import { formatCharge } from '../../utils/durations';
import { AppText } from '../common/AppText';
import { CutOffMark } from '../common/CutOffMark';

/**
 * A turn's charge and the caveats that apply to it.
 * @param {object} props
 * @param {import('../../services/conversation/conversationStore').DoneTurn} props.turn
 * @param {boolean} props.hasAccuracyHint
 */
export function TurnCaption({ turn, hasAccuracyHint, style }) {
  const t = usePaneTranslation();
  return (
    <View style={[styles.caption, style]}>
      {/* Set as English, so that the digits keep their order and font in every language. */}
      <AppText variant="caption" color="textMuted" language="en">
        {formatCharge(turn.chargedSec)}
      </AppText>
      {turn.isCutOff && <CutOffMark label={t('bubble.cutOff')} />}
      {hasAccuracyHint && (
        <AppText variant="caption" color="textMuted">
          {t('bubble.inaccurate')}
        </AppText>
      )}
      {turn.audioState === 'unavailable' && (
        <AppText variant="caption" color="textMuted">
          {t('bubble.audioUnavailable')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
});
