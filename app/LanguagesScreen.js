import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../src/components/common/AppText';
import { Screen } from '../src/components/common/Screen';
import { ScreenHeader } from '../src/components/common/ScreenHeader';
import { LanguageRateRow } from '../src/components/settings/LanguageRateRow';
import { SettingsSection } from '../src/components/settings/SettingsSection';
import turnLimits from '../src/generated/turnLimits.json';
import { useServices } from '../src/hooks/useServices';
import { SCREEN_MARGIN } from '../src/theme/layout';
import { LANGUAGES } from '../src/utils/languages';

export function LanguagesScreen() {
  const { t } = useTranslation('history');
  const { formatLocale } = useServices();
  const collator = new Intl.Collator(formatLocale);
  const factorFormat = new Intl.NumberFormat(formatLocale, { minimumFractionDigits: 1 });
  const formatRate = (percent) =>
    t('languageList.rate', { factor: factorFormat.format(percent / 100) });
  const languages = LANGUAGES.map((language) => ({
    ...language,
    name: t(`app:languages.${language.code}`),
  })).sort((first, second) => collator.compare(first.name, second.name));

  return (
    <Screen>
      <ScreenHeader isModal title={t('languageList.title')} />
      {/* No row takes focus, so a keyboard can scroll only if the list itself does. */}
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <AppText variant="caption" color="textMuted" style={styles.introduction}>
          {t('languageList.introduction', {
            total: languages.length,
            surcharge: formatRate(turnLimits.synthesisSurchargePercent),
          })}
        </AppText>
        <SettingsSection>
          {languages.map((language) => (
            <LanguageRateRow
              key={language.code}
              language={language}
              rateLabel={formatRate(language.rateFactorPercent)}
            />
          ))}
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
  introduction: { paddingHorizontal: 16 },
});
