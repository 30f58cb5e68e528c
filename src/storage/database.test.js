import { createSqlJsDatabase } from '../../test/createSqlJsDatabase';
import { prepareDatabase } from './database';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT);';
const insertNote = (text) => (connection) =>
  connection.runAsync('INSERT INTO notes (text) VALUES (?)', [text]);

async function createDatabaseWithNote() {
  const connection = await createSqlJsDatabase();
  const database = await prepareDatabase(connection, [CREATE_NOTES]);
  await database.runTransaction(insertNote('first'));
  return { connection, database };
}

it('applies only the migrations that a database lacks', async () => {
  const { connection } = await createDatabaseWithNote();

  const database = await prepareDatabase(connection, [
    CREATE_NOTES,
    'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1;',
  ]);

  expect(await database.getAll('SELECT * FROM notes')).toEqual([{ text: 'first', rank: 1 }]);
});

it('deletes nothing when a migration fails', async () => {
  const { connection, database } = await createDatabaseWithNote();
  const migrations = [CREATE_NOTES, 'DELETE FROM notes; SELECT * FROM missing;'];

  await expect(prepareDatabase(connection, migrations)).rejects.toThrow('no such table');

  expect(await database.getAll('SELECT * FROM notes')).toEqual([{ text: 'first' }]);
});

it('commits a transaction that overlaps a failing one', async () => {
  const { database } = await createDatabaseWithNote();

  await Promise.allSettled([
    database.runTransaction((connection) => connection.execAsync('DELETE FROM notes; INVALID')),
    database.runTransaction(insertNote('second')),
  ]);

  expect(await database.getAll('SELECT * FROM notes')).toEqual([
    { text: 'first' },
    { text: 'second' },
  ]);
});
