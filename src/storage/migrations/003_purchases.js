export const purchases = `
  CREATE TABLE packs (
    id TEXT PRIMARY KEY,
    seconds INTEGER NOT NULL,
    price_minor INTEGER NOT NULL,
    currency TEXT NOT NULL,
    price_source TEXT NOT NULL CHECK (price_source IN ('store', 'server'))
  );

  CREATE TABLE purchases (
    id TEXT PRIMARY KEY,
    pack_id TEXT NOT NULL,
    seconds INTEGER NOT NULL,
    amount_minor INTEGER NOT NULL,
    currency TEXT NOT NULL,
    state TEXT NOT NULL,
    created_at TEXT NOT NULL
  );

  CREATE TABLE approval_requests (
    pack_id TEXT PRIMARY KEY,
    requested_at TEXT NOT NULL
  );

  CREATE TABLE refused_transactions (
    transaction_id TEXT PRIMARY KEY
  );
`;
