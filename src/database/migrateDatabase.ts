import type { SqlConnection } from '@/ports/sql';
import { UserFacingError } from '@/utils/errors';
import { runInTransaction } from './runInTransaction';

/** Applies the pending `migrations`, each a list of statements. `user_version` counts the applied ones. */
export async function migrateDatabase(connection: SqlConnection, migrations: string[][]): Promise<void> {
  const [[userVersion]] = await connection.execute('PRAGMA user_version');
  const appliedCount = Number(userVersion);
  if (appliedCount === migrations.length) return;
  if (appliedCount > migrations.length) {
    throw new UserFacingError(
      'Your data was saved by a newer version of Farstride. Update the app to open it.',
    );
  }

  await runInTransaction(connection, async () => {
    for (const statement of migrations.slice(appliedCount).flat()) await connection.execute(statement);
    await connection.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
