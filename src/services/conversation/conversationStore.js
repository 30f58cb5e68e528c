import { createStore } from 'zustand/vanilla';

import { PARTNER } from '../../utils/speakers';

/** @typedef {import('../../utils/speakers').Speaker} Speaker */

/**
 * @typedef {object} Conversation
 * @property {string} id
 * @property {string} startedAt
 * @property {string|null} endedAt
 * @property {string} langA
 * @property {string} langB
 * @property {boolean} saved
 * @property {boolean} invitationShown The invitation is visible while this is false.
 * @property {boolean} partnerResponded
 */

/**
 * @typedef {object} TurnRecording
 * @property {string} uri
 * @property {number} speechMs
 * @property {boolean} isCutOff A cap closed it, so its sentence may be incomplete.
 */

/**
 * @typedef {object} DoneTurn
 * @property {string} id The `turnId` that the server charged.
 * @property {'done'} status
 * @property {string} conversationId
 * @property {Speaker} speaker
 * @property {string} sourceText
 * @property {string} translatedText
 * @property {number} speechSec
 * @property {number} chargedSec
 * @property {boolean} isCutOff
 * @property {string|null} audioUrl
 * @property {string} [audioUri] The local file, once `audioState` is `ready`.
 * @property {'none'|'loading'|'interrupted'|'ready'|'unavailable'} audioState
 * @property {string} createdAt
 */

/**
 * @typedef {object} FailedTurn
 * @property {string} id
 * @property {'failed'} status
 * @property {Speaker} speaker
 * @property {import('./turnFailure').FailureReason} failureReason
 * @property {TurnRecording} recording Kept for Retry.
 */

/**
 * @typedef {object} ActiveTurn
 * @property {Speaker} speaker
 * @property {'preparing'|'recording'|'processing'} status
 * @property {number} [startedAtMs] Set while recording.
 * @property {string} [retriedTurnId] The failed turn that its result replaces.
 */

const EMPTY_STATE = {
  /** @type {Conversation|null} */
  conversation: null,
  /** @type {(DoneTurn|FailedTurn)[]} */
  turns: [],
  /** @type {ActiveTurn|null} */
  activeTurn: null,
  /** @type {{speaker: Speaker, kind: string}|null} `kind` has text under `notice.<kind>`. */
  notice: null,
  /** @type {string|null} */
  playingTurnId: null,
  /** @type {Partial<Record<Speaker, string|null>>} The turn that fills each reader's half. */
  enlargedTurnIds: {},
  isBuyPromptVisible: false,
};

export function createConversationStore() {
  return createStore((set, get) => ({
    ...EMPTY_STATE,

    openConversation: (conversation) => set({ ...EMPTY_STATE, conversation }),

    /** The languages stay, because the screen still renders during its exit animation. */
    closeConversation: (endedAt) =>
      set({ ...EMPTY_STATE, conversation: { ...get().conversation, endedAt } }),

    setActiveTurn: (activeTurn) => set({ activeTurn, notice: null }),

    setNotice(speaker, kind) {
      if (kind !== get().notice?.kind) set({ notice: kind ? { speaker, kind } : null });
    },

    /** Replaces the active turn with its result in one update, so that the screen renders once. */
    appendTurn(turn) {
      const { conversation, turns, activeTurn } = get();
      const isFirstResponse =
        turn.speaker === PARTNER && turn.status === 'done' && !conversation.partnerResponded;
      set({
        turns: [...turns.filter(({ id }) => id !== activeTurn?.retriedTurnId), turn],
        activeTurn: null,
        enlargedTurnIds: {},
        isBuyPromptVisible: turn.failureReason === 'balance',
        conversation: isFirstResponse
          ? { ...conversation, invitationShown: true, partnerResponded: true }
          : conversation,
      });
    },

    updateTurn: (id, changes) =>
      set({ turns: get().turns.map((turn) => (turn.id === id ? { ...turn, ...changes } : turn)) }),

    /** Ignored during the reader's own turn, whose talk button it would cover. */
    enlargeTurn(reader, turnId) {
      if (get().activeTurn?.speaker === reader) return;
      set({ enlargedTurnIds: { ...get().enlargedTurnIds, [reader]: turnId } });
    },

    setPlayingTurnId: (playingTurnId) => set({ playingTurnId }),

    setIsBuyPromptVisible: (isBuyPromptVisible) => set({ isBuyPromptVisible }),
  }));
}
