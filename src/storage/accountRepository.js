/** @param {import('./database').Database} database */
export function createAccountRepository(database) {
  return {
    /** @returns {Promise<{balanceSec: number, supportId: string|null}|null>} */
    loadAccount() {
      return database.getFirst(
        'SELECT balance_sec AS balanceSec, support_id AS supportId FROM account',
      );
    },

    writeAccount({ balanceSec, supportId }) {
      return database.runStatement(
        'REPLACE INTO account (id, balance_sec, support_id, updated_at) VALUES (1, ?, ?, ?)',
        [balanceSec, supportId, new Date().toISOString()],
      );
    },
  };
}
