import { dailyProgressSchema } from '../../domain/history/dailyProgress';
import { helperShiftSchema } from '../../domain/history/helperShiftLog';
import { upgradeEntrySchema } from '../../domain/history/upgradeEntry';
import { snapshotSchema } from '../../domain/snapshots/snapshot';
import { defineTable, type Table } from '../table';
import { achievementLogTable } from './profileTables';

export const snapshotsTable = defineTable('snapshots', snapshotSchema);
export const dailyProgressTable = defineTable('dailyProgress', dailyProgressSchema);
export const upgradeLogTable = defineTable('upgradeLog', upgradeEntrySchema);
export const helperShiftsTable = defineTable('helperShifts', helperShiftSchema);

/** A village's past. A restore unites these rows by primary key instead of replacing them. */
export const HISTORY_TABLES: Table[] = [
  snapshotsTable,
  dailyProgressTable,
  upgradeLogTable,
  helperShiftsTable,
  achievementLogTable,
];
