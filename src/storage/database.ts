import pLimit from 'p-limit';
import { MIGRATIONS } from './migrations';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync(sql: string, parameters: SqlValue[]): Promise<Record<string, unknown>[]>;
}

export interface Database {
  /** True on the first launch after an install. */
  isNew: boolean;
  /** Transactions run one at a time. `work` must not start another one. */
  runTransaction<Result>(work: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
}

/** The database was written by a later version of the app. */
export class NewerSchemaError extends Error {}

async function runInTransaction<Result>(
  connection: SqlConnection,
  work: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await work(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(
  connection: SqlConnection,
  migrations: string[],
  version: number,
): Promise<void> {
  if (version > migrations.length) {
    throw new NewerSchemaError(`user_version is ${version}, expected at most ${migrations.length}`);
  }
  for (const [index, sql] of migrations.entries()) {
    if (index >= version) {
      await runInTransaction(connection, () =>
        connection.execAsync(`${sql} PRAGMA user_version = ${index + 1};`),
      );
    }
  }
}

export async function openDatabase(
  connection: SqlConnection,
  migrations: string[] = MIGRATIONS,
): Promise<Database> {
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  const [row] = await connection.getAllAsync('PRAGMA user_version', []);
  const version = Number(row?.user_version);
  await applyMigrations(connection, migrations, version);
  const runExclusive = pLimit(1);
  return {
    isNew: version === 0,
    runTransaction: (work) => runExclusive(() => runInTransaction(connection, work)),
  };
}
