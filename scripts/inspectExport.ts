import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { parseVillageExport } from '../src/domain/import/parseVillageExport';
import { SCHEDULE_STRATEGIES, type ScheduleStrategy } from '../src/domain/village/settings';
import { createInspectionReport } from './inspectionReport';

function inspectFile(file: string, strategy?: ScheduleStrategy): object {
  const result = parseVillageExport(readFileSync(file, 'utf8'));
  if (!result.ok) {
    throw new Error([result.problem.message, result.problem.detail].join(' ').trim());
  }
  return { file, ...createInspectionReport(result.villageExport, strategy) };
}

const { positionals: files, values } = parseArgs({
  allowPositionals: true,
  options: { schedule: { type: 'string' } },
});
const strategy = SCHEDULE_STRATEGIES.find((name) => name === values.schedule);
if (files.length === 0 || strategy !== values.schedule) {
  console.error('Usage: npm run -s inspect:export -- [--schedule priorities|fastest] FILE...');
  process.exit(2);
}

for (const file of files) {
  try {
    console.log(JSON.stringify(inspectFile(file, strategy)));
  } catch (error) {
    console.log(JSON.stringify({ file, error: error instanceof Error ? error.message : error }));
    process.exitCode = 1;
  }
}
