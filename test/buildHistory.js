import { randomUUID } from 'node:crypto';

/** An English and Japanese conversation that starts now. */
export function buildConversation(overrides = {}) {
  return {
    id: randomUUID(),
    startedAt: new Date().toISOString(),
    endedAt: null,
    langA: 'en',
    langB: 'ja',
    saved: true,
    invitationShown: true,
    partnerResponded: false,
    ...overrides,
  };
}

/** A finished turn of the owner. */
export function buildTurn(overrides = {}) {
  return {
    id: randomUUID(),
    speaker: 'A',
    sourceText: 'Where is the station?',
    translatedText: '駅はどこですか？',
    speechSec: 2.4,
    chargedSec: 3,
    status: 'done',
    isCutOff: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
