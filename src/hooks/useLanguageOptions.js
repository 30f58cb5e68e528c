import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../utils/languages';
import { normalizeSearchText } from '../utils/searchText';
import { useSettingsStore } from './useStores';

/**
 * @typedef {object} LanguageOption
 * @property {string} code
 * @property {string} name In the owner's interface language.
 * @property {string} nativeName
 * @property {boolean} isSelected
 * @property {string|null} tag "Recent" or "Text only".
 * @property {string} accessibilityLabel
 */

/**
 * The picker's rows: the selection, then the recent languages, then the rest by name.
 * @returns {LanguageOption[]}
 */
export function useLanguageOptions(selectedCode, searchText) {
  const { t, i18n } = useTranslation();
  const recentLanguages = useSettingsStore((settings) => settings.recentLanguages);

  return useMemo(() => {
    const query = normalizeSearchText(searchText).trim();
    const collator = new Intl.Collator(i18n.language);
    const leadingCodes = [selectedCode, ...recentLanguages];
    const getRank = ({ code }) =>
      leadingCodes.includes(code) ? leadingCodes.indexOf(code) : leadingCodes.length;

    function matchesQuery({ code, name, nativeName }) {
      return normalizeSearchText(`${t(`languages.${code}`)} ${nativeName} ${name}`).includes(query);
    }

    function createOption({ code, nativeName, ttsAvailable }) {
      const name = t(`languages.${code}`);
      const isSelected = code === selectedCode;
      let tag = null;
      if (!ttsAvailable) tag = t('common.textOnly');
      else if (!isSelected && recentLanguages.includes(code)) tag = t('picker.recent');
      const labelParts = [name, tag, isSelected && t('picker.selected')];
      const accessibilityLabel = labelParts.filter(Boolean).join(', ');
      return { code, name, nativeName, isSelected, tag, accessibilityLabel };
    }

    return LANGUAGES.filter(matchesQuery)
      .map(createOption)
      .sort((a, b) => getRank(a) - getRank(b) || collator.compare(a.name, b.name));
  }, [t, i18n, recentLanguages, searchText, selectedCode]);
}
