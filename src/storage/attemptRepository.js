/**
 * The ids of uploads whose answer the app has not handled. They hold no conversation text.
 * @param {import('./database').Database} database
 */
export function createAttemptRepository(database) {
  return {
    insertAttempt: (turnId) =>
      database.runStatement('INSERT INTO unconfirmed_attempts (turn_id) VALUES (?)', [turnId]),

    deleteAttempt: (turnId) =>
      database.runStatement('DELETE FROM unconfirmed_attempts WHERE turn_id = ?', [turnId]),

    /** @returns {Promise<string[]>} */
    async listAttemptIds() {
      const rows = await database.getAll('SELECT turn_id FROM unconfirmed_attempts');
      return rows.map((row) => row.turn_id);
    },
  };
}
