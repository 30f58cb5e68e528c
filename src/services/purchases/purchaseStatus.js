import { isAwaitingCredit } from './purchaseStore';

/** @returns {'failed'|'refused'|null} */
export function selectFailureStatus({ failureCode }) {
  if (failureCode === null) return null;
  return failureCode === 'payment_failed' ? 'failed' : 'refused';
}

/** @returns {'unconfirmed'|'pending'|'awaitingApproval'|null} What an open purchase waits for. */
export function selectWaitingStatus({
  checkout,
  hasUnconfirmedReceipt,
  purchases,
  approvalRequests,
}) {
  if (purchases.some(isAwaitingCredit)) return 'pending';
  if (hasUnconfirmedReceipt && checkout?.stage !== 'confirming') return 'unconfirmed';
  return approvalRequests.length > 0 ? 'awaitingApproval' : null;
}

/** Whether the owner has paid for time, or may yet be charged for some. */
export function selectHasPurchase(state) {
  const hasCreditedPurchase = state.purchases.some((purchase) => purchase.state === 'credited');
  return hasCreditedPurchase || selectWaitingStatus(state) !== null;
}
