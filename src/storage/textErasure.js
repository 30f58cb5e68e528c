/**
 * Call it in the transaction that deletes text, so that an app kill cannot skip the erasure.
 * @param {import('../device/types').Database} connection
 */
export function scheduleErasure(connection) {
  return connection.runAsync('INSERT INTO pending_erasures DEFAULT VALUES', []);
}

/**
 * Removes deleted text from the database file and its log. `secure_delete` alone is not enough:
 * it misses the stale copies of a row that SQLite leaves when it rebalances pages.
 * @param {import('./database').Database} database
 */
export async function runPendingErasures(database) {
  const { lastId } = await database.getFirst('SELECT max(id) AS lastId FROM pending_erasures');
  if (lastId === null) return;
  try {
    await database.runStatement('VACUUM');
  } finally {
    await database.truncateLog();
  }
  await database.runStatement('DELETE FROM pending_erasures WHERE id <= ?', [lastId]);
}
