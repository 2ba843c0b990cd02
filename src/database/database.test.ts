import { sql } from 'drizzle-orm';
import { FakeSqlConnection } from '@test/fakes/core/sqlConnection';
import { flushPromises } from '@test/waitUntil';
import { openDatabase } from './database';

async function openNotesDatabase() {
  const connection = new FakeSqlConnection();
  const database = await openDatabase(connection);
  await connection.execute('CREATE TABLE notes (text TEXT)');
  return { connection, database };
}

it('enforces foreign keys', async () => {
  const { connection } = await openNotesDatabase();

  expect(await connection.execute('PRAGMA foreign_keys')).toEqual([[1]]);
});

it('rolls back a transaction that rejects', async () => {
  const { connection, database } = await openNotesDatabase();

  const result = database.runTransaction(async (transaction) => {
    await transaction.run(sql`INSERT INTO notes VALUES ('inside')`);
    throw new Error('write failed');
  });

  await expect(result).rejects.toThrow('write failed');
  expect(await connection.execute('SELECT text FROM notes')).toEqual([]);
});

it('keeps a concurrent statement out of a transaction that rolls back', async () => {
  const { connection, database } = await openNotesDatabase();

  await Promise.allSettled([
    database.runTransaction(async () => {
      await flushPromises();
      throw new Error('write failed');
    }),
    database.queries.run(sql`INSERT INTO notes VALUES ('outside')`),
  ]);

  expect(await connection.execute('SELECT text FROM notes')).toEqual([['outside']]);
});
