import { buildConversation, buildTurn } from '../../test/buildHistory';
import { createTestRepository } from '../../test/createTestRepository';
import { PAGE_SIZE } from './conversationRepository';

let repository;
let saveConversation;
let listIds;

beforeEach(async () => {
  ({ repository, saveConversation, listIds } = await createTestRepository());
});

describe('saving', () => {
  test('returns a turn as it was saved', async () => {
    const turn = {
      id: 'turn',
      speaker: 'B',
      sourceText: '14番線です。',
      translatedText: "It's platform 14.",
      chargedSec: 8,
      isCutOff: true,
    };
    const { id } = await saveConversation({}, [turn]);

    const { turns } = await repository.findConversation(id);

    expect(turns).toEqual([{ ...turn, audioPath: null }]);
  });

  test('orders turns by creation time, not by insertion', async () => {
    const { id } = await saveConversation({}, [
      { id: 'later', createdAt: '2026-03-01T10:05:00.000Z' },
      { id: 'earlier', createdAt: '2026-03-01T10:00:00.000Z' },
    ]);

    const { turns } = await repository.findConversation(id);

    expect(turns.map((turn) => turn.id)).toEqual(['earlier', 'later']);
  });

  test('stores no conversation when its first turn is rejected', async () => {
    const saving = repository.saveTurn(buildConversation(), buildTurn({ speaker: 'C' }));

    await expect(saving).rejects.toThrow('CHECK constraint failed');
    expect(await repository.countConversations()).toBe(0);
  });

  test('records when a conversation ended', async () => {
    const endedAt = '2026-03-01T10:30:00.000Z';
    const { id } = await saveConversation();

    await repository.finishConversation(id, endedAt);

    expect(await repository.findConversation(id)).toMatchObject({ endedAt });
  });

  test('does not store a conversation that ends without a turn', async () => {
    await repository.finishConversation('empty', '2026-03-01T10:30:00.000Z');

    expect(await repository.findConversation('empty')).toBeNull();
  });

  test('updates the charge of a turn', async () => {
    const { id } = await saveConversation({}, [{ id: 'turn', chargedSec: 9 }]);

    await repository.updateTurnCharge('turn', 7);

    expect((await repository.findConversation(id)).turns[0].chargedSec).toBe(7);
  });
});

describe('listing', () => {
  test('puts the newest conversation first', async () => {
    await saveConversation({ id: 'older', startedAt: '2026-03-01T10:00:00.000Z' });
    await saveConversation({ id: 'newer', startedAt: '2026-03-02T10:00:00.000Z' });

    expect(await listIds()).toEqual(['newer', 'older']);
  });

  test('summarizes a conversation by its turn count and first turn', async () => {
    await saveConversation({}, [{ sourceText: 'First' }, { sourceText: 'Second' }]);

    const { conversations } = await repository.listConversations();

    expect(conversations).toMatchObject([{ turnCount: 2, previewTurn: { sourceText: 'First' } }]);
  });

  test('returns no cursor after the last page', async () => {
    await saveConversation();

    expect((await repository.listConversations()).nextCursor).toBeNull();
  });

  test.each(['', 'station'])('pages through equal start times for "%s"', async (searchText) => {
    const expectedIds = [];
    for (let index = 0; index < PAGE_SIZE + 2; index += 1) {
      expectedIds.push((await saveConversation({ startedAt: '2026-03-01T10:00:00.000Z' })).id);
    }

    const { conversations, nextCursor } = await repository.listConversations({ searchText });
    const secondPageIds = await listIds({ searchText, cursor: nextCursor });

    const actualIds = [...conversations.map(({ id }) => id), ...secondPageIds];
    expect(actualIds.sort()).toEqual(expectedIds.sort());
  });
});
