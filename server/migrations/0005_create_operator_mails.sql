-- The outbox. It holds one row per cause, whose sent_at throttles the next mail of that cause.
CREATE TABLE operator_mails (
    id              uuid PRIMARY KEY,
    cause           text        NOT NULL UNIQUE,
    subject         text        NOT NULL,
    body            text        NOT NULL,
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    sent_at         timestamptz
);

CREATE INDEX operator_mails_unsent_idx ON operator_mails (next_attempt_at) WHERE sent_at IS NULL;
