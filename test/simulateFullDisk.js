/**
 * Makes SQLite fail with SQLITE_FULL when the database grows, or in the middle of deleting a
 * conversation. A real deletion needs space in the log; the trigger stands in for that.
 * @param {import('../src/device/types').Database} connection
 */
export function simulateFullDisk(connection) {
  return connection.execAsync(`
    CREATE TABLE padding (bytes BLOB);
    CREATE TRIGGER allocate_on_delete AFTER DELETE ON conversations BEGIN
      INSERT INTO padding VALUES (zeroblob(1000000));
    END;
    PRAGMA max_page_count = 1;
  `);
}
