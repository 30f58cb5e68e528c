import dayjs from 'dayjs';

import { createPurchaseResults } from './purchaseResults';
import { isAwaitingCredit } from './purchaseStore';

// Answers that an immediate retry would not change. Every other error is retried.
const REFUSAL_CODES = [
  'invalid_receipt',
  'receipt_already_used',
  'sandbox_limit_reached',
  'invalid_request',
  'request_too_large',
];
// The store reports neither a declined nor an expired approval request.
const APPROVAL_TIMEOUT_HOURS = 24;

/** Brings the store's transactions, the server's purchases and the local copy into agreement. */
export function createPurchaseReconciler({ adapters, api, accountStore, store, toastStore }) {
  const { billing } = adapters;
  const { applyBalance } = accountStore.getState();
  const { loadCache, findPurchase, removePurchase, removeApprovalRequest } = store.getState();
  const { recordPurchase, recordRefusal } = createPurchaseResults({ adapters, store, toastStore });
  // In memory only: the next launch submits these again, in case the server was at fault.
  const skippedTransactionIds = new Set();
  const unansweredTransactionIds = new Set();

  /** @returns {Promise<import('./purchaseStore').Purchase['state']>} */
  async function submitTransaction({ transactionId, packId, receipt }) {
    try {
      const { balanceSec, balanceVersion, ...purchase } = await api.createPurchase({
        packId,
        receipt,
        billingPlatform: billing.platform,
      });
      applyBalance({ balanceSec, balanceVersion });
      if (!findPurchase(purchase.id)) await removeApprovalRequest(packId);
      await recordPurchase(purchase);
      return purchase.state;
    } catch (error) {
      if (!REFUSAL_CODES.includes(error.code)) throw error;
      await recordRefusal(transactionId, error.code);
      // receipt_already_used means credited too, but to another install, as after a restore.
      return error.code === 'receipt_already_used' ? 'credited' : 'failed';
    }
  }

  async function settleTransaction(transaction) {
    unansweredTransactionIds.add(transaction.transactionId);
    const state = await submitTransaction(transaction);
    unansweredTransactionIds.delete(transaction.transactionId);
    if (state === 'failed') skippedTransactionIds.add(transaction.transactionId);
    // Until it is finished, the store's record is what survives a kill or a lost response.
    if (state === 'credited') await billing.finishPurchase(transaction.receipt);
  }

  // The server consumes what it credits on Google Play, so after a lost response the store may
  // stop listing a transaction whose result this phone has not seen.
  async function fetchMissedResult(transactionId) {
    const [newestPurchase] = await api.listPurchases();
    applyBalance(await api.getAccount());
    if (newestPurchase) await recordPurchase(newestPurchase);
    unansweredTransactionIds.delete(transactionId);
  }

  async function settleStoreTransactions() {
    const transactions = (await billing.listUnfinishedPurchases()).filter(
      ({ transactionId }) => !skippedTransactionIds.has(transactionId),
    );
    const listedIds = transactions.map(({ transactionId }) => transactionId);
    const unlistedIds = [...unansweredTransactionIds].filter((id) => !listedIds.includes(id));

    const areListedSettled = await processItems(transactions, settleTransaction);
    await processItems(unlistedIds, fetchMissedResult);
    const hasUnconfirmedReceipt = unansweredTransactionIds.size > 0;
    store.setState({ hasUnconfirmedReceipt });
    return areListedSettled && !hasUnconfirmedReceipt;
  }

  async function pollPurchase({ id }) {
    try {
      const purchase = await api.getPurchase(id);
      if (purchase.state === 'credited') applyBalance(await api.getAccount());
      await recordPurchase(purchase);
    } catch (error) {
      if (error.code !== 'not_found') throw error;
      // A restore has moved the purchase to another install.
      await removePurchase(id);
    }
  }

  async function expireApprovalRequest({ packId, requestedAt }) {
    if (dayjs().diff(requestedAt, 'hour') >= APPROVAL_TIMEOUT_HOURS) {
      await removeApprovalRequest(packId);
    }
  }

  /** @returns {Promise<boolean>} Whether nothing is left to retry or to wait for. */
  return async function reconcilePurchases() {
    await loadCache();
    await processItems(store.getState().approvalRequests, expireApprovalRequest);
    // The server's job may have settled a purchase that the store no longer lists.
    await processItems(store.getState().purchases.filter(isAwaitingCredit), pollPurchase);
    const areTransactionsSettled = await settleStoreTransactions();

    const { purchases, approvalRequests } = store.getState();
    return (
      areTransactionsSettled && !purchases.some(isAwaitingCredit) && approvalRequests.length === 0
    );
  };
}

/** One item's failure does not stop the others. Resolves whether every operation succeeded. */
async function processItems(items, operation) {
  const results = await Promise.allSettled(items.map(operation));
  return results.every(({ status }) => status === 'fulfilled');
}
