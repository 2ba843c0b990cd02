import type { SqlConnection } from '@/ports/sql';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite may already have rolled back. The original error is the one to report.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
