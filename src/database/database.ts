import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection, SqlValue } from '@/ports/sql';
import { migrateDatabase } from './migrateDatabase';
import migrations from './migrations/statements.json';
import { runInTransaction } from './runInTransaction';

/** Drizzle's query builder. Repository functions take it as their first parameter. */
export type Queries = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export interface Database {
  /** Each statement waits for a running transaction, so using it inside `runTransaction` deadlocks. */
  queries: Queries;
  /** Runs `work` with exclusive access to the connection, and rolls back when it rejects. */
  runTransaction<Result>(work: (transaction: Queries) => Promise<Result>): Promise<Result>;
  getSizeBytes(): Promise<number>;
  close(): Promise<void>;
}

function createQueries(execute: SqlConnection['execute']): Queries {
  return drizzle(
    async (sql, params: SqlValue[], method) => {
      const rows = await execute(sql, params);
      return { rows: method === 'get' ? rows[0] : rows };
    },
    // The proxy driver reads `casing` only from its third parameter.
    undefined,
    { casing: 'snake_case' },
  );
}

/** Configures and migrates the database. On failure it closes `connection` and leaves the file unchanged. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    // Returns the space of deleted maps and runs to the phone. It takes effect only before the first write.
    await connection.execute('PRAGMA auto_vacuum = FULL');
    await connection.execute('PRAGMA journal_mode = WAL');
    await migrateDatabase(connection, migrations);
    // Enabled after migrating: a migration that rebuilds a table must not cascade its DROP TABLE.
    await connection.execute('PRAGMA foreign_keys = ON');
  } catch (error) {
    await connection.close();
    throw error;
  }

  const mutex = new Mutex();
  const transaction = createQueries((sql, params) => connection.execute(sql, params));
  return {
    queries: createQueries((sql, params) => mutex.runExclusive(() => connection.execute(sql, params))),
    runTransaction: (work) => mutex.runExclusive(() => runInTransaction(connection, () => work(transaction))),
    getSizeBytes: () =>
      mutex.runExclusive(async () => {
        const [[pageCount]] = await connection.execute('PRAGMA page_count');
        const [[pageSize]] = await connection.execute('PRAGMA page_size');
        return Number(pageCount) * Number(pageSize);
      }),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
