import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { Card } from '../common/Card';
import { SkeletonBar } from './SkeletonBar';

const TITLE_WIDTHS = [104, 112, 124];

/** Three cards in the shape of the packs or purchases that are loading. */
export function SkeletonRows() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <Card key={titleWidth} style={styles.row}>
          <View style={styles.text}>
            <SkeletonBar width={titleWidth} height={22} />
            <SkeletonBar width="80%" height={12} />
          </View>
          <SkeletonBar width={88} height={MIN_TOUCH_SIZE} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 20, paddingHorizontal: 16 },
  text: { flex: 1, gap: 10 },
});
