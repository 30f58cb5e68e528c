import { normalizeSearchText, parseSearchTerms } from '../utils/searchText';
import { runPendingErasures, scheduleErasure } from './textErasure';

/**
 * @typedef {object} SavedTurn
 * @property {string} id
 * @property {'A'|'B'} speaker
 * @property {string} sourceText
 * @property {string} translatedText
 * @property {number} chargedSec
 * @property {boolean} isCutOff
 * @property {string|null} audioPath A file name in the `document` storage area.
 */

/** @typedef {{id: string, startedAt: string, langA: string, langB: string}} ConversationHeader */
/** @typedef {ConversationHeader & {endedAt: string|null, turns: SavedTurn[]}} SavedConversation */
/** @typedef {Pick<SavedTurn, 'speaker'|'sourceText'|'translatedText'>} PreviewTurn */
/** @typedef {ConversationHeader & {turnCount: number, previewTurn: PreviewTurn}} ConversationSummary */
/** @typedef {{startedAt: string, id: string}} PageCursor The last conversation of a page. */

export const PAGE_SIZE = 30;

const HEADER_COLUMNS =
  'conversations.id, started_at AS startedAt, lang_a AS langA, lang_b AS langB';
const TEXT_COLUMNS = 'speaker, source_text AS sourceText, translated_text AS translatedText';

function upsertConversation(connection, conversation) {
  return connection.runAsync(
    `INSERT INTO conversations (id, started_at, lang_a, lang_b, invitation_shown, partner_responded)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       invitation_shown = excluded.invitation_shown,
       partner_responded = excluded.partner_responded`,
    [
      conversation.id,
      conversation.startedAt,
      conversation.langA,
      conversation.langB,
      conversation.invitationShown,
      conversation.partnerResponded,
    ],
  );
}

