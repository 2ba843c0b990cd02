import { deserializeDatabaseAsync } from 'expo-sqlite';
import { TEST_ORIGIN } from '@test/factories/geo';
import { createPlannerAdapters } from '.';

const mockFiles: Record<string, Uint8Array> = { 'file:///cache/places.db': new Uint8Array([1, 2, 3]) };

jest.mock('@assets/places-v1.db', () => 1);
jest.mock('expo-asset', () => ({
  Asset: { loadAsync: async () => [{ localUri: 'file:///cache/places.db' }] },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ bytes: async () => mockFiles[uri] })),
}));
jest.mock('expo-sqlite', () => ({ deserializeDatabaseAsync: jest.fn() }));
jest.mock('../core/sqliteConnection', () => ({ createSqlConnection: () => ({ execute: async () => [] }) }));

it('opens the bytes of the bundled asset as the place index', async () => {
  await createPlannerAdapters().placeSearch.findPlaces('oslo', TEST_ORIGIN);

  expect(deserializeDatabaseAsync).toHaveBeenCalledWith(new Uint8Array([1, 2, 3]));
});
