import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePurchaseStore } from '../../hooks/usePurchases';
import { selectFailureStatus, selectWaitingStatus } from '../../services/purchases/purchaseStatus';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SupportIdRow } from '../settings/SupportIdRow';
import { NoticeCard } from './NoticeCard';

const APPEARANCE_BY_STATUS = {
  offline: { icon: 'wifi-off', tone: 'warning' },
  serverUnreachable: { icon: 'cloud-off', tone: 'warning' },
  storeUnavailable: { icon: 'shopping-bag', tone: 'warning' },
  pending: { icon: 'clock', tone: 'warning' },
  awaitingApproval: { icon: 'user-check', tone: 'warning' },
  unconfirmed: { icon: 'refresh-cw', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  refused: { icon: 'alert-circle', tone: 'danger' },
};

/**
 * Says why the last purchase failed, what an open one waits for, and why none can start.
 * @param {{catalog: ReturnType<typeof import('../../hooks/usePurchases').usePackCatalog>}} props
 */
export function PurchaseNotices({ catalog }) {
  const { t } = useTranslation();
  const { blocker, isRefreshing, refreshCatalog } = catalog;
  const failureStatus = usePurchaseStore(selectFailureStatus);
  const waitingStatus = usePurchaseStore(selectWaitingStatus);
  const failureCode = usePurchaseStore((state) => state.failureCode);
  const clearFailure = usePurchaseStore((state) => state.clearFailure);

  // A failure has been read once the screen closes.
  useEffect(() => clearFailure, [clearFailure]);

  function getNoticeProps(status, messageKey = `purchases:notices.${status}.body`) {
    const title = t(`purchases:notices.${status}.title`);
    return { ...APPEARANCE_BY_STATUS[status], title, message: t(messageKey) };
  }

  return (
    <>
      {failureStatus === 'failed' && <NoticeCard {...getNoticeProps('failed')} />}
      {failureStatus === 'refused' && (
        <NoticeCard {...getNoticeProps('refused', `errors.${failureCode}`)}>
          <Card>
            <SupportIdRow />
          </Card>
        </NoticeCard>
      )}
      {waitingStatus && <NoticeCard {...getNoticeProps(waitingStatus)} />}
      {blocker && (
        <NoticeCard {...getNoticeProps(blocker)}>
          {blocker === 'storeUnavailable' && (
            <Card>
              <SupportIdRow />
            </Card>
          )}
          {blocker === 'serverUnreachable' && (
            <Button
              label={t('common.tryAgain')}
              variant="surface"
              size="small"
              isBusy={isRefreshing}
              onPress={refreshCatalog}
            />
          )}
        </NoticeCard>
      )}
    </>
  );
}
