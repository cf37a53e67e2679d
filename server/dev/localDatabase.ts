import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://buildkeep:buildkeep@localhost:5432/buildkeep';
const CONNECTION_TIMEOUT_MS = 5000;

dotenv.config({ quiet: true });

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns DATABASE_URL or its local default, or the URL of `databaseName` on the same server. */
export function getLocalDatabaseUrl(databaseName?: string): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  return databaseName ? replaceDatabaseName(databaseUrl, databaseName) : databaseUrl;
}

async function queryServer(
  databaseUrl: string,
  sql: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryServer(databaseUrl, `DROP DATABASE IF EXISTS ${identifier}`);
}

export async function runMigrations(databaseUrl: string, direction: 'up' | 'down'): Promise<void> {
  await runner({
    databaseUrl,
    direction,
    count: Infinity,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    migrationsTable: 'pgmigrations',
    singleTransaction: true,
    log: () => {},
  });
}

/** Creates the database if it is missing, then migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryServer(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await queryServer(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
  await runMigrations(databaseUrl, 'up');
}
