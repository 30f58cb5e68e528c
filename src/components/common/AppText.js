import { StyleSheet, Text } from 'react-native';

import { useTextLanguage } from '../../i18n/TextLanguageContext';
import { useColors } from '../../theme/PaletteContext';
import { getFontStyle, textVariants } from '../../theme/typography';
import { isRightToLeft } from '../../utils/languages';

const RIGHT_TO_LEFT_MARK = '\u200F';

// Android takes each paragraph's direction from its first strong character, which may be Latin.
function markParagraphsRightToLeft(children) {
  return typeof children === 'string' ? children.replace(/^/gm, RIGHT_TO_LEFT_MARK) : children;
}

/**
 * Text in the font and direction of its language. Other props go to React Native's Text.
 * @param {object} props
 * @param {import('../../theme/typography').TextVariant} [props.variant]
 * @param {import('../../theme/palettes').ColorName} [props.color]
 * @param {string} [props.language] Defaults to the reader's language.
 * @param {boolean} [props.isCentered]
 */
export function AppText({
  variant = 'body',
  color = 'text',
  language,
  isCentered = false,
  maxFontSizeMultiplier = textVariants[variant].maxScale,
  style,
  children,
  ...textProps
}) {
  const colors = useColors();
  const readerLanguage = useTextLanguage();
  const languageCode = language ?? readerLanguage;
  const isRtl = isRightToLeft(languageCode);

  return (
    <Text
      accessibilityLanguage={languageCode}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        getFontStyle(variant, languageCode),
        { color: colors[color] },
        isRtl && styles.rightToLeft,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    >
      {isRtl ? markParagraphsRightToLeft(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
});
