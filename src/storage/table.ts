import { z } from 'zod';
import type { SqlConnection, SqlValue } from './database';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 500;

export type TableRow = Record<string, unknown>;

/** Maps a SQL table to a schema whose fields have the names of the columns. */
export interface Table<Row extends TableRow = TableRow> {
  name: string;
  schema: z.ZodType<Row>;
  booleanColumns: string[];
  /** Arrays and objects are stored as JSON text. */
  jsonColumns: string[];
}

function isJsonField(field: unknown): boolean {
  return (
    field instanceof z.ZodArray ||
    field instanceof z.ZodObject ||
    field instanceof z.ZodDiscriminatedUnion
  );
}

export function defineTable<Row extends TableRow>(
  name: string,
  schema: z.ZodType<Row> & { shape: object },
): Table<Row> {
  const fields = Object.entries(schema.shape);
  return {
    name,
    schema,
    booleanColumns: fields.filter(([, field]) => field instanceof z.ZodBoolean).map(([key]) => key),
    jsonColumns: fields.filter(([, field]) => isJsonField(field)).map(([key]) => key),
  };
}

function encodeValue(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') {
    return value;
  }
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

export function decodeRow<Row extends TableRow>(table: Table<Row>, storedRow: TableRow): Row {
  const row = { ...storedRow };
  for (const column of table.booleanColumns) {
    row[column] = row[column] === 1;
  }
  for (const column of table.jsonColumns) {
    row[column] = JSON.parse(String(row[column]));
  }
  return table.schema.parse(row);
}

/** `clause` is SQL from the source code. Values go in `parameters`. */
export async function readRows<Row extends TableRow>(
  connection: SqlConnection,
  table: Table<Row>,
  clause = 'ORDER BY rowid',
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const rows = await connection.getAllAsync(`SELECT * FROM ${table.name} ${clause}`, parameters);
  return rows.map((row) => decodeRow(table, row));
}

/**
 * Validates and inserts `rows`, each with the additional `sharedValues`. A row whose key exists is
 * updated in place if it differs, which leaves the rows that reference it intact.
 */
export async function upsertRows<Row extends TableRow>(
  connection: SqlConnection,
  table: Table<Row>,
  rows: Row[],
  sharedValues: TableRow = {},
): Promise<void> {
  const fullRows = rows.map((row): TableRow => ({ ...table.schema.parse(row), ...sharedValues }));
  const columns = Object.keys(fullRows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join()})`;
  const columnList = `(${columns.join()})`;
  const newValues = `(${columns.map((column) => `excluded.${column}`).join()})`;
  for (let offset = 0; offset < fullRows.length; offset += INSERT_BATCH_SIZE) {
    const batch = fullRows.slice(offset, offset + INSERT_BATCH_SIZE);
    await connection.runAsync(
      `INSERT INTO ${table.name} ${columnList} VALUES ${batch.map(() => placeholders).join()}
       ON CONFLICT DO UPDATE SET ${columnList} = ${newValues} WHERE ${columnList} IS NOT ${newValues}`,
      batch.flatMap((row) => columns.map((column) => encodeValue(row[column]))),
    );
  }
}
