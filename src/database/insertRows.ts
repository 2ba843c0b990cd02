import { getTableColumns } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { splitIntoChunks } from '@/utils/array';
import type { Queries } from './database';

/** Well below SQLite's limit of 32,766 bound parameters per statement. */
const MAX_PARAMETER_COUNT = 4000;

/** Inserts any number of rows, including none. Call it in a transaction to make it atomic. */
export async function insertRows<Table extends SQLiteTable>(
  queries: Queries,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  const columnCount = Object.keys(getTableColumns(table)).length;
  for (const chunk of splitIntoChunks(rows, Math.floor(MAX_PARAMETER_COUNT / columnCount))) {
    await queries.insert(table).values(chunk);
  }
}
