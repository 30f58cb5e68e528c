CREATE TABLE turns (
    id                      uuid PRIMARY KEY,
    account_id              bigint      NOT NULL REFERENCES accounts,
    state                   text        NOT NULL CHECK (state IN ('reserved', 'settled', 'refunded')),
    audio_state             text        NOT NULL DEFAULT 'none'
        CHECK (audio_state IN ('none', 'pending', 'ready', 'delivered', 'failed')),
    reserved_sec            integer     NOT NULL DEFAULT 0,
    charged_sec             integer     NOT NULL DEFAULT 0,
    synthesis_surcharge_sec integer     NOT NULL DEFAULT 0,
    refund_reason           text        NOT NULL DEFAULT '',
    refunded_at             timestamptz,
    expires_at              timestamptz,
    created_at              timestamptz NOT NULL DEFAULT now(),
    CHECK (charged_sec BETWEEN 0 AND reserved_sec),
    CHECK (synthesis_surcharge_sec BETWEEN 0 AND reserved_sec)
);

CREATE INDEX turns_account_id_refunded_at_idx ON turns (account_id, refunded_at);
CREATE INDEX turns_expires_at_idx ON turns (expires_at) WHERE expires_at IS NOT NULL;
