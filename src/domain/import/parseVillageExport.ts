import { z } from 'zod';
import { sumBy } from '../../utils/collections';
import { hasBuildings } from '../village/structures';
import type { VillageState } from '../village/villageState';
import { convertExport, type VillageExport } from './convertExport';
import { exportSchema } from './exportSchema';
import { extractJson } from './extractJson';
import { createImportProblem, describeIssue, type ImportProblem } from './importProblem';

/** A maxed village has under 1,000 copies, at most 350 of them equal, and at most 14 timers. */
const MAX_TOTAL_COPY_COUNT = 3000;
const MAX_EQUAL_COPY_COUNT = 999;
const MAX_TIMER_COUNT = 200;
const MAX_REPORTED_ISSUE_COUNT = 3;
const REQUIRED_KEYS = ['tag', 'timestamp', 'buildings'];

export type ExportResult =
  { ok: true; villageExport: VillageExport } | { ok: false; problem: ImportProblem };

function hasExportKey(value: unknown): boolean {
  return typeof value === 'object' && value !== null && REQUIRED_KEYS.some((key) => key in value);
}

function findStateFault(state: VillageState): string | null {
  if (!hasBuildings(state)) {
    return 'buildings has no Town Hall';
  }
  if (state.timers.length > MAX_TIMER_COUNT) {
    return `The export has more than ${MAX_TIMER_COUNT} timers`;
  }
  const hasTooManyCopies =
    sumBy(state.structures, ({ count }) => count) > MAX_TOTAL_COPY_COUNT ||
    state.structures.some(({ count }) => count > MAX_EQUAL_COPY_COUNT);
  return hasTooManyCopies ? 'cnt adds up to more buildings than a village can hold' : null;
}

export function parseVillageExport(text: string): ExportResult {
  const json = extractJson(text);
  if (!json.ok) {
    return json;
  }
  if (!hasExportKey(json.value)) {
    return { ok: false, problem: createImportProblem('notAnExport') };
  }
  const parsed = exportSchema.safeParse(json.value, { reportInput: true });
  if (!parsed.success) {
    const detail = parsed.error.issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map((issue) => `${z.core.toDotPath(issue.path)} ${describeIssue(issue)}`)
      .join('\n');
    return { ok: false, problem: createImportProblem('invalidField', detail) };
  }
  const villageExport = convertExport(parsed.data);
  const fault = findStateFault(villageExport.state);
  if (fault) {
    return { ok: false, problem: createImportProblem('invalidField', fault) };
  }
  return { ok: true, villageExport };
}
