import type { SqlConnection, SqlStatement, SqlValue } from '../platform';

type Row = Record<string, SqlValue>;

export interface Repository<Entity> {
  listAll(): Promise<Entity[]>;
  /** Inserts `entities` in one transaction, replacing rows that have the same key. */
  save(...entities: Entity[]): Promise<void>;
  remove(...keys: string[]): Promise<void>;
  replaceAll(entities: Entity[]): Promise<void>;
}

/** Columns are named after the entity's fields. SQLite has no boolean or list type, so those fields are declared. */
interface TableDefinition<Entity> {
  table: string;
  key: keyof Entity & string;
  orderBy?: keyof Entity & string;
  booleanFields?: (keyof Entity & string)[];
  jsonFields?: (keyof Entity & string)[];
}

export function createRepository<Entity extends object>(
  database: SqlConnection,
  {
    table,
    key,
    orderBy = key,
    booleanFields = [],
    jsonFields = [],
  }: TableDefinition<Entity>,
): Repository<Entity> {
  const encodeRow = (entity: Entity): Row => ({
    ...entity,
    ...Object.fromEntries(
      booleanFields.map(field => [field, Number(entity[field])]),
    ),
    ...Object.fromEntries(
      jsonFields.map(field => [field, JSON.stringify(entity[field])]),
    ),
  });

  const decodeRow = (row: Row): Entity => ({
    ...(row as Entity),
    ...Object.fromEntries(
      booleanFields.map(field => [field, row[field] === 1]),
    ),
    ...Object.fromEntries(
      jsonFields.map(field => [field, JSON.parse(String(row[field]))]),
    ),
  });

  const buildInsert = (entity: Entity): SqlStatement => {
    const row = encodeRow(entity);
    const columns = Object.keys(row);
    return {
      sql: `INSERT OR REPLACE INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
      params: Object.values(row),
    };
  };

  return {
    listAll: async () =>
      (
        await database.query<Row>(
          `SELECT * FROM ${table} ORDER BY ${orderBy}, ${key}`,
        )
      ).map(decodeRow),
    save: (...entities) => database.runTransaction(entities.map(buildInsert)),
    remove: (...keys) =>
      database.runTransaction([
        {
          sql: `DELETE FROM ${table} WHERE ${key} IN (${keys.map(() => '?').join(', ')})`,
          params: keys,
        },
      ]),
    replaceAll: entities =>
      database.runTransaction([
        { sql: `DELETE FROM ${table}` },
        ...entities.map(buildInsert),
      ]),
  };
}
