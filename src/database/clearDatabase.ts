import { sql } from 'drizzle-orm';
import type { Database } from './database';

/** Deletes every row, then rewrites the file and truncates the WAL so that no deleted content remains. */
export async function clearDatabase({ queries, runTransaction }: Database): Promise<void> {
  await runTransaction(async (transaction) => {
    await transaction.run(sql`PRAGMA defer_foreign_keys = ON`);
    const tables = await transaction.values<[string]>(
      sql`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'`,
    );
    for (const [tableName] of tables) await transaction.run(sql`DELETE FROM ${sql.identifier(tableName)}`);
  });
  await queries.run(sql`VACUUM`);
  await queries.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
