import type { Database, SqlJsStatic } from 'sql.js';
import type {
  SettingsStorage,
  SqlConnection,
  SqlValue,
} from '../../libs/platform';
import type { Phone } from './phone-state';

/** Where the fakes keep their data: `localStorage` in the browser, a map under Jest. */
export type Disk = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

const DATABASE_KEY = 'preview.database';

function assertDiskHasSpace(phone: Phone): void {
  if (phone.getState().isDiskFull) {
    throw new Error('database or disk is full');
  }
}

export function createFakeSettingsStorage(
  phone: Phone,
  disk: Disk,
): SettingsStorage {
  return {
    getItem: async key => disk.getItem(key),
    setItem: async (key, value) => {
      assertDiskHasSpace(phone);
      disk.setItem(key, value);
    },
    removeItem: async key => disk.removeItem(key),
  };
}

/** Real SQLite in memory. With a `disk`, each transaction is saved to it. */
export function createFakeDatabase(
  phone: Phone,
  sqlJs: SqlJsStatic,
  disk?: Disk,
): SqlConnection {
  const savedFile = disk?.getItem(DATABASE_KEY);
  let database = new sqlJs.Database(
    savedFile
      ? Uint8Array.from(atob(savedFile), character => character.charCodeAt(0))
      : undefined,
  );

  const openDatabase = (): Database => {
    if (phone.getState().isDatabaseUnreadable) {
      throw new Error('file is not a database');
    }
    return database;
  };

  return {
    query: async <Row>(sql: string, params?: SqlValue[]) => {
      const [result] = openDatabase().exec(sql, params);
      return (result?.values ?? []).map(
        values =>
          Object.fromEntries(
            result.columns.map((column, index) => [column, values[index]]),
          ) as Row,
      );
    },
    runTransaction: async statements => {
      assertDiskHasSpace(phone);
      openDatabase().run('BEGIN');
      try {
        statements.forEach(({ sql, params }) => database.run(sql, params));
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
      disk?.setItem(
        DATABASE_KEY,
        btoa(
          Array.from(database.export(), byte => String.fromCharCode(byte)).join(
            '',
          ),
        ),
      );
    },
    deleteDatabase: async () => {
      database = new sqlJs.Database();
      disk?.removeItem(DATABASE_KEY);
      phone.update({ isDatabaseUnreadable: false });
    },
  };
}
