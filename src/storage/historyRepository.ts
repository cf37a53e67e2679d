import type { StateChange } from '../domain/village/villageRecord';
import { recordDailyProgress } from './dailyProgressRepository';
import type { SqlConnection } from './database';
import { recordHelperShifts } from './helperShiftRepository';
import { recordUpgrades } from './upgradeLogRepository';

/** Runs in the transaction of every change to a village's state. */
export async function recordHistory(connection: SqlConnection, change: StateChange): Promise<void> {
  await recordDailyProgress(connection, change);
  await recordUpgrades(connection, change);
  await recordHelperShifts(connection, change);
}
