import { FakeSqlConnection } from '@test/fakes/core/sqlConnection';
import { migrateDatabase } from './migrateDatabase';

const FIRST_MIGRATION = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('kept')"];
const SECOND_MIGRATION = ['ALTER TABLE notes ADD rank INTEGER DEFAULT 1'];

async function openMigratedConnection(migrations: string[][]) {
  const connection = new FakeSqlConnection();
  await migrateDatabase(connection, migrations);
  return connection;
}

it('applies only the pending migrations', async () => {
  const connection = await openMigratedConnection([FIRST_MIGRATION]);

  await migrateDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await connection.execute('SELECT * FROM notes')).toEqual([['kept', 1]]);
});

it('leaves the database unchanged when a migration fails', async () => {
  const connection = await openMigratedConnection([FIRST_MIGRATION]);

  await expect(
    migrateDatabase(connection, [FIRST_MIGRATION, ['DELETE FROM notes', 'NOT SQL']]),
  ).rejects.toThrow();

  expect(await connection.execute('SELECT * FROM notes')).toEqual([['kept']]);
});

it('refuses a database from a newer version', async () => {
  const connection = await openMigratedConnection([FIRST_MIGRATION, SECOND_MIGRATION]);

  await expect(migrateDatabase(connection, [FIRST_MIGRATION])).rejects.toThrow('newer version of Farstride');
});
