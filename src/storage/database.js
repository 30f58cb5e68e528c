import { MIGRATIONS } from './migrations';

// secure_delete overwrites deleted text, which would otherwise stay in the file's free pages.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA busy_timeout = 5000;
`;

/** @typedef {Awaited<ReturnType<typeof prepareDatabase>>} Database */

/**
 * Configures and migrates an open connection. A failed migration is rolled back and rethrown.
 * @param {object} connection From the `openDatabase` adapter.
 * @param {string[]} [migrations]
 */
export async function prepareDatabase(connection, migrations = MIGRATIONS) {
  let lastOperation = Promise.resolve();

  // One operation at a time: on a shared connection an overlapping BEGIN aborts the open
  // transaction, and VACUUM and checkpoints fail while a SELECT is open.
  function enqueueOperation(operation) {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  async function runTransaction(operation) {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await operation(connection);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has already rolled back, and ROLLBACK's error would hide the cause.
      await Promise.allSettled([connection.execAsync('ROLLBACK')]);
      throw error;
    }
  }

  await connection.execAsync(CONNECTION_PRAGMAS);
  const { user_version: appliedCount } = await connection.getFirstAsync('PRAGMA user_version', []);
  for (let index = appliedCount; index < migrations.length; index += 1) {
    await runTransaction(() =>
      connection.execAsync(`${migrations[index]} PRAGMA user_version = ${index + 1};`),
    );
  }

  return {
    getAll: (sql, params = []) => enqueueOperation(() => connection.getAllAsync(sql, params)),
    getFirst: (sql, params = []) => enqueueOperation(() => connection.getFirstAsync(sql, params)),
    /** Runs one writing statement. */
    runStatement: (sql, params = []) => enqueueOperation(() => connection.runAsync(sql, params)),
    /** Runs `operation(connection)` in one transaction. */
    runTransaction: (operation) => enqueueOperation(() => runTransaction(operation)),
    /** Empties the write-ahead log, which keeps copies of deleted rows. */
    truncateLog: () =>
      enqueueOperation(() => connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)')),
  };
}
