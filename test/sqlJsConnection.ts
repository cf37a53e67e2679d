import initSqlJs from 'sql.js/dist/sql-wasm.js';
import type { SqlConnection } from '../src/storage/database';

/** An in-memory SQLite database. `failOn` makes the statements that match a pattern throw. */
export async function createSqlJsConnection() {
  const database = new (await initSqlJs()).Database();
  let failingPattern: RegExp | null = null;

  async function runStatement(sql: string, parameters?: unknown[]) {
    if (failingPattern?.test(sql)) {
      throw new Error('database or disk is full');
    }
    const [result] = database.exec(sql, parameters);
    return (result?.values ?? []).map((values) =>
      Object.fromEntries(result.columns.map((column, index) => [column, values[index]])),
    );
  }

  const connection: SqlConnection = {
    execAsync: async (sql) => void (await runStatement(sql)),
    runAsync: runStatement,
    getAllAsync: runStatement,
  };
  return {
    ...connection,
    failOn(pattern: RegExp | null) {
      failingPattern = pattern;
    },
  };
}

/** Returns the rows of every table, keyed by table name. */
export async function dumpDatabase(connection: SqlConnection) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  const entries = tables.map(async ({ name }) => [
    name,
    await connection.getAllAsync(`SELECT * FROM ${name}`, []),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
