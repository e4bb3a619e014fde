import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import { createDatabase } from './database';

jest.mock('react-native-nitro-sqlite', () => ({
  open: jest.fn(),
  NitroSQLite: { native: { drop: jest.fn() } },
}));

const drop = jest.mocked(NitroSQLite.native.drop);
const connection = {
  close: jest.fn(),
  executeAsync: jest.fn(),
  executeBatchAsync: jest.fn(),
};

const throwError = (message: string) => () => {
  throw new Error(message);
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(open).mockReturnValue(connection as never);
  connection.executeAsync.mockResolvedValue({ rows: { _array: [{ id: 1 }] } });
});

test('does not open the database before the first call', () => {
  createDatabase();
  expect(open).not.toHaveBeenCalled();
});

test('opens the database once for concurrent calls', async () => {
  const { query } = createDatabase();
  await Promise.all([query('SELECT 1'), query('SELECT 2')]);
  expect(jest.mocked(open).mock.calls).toEqual([[{ name: 'misbah.db' }]]);
});

test('retries a failed open on the next call', async () => {
  jest.mocked(open).mockImplementationOnce(throwError('unable to open'));
  const { query } = createDatabase();
  await expect(query('SELECT 1')).rejects.toThrow('unable to open');
  await expect(query('SELECT 1')).resolves.toHaveLength(1);
});

test('query binds the parameters and returns the rows', async () => {
  expect(await createDatabase().query('SELECT ?', [1])).toEqual([{ id: 1 }]);
  expect(connection.executeAsync).toHaveBeenCalledWith('SELECT ?', [1]);
});

describe('runTransaction', () => {
  test('sends one batch and omits empty parameter lists', async () => {
    await createDatabase().runTransaction([
      { sql: 'INSERT INTO a VALUES (?)', params: [null] },
      { sql: 'PRAGMA user_version = 2', params: [] },
    ]);
    expect(connection.executeBatchAsync.mock.calls).toStrictEqual([
      [
        [
          { query: 'INSERT INTO a VALUES (?)', params: [null] },
          { query: 'PRAGMA user_version = 2' },
        ],
      ],
    ]);
  });

  test('sends no empty batch', async () => {
    await createDatabase().runTransaction([]);
    expect(connection.executeBatchAsync).not.toHaveBeenCalled();
  });

  test('rejects when the batch fails', async () => {
    connection.executeBatchAsync.mockRejectedValueOnce(
      new Error('disk is full'),
    );
    await expect(
      createDatabase().runTransaction([{ sql: 'DELETE FROM a' }]),
    ).rejects.toThrow('disk is full');
  });
});

describe('deleteDatabase', () => {
  test('closes the connection only after a running query', async () => {
    const { query, deleteDatabase } = createDatabase();
    const calls: string[] = [];
    connection.close.mockImplementationOnce(() => calls.push('close'));
    connection.executeAsync.mockImplementationOnce(async () => {
      await new Promise(resolve => setTimeout(resolve));
      calls.push('query');
      return { rows: { _array: [] } };
    });
    await Promise.all([query('SELECT 1'), deleteDatabase()]);
    expect(calls).toEqual(['query', 'close']);
  });

  test('makes the next call open a new database', async () => {
    const { query, deleteDatabase } = createDatabase();
    await Promise.all([query('SELECT 1'), deleteDatabase(), query('SELECT 1')]);
    expect(open).toHaveBeenCalledTimes(2);
  });

  test('deletes the file without opening it', async () => {
    await createDatabase().deleteDatabase();
    expect(drop).toHaveBeenCalledWith('misbah.db');
    expect(open).not.toHaveBeenCalled();
  });

  test('accepts a missing file', async () => {
    drop.mockImplementationOnce(
      throwError('Database file not found: misbah.db'),
    );
    await expect(createDatabase().deleteDatabase()).resolves.toBeUndefined();
  });

  test('rejects on any other error', async () => {
    drop.mockImplementationOnce(throwError('I/O error'));
    await expect(createDatabase().deleteDatabase()).rejects.toThrow(
      'I/O error',
    );
  });
});
