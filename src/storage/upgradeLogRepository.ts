import { finishedUpgradeSchema, type FinishedUpgrade } from '../domain/history/upgradeEntry';
import { reconcileStep } from '../domain/history/upgradeLog';
import { listAffectedSteps } from '../domain/history/upgradeSteps';
import type { Mission } from '../domain/missions/mission';
import type { StateChange } from '../domain/village/villageRecord';
import { groupBy } from '../utils/collections';
import type { SqlConnection } from './database';
import { readRows } from './table';
import { upgradeLogTable } from './tables/historyTables';
import { upsertVillageRows } from './villageRows';

export async function recordUpgrades(
  connection: SqlConnection,
  change: StateChange,
): Promise<void> {
  const villageId = change.after.village.id;
  const steps = listAffectedSteps(change.before.state, change.after.state);
  const storedEntries = await readRows(
    connection,
    upgradeLogTable,
    'WHERE villageId = ? AND stepKey IN (SELECT value FROM json_each(?))',
    [villageId, JSON.stringify(steps.map((step) => step.stepKey))],
  );
  const storedByStep = groupBy(storedEntries, (entry) => entry.stepKey);
  const entries = steps.flatMap((step) =>
    reconcileStep(step, storedByStep.get(step.stepKey) ?? [], change),
  );
  await upsertVillageRows(connection, upgradeLogTable, villageId, entries);
}

/** Selects what finished from `firstAt` to `lastAt` inclusive, in order of completion. */
export async function readFinishedUpgrades(
  connection: SqlConnection,
  villageId: string,
  firstAt: number,
  lastAt: number,
): Promise<FinishedUpgrade[]> {
  const rows = await connection.getAllAsync(
    `SELECT stepKey, gameId, kind, level, COUNT(*) AS count FROM upgradeLog
     WHERE villageId = ? AND status = 'counted' AND finishesAt BETWEEN ? AND ?
     GROUP BY gameId, level, stepKey ORDER BY MAX(finishesAt), gameId, level`,
    [villageId, firstAt, lastAt],
  );
  return finishedUpgradeSchema.array().parse(rows);
}

/** Sums the costs, in the mission's currency, of the upgrades that started during the mission. */
export async function sumInvestment(
  connection: SqlConnection,
  villageId: string,
  { currency, startsAt, endsAt }: Mission,
): Promise<number> {
  const [row] = await connection.getAllAsync(
    `SELECT TOTAL(cost) AS amount FROM upgradeLog
     WHERE villageId = ? AND status = 'counted' AND currency = ? AND startedAt >= ? AND startedAt < ?`,
    [villageId, currency, startsAt, endsAt],
  );
  return Number(row?.amount);
}
