import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { parseVillageExport } from '../src/domain/import/parseVillageExport';
import { resolveState } from '../src/domain/village/resolveState';
import { getHallLevel } from '../src/domain/village/structures';
import { calculateFinishTime } from '../src/domain/workers/finishTime';
import { countWorkers, listFreeWorkers } from '../src/domain/workers/workers';

function inspectFile(file: string): object {
  const result = parseVillageExport(readFileSync(file, 'utf8'));
  if (!result.ok) {
    throw new Error([result.problem.message, result.problem.detail].join(' ').trim());
  }
  const { exportedAt, unknownIds } = result.villageExport;
  const state = resolveState(result.villageExport.state, exportedAt);
  return {
    file,
    townHall: getHallLevel(state, 'home'),
    builderCount: countWorkers(state, 'builder'),
    freeBuilderCount: listFreeWorkers(state, 'builder').length,
    unknownIds,
    upgrades: state.timers
      .map((timer) => ({
        gameId: timer.gameId,
        finishSeconds: differenceInSeconds(calculateFinishTime(state, timer), exportedAt),
      }))
      .sort(
        (first, second) =>
          first.finishSeconds - second.finishSeconds || first.gameId - second.gameId,
      ),
  };
}

const { positionals: files } = parseArgs({ allowPositionals: true });
for (const file of files) {
  try {
    console.log(JSON.stringify(inspectFile(file)));
  } catch (error) {
    console.log(JSON.stringify({ file, error: error instanceof Error ? error.message : error }));
    process.exitCode = 1;
  }
}
