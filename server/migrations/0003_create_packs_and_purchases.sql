CREATE TABLE packs (
    id          text PRIMARY KEY,
    seconds     integer NOT NULL CHECK (seconds > 0),
    price_minor integer NOT NULL CHECK (price_minor >= 0),
    currency    text    NOT NULL
);

INSERT INTO packs (id, seconds, price_minor, currency) VALUES
    ('minutes_10', 600, 199, 'USD'),
    ('minutes_30', 1800, 499, 'USD'),
    ('minutes_120', 7200, 1499, 'USD');

CREATE TABLE purchases (
    id                   uuid PRIMARY KEY,
    account_id           bigint      NOT NULL REFERENCES accounts,
    billing_platform     text        NOT NULL CHECK (billing_platform IN ('app_store', 'play_store')),
    store_transaction_id text        NOT NULL UNIQUE,
    pack_id              text        NOT NULL REFERENCES packs,
    seconds              integer     NOT NULL CHECK (seconds > 0),
    amount_minor         bigint      NOT NULL,
    currency             text        NOT NULL,
    state                text        NOT NULL CHECK (state IN ('pending', 'paid', 'credited', 'failed')),
    is_verified          boolean     NOT NULL DEFAULT false,
    is_sandbox           boolean     NOT NULL DEFAULT false,
    needs_consumption    boolean     NOT NULL DEFAULT false,
    attempt_count        integer     NOT NULL DEFAULT 0,
    next_attempt_at      timestamptz NOT NULL DEFAULT now(),
    credited_at          timestamptz,
    created_at           timestamptz NOT NULL DEFAULT now(),
    CHECK (is_verified OR state IN ('pending', 'failed'))
);

CREATE INDEX purchases_account_id_created_at_idx ON purchases (account_id, created_at);
CREATE INDEX purchases_unconfirmed_idx ON purchases (next_attempt_at) WHERE state IN ('pending', 'paid');
CREATE INDEX purchases_unconsumed_idx ON purchases (next_attempt_at) WHERE needs_consumption;
CREATE INDEX purchases_sandbox_idx ON purchases (credited_at) WHERE is_sandbox;
