import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '../../theme/PaletteContext';
import { Button } from '../common/Button';
import { EmptyPlaceholder } from '../common/EmptyPlaceholder';

/**
 * Shows the loading or failed state of a history query that has no rows to show.
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {import('react').ReactNode} props.children Shown once the query has succeeded.
 */
export function QueryPlaceholder({ query, children }) {
  const { t } = useTranslation('history');
  const colors = useColors();

  if (query.isPending) {
    return (
      <ActivityIndicator
        aria-label={t('app:common.loading')}
        color={colors.textMuted}
        style={styles.spinner}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyPlaceholder
        icon="alert-triangle"
        tone="warning"
        title={t('loadFailure.title')}
        message={t('loadFailure.body')}
      >
        <Button
          label={t('app:common.tryAgain')}
          variant="secondary"
          size="small"
          onPress={() => query.refetch()}
        />
      </EmptyPlaceholder>
    );
  }
  return children;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: 20 },
});
