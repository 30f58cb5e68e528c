import { waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { buildConversation, buildTurn } from '../../../test/buildHistory';
import { createTestServices } from '../../../test/createTestServices';
import { holdNextCall } from '../../../test/holdNextCall';
import { simulateFullDisk } from '../../../test/simulateFullDisk';

let services;
let adapters;
let history;
let files;

beforeEach(async () => {
  ({ services, adapters } = await createTestServices());
  ({ history } = services);
  ({ files } = adapters);
});

const getToast = () => services.toastStore.getState().toast;
const loadConversation = (id) => history.queries.getDetailOptions(id).queryFn();
const setCleanupDays = (cleanupDays) =>
  services.settingsStore.getState().updateSettings({ cleanupDays });

/** Saves one turn, also named `id`, whose audio `<id>.mp3` is still in the cache. */
async function saveConversation(id, { ageHours = 0 } = {}) {
  const startedAt = dayjs().subtract(ageHours, 'hour').toISOString();
  await history.saveTurn(buildConversation({ id, startedAt }), buildTurn({ id }));
  files.addFile('cache', `${id}.mp3`);
}

async function saveConversationWithAudio(id, options) {
  await saveConversation(id, options);
  await history.attachAudio(id, `${id}.mp3`);
}

describe('saveTurn', () => {
  test('keeps the turns of a conversation that an app kill interrupted', async () => {
    await saveConversation('interrupted');

    ({ history } = (await createTestServices({ adapters })).services);
    await history.runCleanup();

    expect((await loadConversation('interrupted')).turns).toHaveLength(1);
  });

  test('shows an error when the disk is full', async () => {
    await simulateFullDisk(await adapters.openDatabase());

    await history.saveTurn(buildConversation(), buildTurn({ sourceText: 'long '.repeat(5000) }));

    expect(getToast()).toMatchObject({ messageKey: 'errors.storage' });
  });
});

describe('attachAudio', () => {
  test('makes the audio playable from the document area', async () => {
    await saveConversationWithAudio('saved');

    expect((await loadConversation('saved')).turns[0].audioUri).toBe('file:///document/saved.mp3');
  });

  test('does not keep the audio of a turn that is not saved', async () => {
    files.addFile('cache', 'unsaved.mp3');

    await history.attachAudio('unsaved', 'unsaved.mp3');

    expect(files.moveToDocuments).not.toHaveBeenCalled();
  });

  test('keeps the turn as text when the file cannot be moved', async () => {
    files.moveToDocuments.mockRejectedValueOnce(new Error('No space left on device'));

    await saveConversationWithAudio('saved');

    expect((await loadConversation('saved')).turns).toMatchObject([{ audioUri: null }]);
  });

  test('leaves no file when the conversation is deleted during the move', async () => {
    await saveConversation('deleted');
    const heldMove = holdNextCall(files.moveToDocuments);
    const attaching = history.attachAudio('deleted', 'deleted.mp3');

    await history.deleteConversation('deleted');
    heldMove.release();
    await attaching;

    expect(await files.list('document')).toEqual([]);
  });

  test('leaves no file when the conversation was deleted during the download', async () => {
    await saveConversation('deleted');
    await history.deleteConversation('deleted');

    await history.attachAudio('deleted', 'deleted.mp3');

    expect([...(await files.list('cache')), ...(await files.list('document'))]).toEqual([]);
  });

  test('keeps a file that is attached during a cleanup', async () => {
    await saveConversation('saved');
    const heldListing = holdNextCall(files.list);
    const cleanup = history.runCleanup();

    await history.attachAudio('saved', 'saved.mp3');
    heldListing.release();
    await cleanup;

    expect(await files.list('document')).toEqual(['saved.mp3']);
  });
});

describe('deletion', () => {
  async function disableSecureDelete() {
    const connection = await adapters.openDatabase();
    await connection.execAsync('PRAGMA secure_delete = OFF');
  }

  async function isTurnTextInDatabaseFile() {
    const connection = await adapters.openDatabase();
    return Buffer.from(connection.exportBytes()).includes(buildTurn().sourceText);
  }

  beforeEach(async () => {
    await saveConversationWithAudio('first');
    await saveConversationWithAudio('second');
  });

  test('removes only the audio of the deleted conversation', async () => {
    await history.deleteConversation('first');

    expect(await files.list('document')).toEqual(['second.mp3']);
  });

  test('removes all audio with all history', async () => {
    await history.deleteAllConversations();

    expect(await files.list('document')).toEqual([]);
  });

  test('removes audio that a failed move left in the cache', async () => {
    files.moveToDocuments.mockRejectedValueOnce(new Error('No space left on device'));
    await saveConversationWithAudio('unmoved');

    await history.deleteConversation('unmoved');

    expect(await files.list('cache')).toEqual([]);
  });

  test('removes the other files when one cannot be removed', async () => {
    files.remove.mockRejectedValueOnce(new Error('Operation not permitted'));

    await history.deleteAllConversations();

    expect(await files.list('document')).toHaveLength(1);
  });

  test('shows an error when a file cannot be removed', async () => {
    files.remove.mockRejectedValueOnce(new Error('Operation not permitted'));

    await history.deleteAllConversations();

    expect(getToast()).toMatchObject({ messageKey: 'history:toast.deleteFailed' });
  });

  test('erases the text although a file cannot be removed', async () => {
    await disableSecureDelete();
    files.remove.mockRejectedValueOnce(new Error('Operation not permitted'));

    await history.deleteAllConversations();

    expect(await isTurnTextInDatabaseFile()).toBe(false);
  });

  test('erases the text from the database file', async () => {
    await disableSecureDelete();

    await history.deleteAllConversations();

    expect(await isTurnTextInDatabaseFile()).toBe(false);
  });

  test('keeps the audio when the disk is full', async () => {
    await simulateFullDisk(await adapters.openDatabase());

    await history.deleteAllConversations();

    expect(await files.list('document')).toEqual(['first.mp3', 'second.mp3']);
  });

  test('shows an error when the disk is full', async () => {
    await simulateFullDisk(await adapters.openDatabase());

    await history.deleteConversation('first');

    expect(getToast()).toMatchObject({ messageKey: 'history:toast.deleteFailed' });
  });
});

describe('runCleanup', () => {
  beforeEach(async () => {
    await saveConversationWithAudio('old', { ageHours: 48 });
    await saveConversationWithAudio('recent', { ageHours: 22 });
  });

  test('deletes only the audio of expired conversations', async () => {
    await setCleanupDays(1);

    await history.runCleanup();

    expect(await files.list('document')).toEqual(['recent.mp3']);
  });

  test('deletes nothing when the period is never', async () => {
    await history.runCleanup();

    expect(await loadConversation('old')).not.toBeNull();
  });

  test('keeps the open conversation', async () => {
    await setCleanupDays(1);

    await history.runCleanup({ openConversationId: 'old' });

    expect(await loadConversation('old')).not.toBeNull();
  });

  test('deletes orphan files', async () => {
    for (let index = 0; index < 250; index += 1) files.addFile('document', `orphan-${index}.mp3`);

    await history.runCleanup();

    expect(await files.list('document')).toEqual(['old.mp3', 'recent.mp3']);
  });

  test('deletes orphan files when the disk is too full to rebuild the database', async () => {
    await setCleanupDays(1);
    files.addFile('document', 'orphan.mp3');
    jest.spyOn(services.database, 'runStatement').mockRejectedValue(new Error('disk is full'));

    await history.runCleanup();

    expect(await files.list('document')).toEqual(['recent.mp3']);
  });

  test('runs when the app returns to the foreground', async () => {
    await setCleanupDays(1);

    adapters.appState.emit('background');
    adapters.appState.emit('active');

    await waitFor(async () => expect(await loadConversation('old')).toBeNull());
  });

  test.each([
    [0, 0],
    [1, 1],
    [7, 0],
  ])('with a period of %i days would delete %i', async (cleanupDays, expectedCount) => {
    expect(await history.countExpiredConversations(cleanupDays)).toBe(expectedCount);
  });
});
