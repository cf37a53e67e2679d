import type { Clan } from '../domain/clans/clan';
import type { SqlConnection } from './database';
import { readRows, upsertRows } from './table';
import { clansTable } from './tables/profileTables';

export function readClans(connection: SqlConnection): Promise<Clan[]> {
  return readRows(connection, clansTable);
}

export function saveClan(connection: SqlConnection, clan: Clan): Promise<void> {
  return upsertRows(connection, clansTable, [clan]);
}

export async function deleteUnfollowedClans(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM clans WHERE followed = 0', []);
}
