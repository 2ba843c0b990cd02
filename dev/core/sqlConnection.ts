import { APP_DATABASE_NAME, openSqliteConnection } from '@/adapters/core/sqliteConnection';
import type { SqlConnection } from '@/ports/sql';
import { deviceStore } from './device';

const SLOW_STATEMENT_DELAY_MS = 3000;

/** Opens the real SQLite adapter, with the faults that the dev panel selects. */
export async function openPreviewConnection(): Promise<SqlConnection> {
  const connection = await openSqliteConnection(APP_DATABASE_NAME);
  // A browser has no shared memory, so WAL mode needs an exclusive lock. Flushing is slow there.
  await connection.execute('PRAGMA locking_mode = EXCLUSIVE');
  await connection.execute('PRAGMA synchronous = OFF');
  // A fault affects one launch only, because the panel is not shown until the database is open.
  const failsToOpen = deviceStore.getState().storage === 'failing';
  deviceStore.setState({ storage: 'working' });

  return {
    close: () => connection.close(),
    async execute(sql, params) {
      const { storage } = deviceStore.getState();
      if (failsToOpen || storage === 'failing') throw new Error('Simulated disk I/O error');
      if (storage === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_STATEMENT_DELAY_MS));
      return connection.execute(sql, params);
    },
  };
}
