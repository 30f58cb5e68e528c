import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii } from '../../theme/layout';
import { PaletteContext } from '../../theme/PaletteContext';
import { partnerPalette } from '../../theme/palettes';
import { AppText } from '../common/AppText';

// A shorter screen needs the room for the terms and the saving switch.
const MIN_SCREEN_HEIGHT_FOR_GREETINGS = 760;

function Greeting({ language, style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.bubble, style]}>
      <AppText variant="title" color="onAccent" language={language} maxFontSizeMultiplier={1}>
        {t('consent.greeting', { lng: language })}
      </AppText>
    </View>
  );
}

/** Shows the product at a glance: one greeting, facing two people in two languages. */
export function ConsentHero() {
  const { t, i18n } = useTranslation();
  const hasGreetings = useWindowDimensions().height >= MIN_SCREEN_HEIGHT_FOR_GREETINGS;
  return (
    <PaletteContext value={partnerPalette}>
      <View style={styles.hero}>
        {hasGreetings && (
          <View aria-hidden style={styles.greetings}>
            <Greeting
              language={i18n.language === 'ja' ? 'en' : 'ja'}
              style={styles.partnerBubble}
            />
            <Greeting language={i18n.language} style={styles.ownerBubble} />
          </View>
        )}
        <AppText role="heading" variant="display">
          {t('consent.title')}
        </AppText>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: 24,
    padding: 24,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
    backgroundColor: partnerPalette.background,
  },
  greetings: { gap: 10 },
  bubble: {
    paddingHorizontal: 18,
    paddingVertical: 9,
    borderRadius: radii.card,
    borderBottomLeftRadius: radii.tail,
  },
  partnerBubble: {
    alignSelf: 'flex-end',
    backgroundColor: partnerPalette.accent,
    transform: [{ rotate: '180deg' }],
  },
  ownerBubble: { alignSelf: 'flex-start', backgroundColor: partnerPalette.text },
});
