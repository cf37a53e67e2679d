import { lightFormat } from 'date-fns/lightFormat';
import { calculateBaseProgress } from '../domain/progress/baseProgress';
import { resolveState } from '../domain/village/resolveState';
import type { StateChange } from '../domain/village/villageRecord';
import type { SqlConnection } from './database';
import { dailyProgressTable } from './tables/historyTables';
import { upsertVillageRows } from './villageRows';

/** Runs in the transaction of every change to a village's state. */
export async function recordHistory(connection: SqlConnection, change: StateChange): Promise<void> {
  const state = resolveState(change.after.state, change.changedAt);
  await upsertVillageRows(connection, dailyProgressTable, change.after.village.id, [
    {
      date: lightFormat(change.changedAt, 'yyyy-MM-dd'),
      percentHome: calculateBaseProgress(state, 'home').percent,
      percentBuilder: calculateBaseProgress(state, 'builder').percent,
    },
  ]);
}
