/** @param {import('./database').Database} database */
export function createSettingsRepository(database) {
  return {
    /** Returns only the settings that were ever written. */
    async loadSettings() {
      const rows = await database.getAll('SELECT name, value_json FROM settings');
      return Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.value_json)]));
    },

    writeSettings(changes) {
      const rows = Object.entries(changes).map(([name, value]) => [name, JSON.stringify(value)]);
      const placeholders = rows.map(() => '(?, ?)').join(', ');
      return database.runStatement(
        `REPLACE INTO settings (name, value_json) VALUES ${placeholders}`,
        rows.flat(),
      );
    },
  };
}
