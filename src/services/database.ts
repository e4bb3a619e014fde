import { Mutex } from 'async-mutex';
import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type {
  SqlConnection,
  SqlStatement,
  SqlValue,
} from '../../libs/platform';

const DATABASE_NAME = 'misbah.db';

/** The native side can read `params: []` as zero parameter rows and skip the statement. */
function toBatchCommand({ sql, params }: SqlStatement) {
  return params?.length ? { query: sql, params } : { query: sql };
}

function deleteDatabaseFile() {
  try {
    NitroSQLite.native.drop(DATABASE_NAME);
  } catch (error) {
    if (!String(error).includes('Database file not found')) {
      throw error;
    }
  }
}

export function createDatabase(): SqlConnection {
  // `close` is synchronous and throws while an asynchronous call is queued.
  const mutex = new Mutex();
  let connection: NitroSQLiteConnection | undefined;

  function getConnection() {
    connection ??= open({ name: DATABASE_NAME });
    return connection;
  }

  return {
    query: <Row>(sql: string, params?: SqlValue[]) =>
      mutex.runExclusive(async () => {
        const result = await getConnection().executeAsync(sql, params);
        return result.rows._array as Row[];
      }),

    // A batch is one native transaction that rolls back on failure. An empty batch throws.
    runTransaction: statements =>
      mutex.runExclusive(async () => {
        if (statements.length > 0) {
          await getConnection().executeBatchAsync(
            statements.map(toBatchCommand),
          );
        }
      }),

    deleteDatabase: () =>
      mutex.runExclusive(() => {
        connection?.close();
        connection = undefined;
        deleteDatabaseFile();
      }),
  };
}
