/** @typedef {import('../api/apiClient').Schemas['Purchase']} Purchase */

/**
 * A payment that waits for another person's approval and has no transaction yet (Ask to Buy).
 * @typedef {{packId: string, requestedAt: string}} ApprovalRequest
 */

/** @param {import('./database').Database} database */
export function createPurchaseRepository(database) {
  return {
    /** @returns {Promise<Purchase[]>} */
    listPurchases: () =>
      database.getAll(
        `SELECT id, pack_id AS packId, seconds, amount_minor AS amountMinor, currency, state,
                created_at AS createdAt
         FROM purchases`,
      ),

    /** @param {Purchase} purchase */
    writePurchase: ({ id, packId, seconds, amountMinor, currency, state, createdAt }) =>
      database.runStatement(
        `REPLACE INTO purchases (id, pack_id, seconds, amount_minor, currency, state, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?)`,
        [id, packId, seconds, amountMinor, currency, state, createdAt],
      ),

    deletePurchase: (id) => database.runStatement('DELETE FROM purchases WHERE id = ?', [id]),

    /** @returns {Promise<ApprovalRequest[]>} */
    listApprovalRequests: () =>
      database.getAll(
        'SELECT pack_id AS packId, requested_at AS requestedAt FROM approval_requests',
      ),

    /** @param {ApprovalRequest} request */
    writeApprovalRequest: ({ packId, requestedAt }) =>
      database.runStatement(
        'REPLACE INTO approval_requests (pack_id, requested_at) VALUES (?, ?)',
        [packId, requestedAt],
      ),

    deleteApprovalRequest: (packId) =>
      database.runStatement('DELETE FROM approval_requests WHERE pack_id = ?', [packId]),

    /** @returns {Promise<string[]>} */
    async listRefusedTransactionIds() {
      const rows = await database.getAll('SELECT transaction_id FROM refused_transactions');
      return rows.map((row) => row.transaction_id);
    },

    writeRefusedTransactionId: (transactionId) =>
      database.runStatement('REPLACE INTO refused_transactions (transaction_id) VALUES (?)', [
        transactionId,
      ]),
  };
}
