import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/ports/sql';

export const APP_DATABASE_NAME = 'farstride.db';

export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  return createSqlConnection(await openDatabaseAsync(databaseName));
}

export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    async execute(sql, params = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
