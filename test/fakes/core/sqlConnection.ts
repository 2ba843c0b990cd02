import initSqlJs, { type Database } from 'sql.js';
import type { SqlConnection, SqlValue } from '@/ports/sql';

/** Real SQLite in memory. Its content survives `close`, like a file. */
export class FakeSqlConnection implements SqlConnection {
  readonly executedStatements: string[] = [];
  /** Statements that match are rejected, as on a full disk. */
  failurePattern: RegExp | null = null;
  /** The database file to open. Set it before the first statement. */
  initialFile: Uint8Array | undefined;
  private database: Promise<Database> | undefined;

  async execute(sql: string, params: SqlValue[] = []) {
    const database = await this.getDatabase();
    this.executedStatements.push(sql);
    if (this.failurePattern?.test(sql)) throw new Error('database or disk is full');
    return database.exec(sql, params)[0]?.values ?? [];
  }

  async close() {}

  /** Returns the database file. sql.js reopens the database, which resets its pragmas. */
  async exportFile() {
    return (await this.getDatabase()).export();
  }

  private getDatabase() {
    this.database ??= initSqlJs().then((sqlJs) => new sqlJs.Database(this.initialFile));
    return this.database;
  }
}