function insertTurn(connection, conversationId, turn) {
  return connection.runAsync(
    `INSERT INTO turns (id, conversation_id, speaker, source_text, translated_text, search_text,
                        speech_sec, charged_sec, is_cut_off, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      turn.id,
      conversationId,
      turn.speaker,
      turn.sourceText,
      turn.translatedText,
      normalizeSearchText(`${turn.sourceText}\n${turn.translatedText}`),
      turn.speechSec,
      turn.chargedSec,
      turn.isCutOff,
      turn.createdAt,
    ],
  );
}

/** The join drops a conversation that has no matching turn. instr() has no wildcards to escape. */
function buildPageQuery(searchTerms, cursor) {
  return {
    sql: `SELECT ${HEADER_COLUMNS}, ${TEXT_COLUMNS},
            (SELECT count(*) FROM turns WHERE conversation_id = conversations.id) AS turnCount
          FROM conversations
          JOIN turns AS preview ON preview.rowid = (
            SELECT rowid FROM turns
            WHERE conversation_id = conversations.id
              ${searchTerms.map(() => 'AND instr(search_text, ?) > 0').join(' ')}
            ORDER BY created_at, rowid LIMIT 1)
          ${cursor ? 'WHERE (started_at, conversations.id) < (?, ?)' : ''}
          ORDER BY started_at DESC, conversations.id DESC
          LIMIT ${PAGE_SIZE}`,
    params: cursor ? [...searchTerms, cursor.startedAt, cursor.id] : searchTerms,
  };
}

/** @param {import('./database').Database} database */
export function createConversationRepository(database) {
  /** @returns {Promise<string[]>} The audio paths of the deleted turns. */
  function deleteConversationsWhere(condition, params) {
    return database.runTransaction(async (connection) => {
      const rows = await connection.getAllAsync(
        `SELECT audio_path FROM turns WHERE audio_path IS NOT NULL
           AND conversation_id IN (SELECT id FROM conversations WHERE ${condition})`,
        params,
      );
      const { changes } = await connection.runAsync(
        `DELETE FROM conversations WHERE ${condition}`,
        params,
      );
      if (changes > 0) await scheduleErasure(connection);
      return rows.map((row) => row.audio_path);
    });
  }

  return {
    /** Stores a finished turn, and its conversation with the first one. */
    saveTurn(conversation, turn) {
      return database.runTransaction(async (connection) => {
        await upsertConversation(connection, conversation);
        await insertTurn(connection, conversation.id, turn);
      });
    },

    updateAudioPath: (turnId, audioPath) =>
      database.runStatement('UPDATE turns SET audio_path = ? WHERE id = ?', [audioPath, turnId]),

    updateTurnCharge: (turnId, chargedSec) =>
      database.runStatement('UPDATE turns SET charged_sec = ? WHERE id = ?', [chargedSec, turnId]),

    finishConversation: (id, endedAt) =>
      database.runStatement('UPDATE conversations SET ended_at = ? WHERE id = ?', [endedAt, id]),

    hasTurn: async (turnId) =>
      (await database.getFirst('SELECT 1 FROM turns WHERE id = ?', [turnId])) !== null,

    /**
     * Returns one page, newest first. `previewTurn` is the first turn that contains every word of
     * `searchText`, in either language.
     * @param {{searchText?: string, cursor?: PageCursor|null}} [options]
     * @returns {Promise<{conversations: ConversationSummary[], nextCursor: PageCursor|null}>}
     */
    async listConversations({ searchText = '', cursor = null } = {}) {
      const { sql, params } = buildPageQuery(parseSearchTerms(searchText), cursor);
      const rows = await database.getAll(sql, params);
      const lastRow = rows[PAGE_SIZE - 1];
      return {
        conversations: rows.map(({ speaker, sourceText, translatedText, ...summary }) => ({
          ...summary,
          previewTurn: { speaker, sourceText, translatedText },
        })),
        nextCursor: lastRow ? { startedAt: lastRow.startedAt, id: lastRow.id } : null,
      };
    },

    /** @returns {Promise<SavedConversation|null>} */
    async findConversation(id) {
      const conversation = await database.getFirst(
        `SELECT ${HEADER_COLUMNS}, ended_at AS endedAt FROM conversations WHERE id = ?`,
        [id],
      );
      if (!conversation) return null;
      const rows = await database.getAll(
        `SELECT id, ${TEXT_COLUMNS}, charged_sec AS chargedSec, is_cut_off AS isCutOff,
           audio_path AS audioPath
         FROM turns WHERE conversation_id = ? ORDER BY created_at, rowid`,
        [id],
      );
      const turns = rows.map((row) => ({ ...row, isCutOff: row.isCutOff === 1 }));
      return { ...conversation, turns };
    },

    /** @returns {Promise<string[]>} */
    async listAudioPaths() {
      // This runs on every foreground, and one JSON value transfers faster than a row per turn.
      const row = await database.getFirst(
        'SELECT json_group_array(audio_path) AS paths FROM turns WHERE audio_path IS NOT NULL',
      );
      return JSON.parse(row.paths);
    },

    async countConversations() {
      const row = await database.getFirst('SELECT count(*) AS rowCount FROM conversations');
      return row.rowCount;
    },

    /** @param {{startedBefore: string}} filter */
    async countExpiredConversations({ startedBefore }) {
      const row = await database.getFirst(
        'SELECT count(*) AS rowCount FROM conversations WHERE started_at < ?',
        [startedBefore],
      );
      return row.rowCount;
    },

    deleteConversation: (id) => deleteConversationsWhere('id = ?', [id]),

    deleteAllConversations: () => deleteConversationsWhere('TRUE', []),

    /** @param {{startedBefore: string, excludedId?: string|null}} filter */
    deleteExpiredConversations: ({ startedBefore, excludedId = null }) =>
      deleteConversationsWhere('started_at < ? AND id IS NOT ?', [startedBefore, excludedId]),

    eraseDeletedText: () => runPendingErasures(database),
  };
}
