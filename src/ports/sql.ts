export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  /** Executes one statement and returns its rows as arrays of column values. */
  execute(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
