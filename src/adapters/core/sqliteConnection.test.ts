import { openSqliteConnection } from './sqliteConnection';

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ prepareAsync: async () => mockStatement }),
}));

beforeEach(() => jest.clearAllMocks());

it('returns rows as arrays of column values', async () => {
  mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [[1, 'a']] });
  const connection = await openSqliteConnection('test.db');

  expect(await connection.execute('SELECT ?, ?', [1, 'a'])).toEqual([[1, 'a']]);
});

it('finalizes a statement that fails', async () => {
  mockStatement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  const connection = await openSqliteConnection('test.db');

  await expect(connection.execute('INSERT INTO notes VALUES (1)')).rejects.toThrow('disk is full');

  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});
