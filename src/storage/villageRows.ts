import { groupBy } from '../utils/collections';
import type { SqlConnection } from './database';
import { decodeRow, readRows, upsertRows, type Table, type TableRow } from './table';

// These functions serve the tables in VILLAGE_TABLES, whose schemas omit the villageId column.

export function readVillageRows<Row extends TableRow>(
  connection: SqlConnection,
  table: Table<Row>,
  villageId: string,
): Promise<Row[]> {
  return readRows(connection, table, 'WHERE villageId = ? ORDER BY rowid', [villageId]);
}

/** Reads the whole table in one query and returns a lookup of each village's rows. */
export async function readRowsByVillage<Row extends TableRow>(
  connection: SqlConnection,
  table: Table<Row>,
): Promise<(villageId: string) => Row[]> {
  const storedRows = await connection.getAllAsync(`SELECT * FROM ${table.name} ORDER BY rowid`, []);
  const rowsByVillageId = groupBy(storedRows, (row) => row.villageId);
  return (villageId) => rowsByVillageId.get(villageId)?.map((row) => decodeRow(table, row)) ?? [];
}

export function upsertVillageRows<Row extends TableRow>(
  connection: SqlConnection,
  table: Table<Row>,
  villageId: string,
  rows: Row[],
): Promise<void> {
  return upsertRows(connection, table, rows, { villageId });
}

export async function replaceVillageRows<Row extends TableRow>(
  connection: SqlConnection,
  table: Table<Row>,
  villageId: string,
  rows: Row[],
): Promise<void> {
  await connection.runAsync(`DELETE FROM ${table.name} WHERE villageId = ?`, [villageId]);
  await upsertVillageRows(connection, table, villageId, rows);
}
