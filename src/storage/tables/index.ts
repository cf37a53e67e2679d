import type { Table } from '../table';
import { HISTORY_TABLES } from './historyTables';
import { achievementsTable } from './profileTables';
import { RECORD_TABLES } from './recordTables';

/** Every table whose rows belong to one village. */
export const VILLAGE_TABLES: Table[] = [
  ...Object.values(RECORD_TABLES),
  ...HISTORY_TABLES,
  achievementsTable,
];
