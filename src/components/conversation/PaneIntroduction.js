import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePaneTranslation } from '../../i18n/TextLanguageContext';
import { CONTROL_MAX_FONT_SCALE } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { useIsCompactPane } from './PaneContext';

/**
 * What a reader sees before their first turn: the partner's invitation or the owner's guide.
 * @param {object} props
 * @param {'invitation'|'guide'} props.kind
 * @param {boolean} props.isCondensed Uses the smaller title, to leave room for a bubble.
 */
export const PaneIntroduction = memo(function PaneIntroduction({ kind, isCondensed }) {
  const t = usePaneTranslation();
  const isCompact = useIsCompactPane();
  const hasLargeTitle = !isCondensed && !isCompact;
  // A script without spaces marks where the large title wraps; the small title fits one line.
  const title = t(`${kind}.title`);
  // A stranger does not know to scroll, so the invitation must fit at any text size.
  const maxFontSizeMultiplier = kind === 'invitation' ? CONTROL_MAX_FONT_SCALE : undefined;
  const textProps = { isCentered: true, maxFontSizeMultiplier };

  return (
    <View testID={kind} style={[styles.container, hasLargeTitle && styles.spacious]}>
      <AppText
        role="heading"
        variant={hasLargeTitle ? 'display' : 'title'}
        color={kind === 'invitation' && isCondensed ? 'accent' : 'text'}
        {...textProps}
      >
        {hasLargeTitle ? title : title.replace('\n', '')}
      </AppText>
      <AppText variant={isCompact ? 'caption' : 'body'} color="textMuted" {...textProps}>
        {t(`${kind}.body`)}
      </AppText>
      <AppText variant="caption" color="textMuted" {...textProps}>
        {t(`${kind}.note`)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 4, paddingHorizontal: 4 },
  spacious: { gap: 10 },
});
