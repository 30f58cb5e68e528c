// Only saved conversations and finished turns are stored, so neither table has a state column.
// Search scans `search_text`: FTS5 keeps deleted words in the file, and its trigram tokenizer
// misses two-character words such as 東京.
export const conversations = `
  CREATE TABLE conversations (
    id TEXT PRIMARY KEY,
    started_at TEXT NOT NULL,
    ended_at TEXT,
    lang_a TEXT NOT NULL,
    lang_b TEXT NOT NULL,
    invitation_shown INTEGER NOT NULL,
    partner_responded INTEGER NOT NULL
  );

  CREATE INDEX conversations_by_start ON conversations (started_at, id);

  CREATE TABLE turns (
    id TEXT PRIMARY KEY,
    conversation_id TEXT NOT NULL REFERENCES conversations (id) ON DELETE CASCADE,
    speaker TEXT NOT NULL CHECK (speaker IN ('A', 'B')),
    source_text TEXT NOT NULL,
    translated_text TEXT NOT NULL,
    search_text TEXT NOT NULL,
    speech_sec REAL NOT NULL,
    charged_sec INTEGER NOT NULL,
    is_cut_off INTEGER NOT NULL,
    audio_path TEXT,
    created_at TEXT NOT NULL
  );

  CREATE INDEX turns_by_conversation ON turns (conversation_id, created_at);

  -- One row per deletion whose text may still be in the file.
  CREATE TABLE pending_erasures (
    id INTEGER PRIMARY KEY AUTOINCREMENT
  );
`;
