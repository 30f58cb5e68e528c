import initSqlJs from 'sql.js';

/**
 * Opens an in-memory SQLite database with expo-sqlite's asynchronous interface.
 *
 * @returns {Promise<import('../src/device/types').Database & {exportBytes: () => Uint8Array}>}
 */
export async function createSqlJsDatabase() {
  const { Database } = await initSqlJs();
  const database = new Database();

  function selectRows(sql, params = []) {
    const rows = [];
    database.each(sql, params, (row) => rows.push(row));
    return rows;
  }

  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, params = []) {
      database.run(sql, params);
      return selectRows('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId')[0];
    },
    getAllAsync: async (sql, params) => selectRows(sql, params),
    getFirstAsync: async (sql, params) => selectRows(sql, params)[0] ?? null,
    /** Returns the database file. sql.js reopens the connection, which resets its pragmas. */
    exportBytes: () => database.export(),
  };
}
