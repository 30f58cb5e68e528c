CREATE TABLE accounts (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    install_id_hash bytea       NOT NULL UNIQUE,
    support_id      text        NOT NULL UNIQUE,
    balance_sec     integer     NOT NULL DEFAULT 0 CHECK (balance_sec >= 0),
    balance_version bigint      NOT NULL DEFAULT 0,
    created_at      timestamptz NOT NULL DEFAULT now(),
    updated_at      timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE ledger_entries (
    id           bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    account_id   bigint      NOT NULL REFERENCES accounts,
    kind         text        NOT NULL CHECK (kind IN (
        'turn_charge', 'turn_refund', 'purchase_credit', 'restore_out', 'restore_in', 'adjustment'
    )),
    amount_sec   integer     NOT NULL CHECK (amount_sec <> 0),
    reference_id uuid        NOT NULL,
    created_at   timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ledger_entries_account_id_idx ON ledger_entries (account_id);

-- A turn is charged once and a purchase is credited once.
CREATE UNIQUE INDEX ledger_entries_reference_id_kind_key ON ledger_entries (reference_id, kind)
    WHERE kind IN ('turn_charge', 'purchase_credit');

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'ledger_entries is append-only: % is not allowed', TG_OP;
END;
$$;

CREATE TRIGGER ledger_entries_append_only
    BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
