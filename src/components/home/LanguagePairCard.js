import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useSettingsStore } from '../../hooks/useStores';
import { radii } from '../../theme/layout';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { LanguagePicker } from './LanguagePicker';

const SWAP_BUTTON_SIZE = 52;

/**
 * Previews the split screen: the partner's language on green, above the owner's.
 * @param {{partnerPickerRef: import('react').RefObject<{open: () => void}>}} props
 */
export function LanguagePairCard({ partnerPickerRef }) {
  const { t } = useTranslation();
  const { system } = useServices().adapters;
  const langA = useSettingsStore((settings) => settings.langA);
  const langB = useSettingsStore((settings) => settings.langB);
  const selectLanguages = useSettingsStore((settings) => settings.selectLanguages);

  function swapLanguages() {
    system.playHaptic('selection');
    selectLanguages({ langA: langB, langB: langA });
  }

  return (
    <Card style={styles.card}>
      <LanguagePicker
        isPartner
        ref={partnerPickerRef}
        label={t('home.theySpeak')}
        value={langB}
        onChange={(code) => selectLanguages({ langB: code })}
      />
      <View style={styles.swap}>
        <IconButton
          icon="repeat"
          label={t('home.swap')}
          size={SWAP_BUTTON_SIZE}
          iconSize={22}
          color="onAccent"
          background="accent"
          onPress={swapLanguages}
        />
      </View>
      <LanguagePicker
        label={t('home.youSpeak')}
        value={langA}
        onChange={(code) => selectLanguages({ langA: code })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.panel },
  swap: {
    zIndex: 1,
    alignSelf: 'flex-end',
    marginRight: 22,
    marginVertical: -SWAP_BUTTON_SIZE / 2,
    transform: [{ rotate: '90deg' }],
  },
});
