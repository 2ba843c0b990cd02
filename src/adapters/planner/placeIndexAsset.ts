import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '@/ports/sql';
import { createSqlConnection } from '../core/sqliteConnection';

/** Opens the bundled index in memory, so that the phone stores no second copy that could go stale. */
export async function openPlaceIndex(readFile: (uri: string) => Promise<Uint8Array>): Promise<SqlConnection> {
  const [asset] = await Asset.loadAsync(require('@assets/places-v1.db'));
  if (!asset.localUri) throw new Error(`Asset ${asset.name} has no localUri after loading`);
  return createSqlConnection(await deserializeDatabaseAsync(await readFile(asset.localUri)));
}
