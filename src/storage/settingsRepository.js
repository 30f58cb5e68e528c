/** @param {import('./database').Database} database */
export function createSettingsRepository(database) {
  return {
    /** Returns only the settings that were ever written. */
    async loadSettings() {
      const rows = await database.getAll('SELECT name, value_json FROM settings');
      return Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.value_json)]));
    },

    writeSettings(changes) {
      return database.runTransaction(async (connection) => {
        for (const [name, value] of Object.entries(changes)) {
          await connection.runAsync('REPLACE INTO settings (name, value_json) VALUES (?, ?)', [
            name,
            JSON.stringify(value),
          ]);
        }
      });
    },
  };
}
