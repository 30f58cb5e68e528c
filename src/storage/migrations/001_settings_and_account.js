export const settingsAndAccount = `
  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value_json TEXT NOT NULL
  );

  CREATE TABLE account (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    balance_sec INTEGER NOT NULL CHECK (balance_sec >= 0),
    support_id TEXT,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE unconfirmed_attempts (
    turn_id TEXT PRIMARY KEY
  );
`;
