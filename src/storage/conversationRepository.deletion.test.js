import { createTestRepository } from '../../test/createTestRepository';
import { simulateFullDisk } from '../../test/simulateFullDisk';
import { createConversationRepository } from './conversationRepository';
import { prepareDatabase } from './database';

const CUTOFF = '2026-03-02T00:00:00.000Z';
const BEFORE_CUTOFF = '2026-03-01T23:59:59.999Z';

let connection;
let repository;
let saveConversation;
let listIds;

const readFileText = () => Buffer.from(connection.exportBytes()).toString();

beforeEach(async () => {
  ({ connection, repository, saveConversation, listIds } = await createTestRepository());
});

describe.each([
  ['deleteConversation', () => repository.deleteConversation('old')],
  ['deleteAllConversations', () => repository.deleteAllConversations()],
  [
    'deleteExpiredConversations',
    () => repository.deleteExpiredConversations({ startedBefore: CUTOFF }),
  ],
])('%s', (name, deleteRows) => {
  beforeEach(async () => {
    await saveConversation({ id: 'old', startedAt: BEFORE_CUTOFF }, [
      { id: 'spoken', sourceText: 'My Passport number' },
      { sourceText: 'This Passport text needs overflow pages. '.repeat(300) },
    ]);
    await repository.updateAudioPath('spoken', 'spoken.mp3');
    await connection.execAsync('PRAGMA wal_checkpoint');
  });

  test('deletes the conversation with its turns', async () => {
    await deleteRows();

    expect(await repository.findConversation('old')).toBeNull();
    expect(await repository.hasTurn('spoken')).toBe(false);
  });

  test('returns the audio paths of the deleted turns', async () => {
    expect(await deleteRows()).toEqual(['spoken.mp3']);
  });

  test('leaves no text in the bytes of the file after erasure', async () => {
    await deleteRows();
    await repository.eraseDeletedText();

    expect(/passport/i.test(readFileText())).toBe(false);
  });

  test('deletes nothing when the disk is full', async () => {
    const expectedConversation = await repository.findConversation('old');
    await simulateFullDisk(connection);

    await expect(deleteRows()).rejects.toThrow('disk is full');

    expect(await repository.findConversation('old')).toEqual(expectedConversation);
  });
});

test('keeps the text of other conversations in the file', async () => {
  await saveConversation({ id: 'deleted' });
  await saveConversation({}, [{ sourceText: 'My Passport number' }]);

  await repository.deleteConversation('deleted');
  await repository.eraseDeletedText();

  expect(/passport/i.test(readFileText())).toBe(true);
});

test('empties the write-ahead log during erasure', async () => {
  await saveConversation({ id: 'deleted' });

  await repository.deleteConversation('deleted');
  await repository.eraseDeletedText();

  // The one remaining page records that the erasure is complete.
  const { log: logPageCount } = await connection.getFirstAsync('PRAGMA wal_checkpoint');
  expect(logPageCount).toBe(1);
});

describe('copies of rows that page rebalancing leaves', () => {
  let deletedIds;

  // With these row sizes and this deletion order, secure_delete alone leaves text in the file.
  beforeEach(async () => {
    const indexes = [...Array(40).keys()];
    for (const index of indexes) {
      const id = `<${index}>`;
      await saveConversation({ id }, [{ sourceText: id.repeat(1 + ((index * 51) % 97)) }]);
    }
    deletedIds = indexes
      .map((index) => (index * 7) % 40)
      .filter((index) => index % 4 !== 0)
      .map((index) => `<${index}>`);
    for (const id of deletedIds) await repository.deleteConversation(id);
  });

  function listDeletedIdsInFile() {
    const fileText = readFileText();
    return deletedIds.filter((id) => fileText.includes(id));
  }

  test('are erased', async () => {
    await repository.eraseDeletedText();

    expect(listDeletedIdsInFile()).toEqual([]);
  });

  test('are erased after a relaunch that interrupted the deletion', async () => {
    const reopenedRepository = createConversationRepository(await prepareDatabase(connection));

    await reopenedRepository.eraseDeletedText();

    expect(listDeletedIdsInFile()).toEqual([]);
  });
});

describe('expiry', () => {
  beforeEach(async () => {
    await saveConversation({ id: 'old', startedAt: BEFORE_CUTOFF });
    await saveConversation({ id: 'recent', startedAt: CUTOFF });
  });

  test('counts the conversations that started before the cutoff', async () => {
    expect(await repository.countExpiredConversations({ startedBefore: CUTOFF })).toBe(1);
  });

  test('keeps a conversation that started at the cutoff', async () => {
    await repository.deleteExpiredConversations({ startedBefore: CUTOFF });

    expect(await listIds()).toEqual(['recent']);
  });

  test('keeps the excluded conversation', async () => {
    await repository.deleteExpiredConversations({ startedBefore: CUTOFF, excludedId: 'old' });

    expect(await listIds()).toEqual(['recent', 'old']);
  });
});

test('keeps saved conversations when a new one does not fit on the disk', async () => {
  await saveConversation({ id: 'saved' });
  await simulateFullDisk(connection);

  const saving = saveConversation({}, [{ sourceText: 'long '.repeat(5000) }]);

  await expect(saving).rejects.toThrow('disk is full');
  expect(await listIds()).toEqual(['saved']);
});
