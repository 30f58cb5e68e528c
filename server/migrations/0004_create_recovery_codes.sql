CREATE TABLE recovery_codes (
    code_hash  bytea PRIMARY KEY,
    account_id bigint      NOT NULL REFERENCES accounts,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX recovery_codes_account_id_idx ON recovery_codes (account_id);
