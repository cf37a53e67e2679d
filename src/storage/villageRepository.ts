import { DEFAULT_SETTINGS } from '../domain/village/settings';
import type { VillagePatch, VillageRecord } from '../domain/village/villageRecord';
import type { SqlConnection } from './database';
import { readRows, upsertRows, type Table, type TableRow } from './table';
import { RECORD_TABLES, villagesTable } from './tables/recordTables';
import { replaceVillageRows, readRowsByVillage } from './villageRows';

export async function loadVillageRecords(connection: SqlConnection): Promise<VillageRecord[]> {
  const villages = await readRows(connection, villagesTable);
  const getStructures = await readRowsByVillage(connection, RECORD_TABLES.structures);
  const getTimers = await readRowsByVillage(connection, RECORD_TABLES.timers);
  const getBoosts = await readRowsByVillage(connection, RECORD_TABLES.boosts);
  const getCooldowns = await readRowsByVillage(connection, RECORD_TABLES.cooldowns);
  const getSettings = await readRowsByVillage(connection, RECORD_TABLES.settings);
  const getPriorities = await readRowsByVillage(connection, RECORD_TABLES.priorities);
  const getArmies = await readRowsByVillage(connection, RECORD_TABLES.armies);
  const getReminders = await readRowsByVillage(connection, RECORD_TABLES.reminders);
  const getMissions = await readRowsByVillage(connection, RECORD_TABLES.missions);
  return villages.map((village) => ({
    village,
    state: {
      structures: getStructures(village.id),
      timers: getTimers(village.id),
      boosts: getBoosts(village.id),
      cooldowns: getCooldowns(village.id),
    },
    settings: getSettings(village.id)[0] ?? DEFAULT_SETTINGS,
    priorities: getPriorities(village.id),
    armies: getArmies(village.id),
    reminders: getReminders(village.id),
    missions: getMissions(village.id),
  }));
}

/** Writes the parts that `patch` contains. A whole record is a valid patch and creates the village. */
export async function saveVillagePatch(
  connection: SqlConnection,
  villageId: string,
  patch: VillagePatch,
): Promise<void> {
  async function savePart<Row extends TableRow>(table: Table<Row>, rows?: Row[]): Promise<void> {
    if (rows) {
      await replaceVillageRows(connection, table, villageId, rows);
    }
  }

  if (patch.village) {
    await upsertRows(connection, villagesTable, [patch.village]);
  }
  await savePart(RECORD_TABLES.structures, patch.state?.structures);
  await savePart(RECORD_TABLES.timers, patch.state?.timers);
  await savePart(RECORD_TABLES.boosts, patch.state?.boosts);
  await savePart(RECORD_TABLES.cooldowns, patch.state?.cooldowns);
  await savePart(RECORD_TABLES.settings, patch.settings && [patch.settings]);
  await savePart(RECORD_TABLES.priorities, patch.priorities);
  await savePart(RECORD_TABLES.armies, patch.armies);
  await savePart(RECORD_TABLES.reminders, patch.reminders);
  await savePart(RECORD_TABLES.missions, patch.missions);
}

/** Foreign keys delete the village's rows in every other table. */
export async function deleteVillageRecord(
  connection: SqlConnection,
  villageId: string,
): Promise<void> {
  await connection.runAsync('DELETE FROM villages WHERE id = ?', [villageId]);
}
