import { getItem } from '../../src/domain/catalog/catalog';
import type { Base } from '../../src/domain/catalog/types';
import { parseVillageExport } from '../../src/domain/import/parseVillageExport';
import { getHallLevel } from '../../src/domain/village/structures';
import { listUnitLevels } from '../../src/domain/village/unitLevels';
import type { VillageState } from '../../src/domain/village/villageState';
import { createLatestExport } from './sampleExports';
import { SAMPLE_VILLAGES } from './sampleVillages';

function getLevelsByName(state: VillageState, base: Base): Record<string, number> {
  const units = listUnitLevels(state).filter(({ gameId }) => getItem(gameId).base === base);
  return Object.fromEntries(units.map(({ gameId, level }) => [getItem(gameId).name, level]));
}

/** Lists what the server's game API stand-in reports about each sample village. */
export function listStandInVillages(now: number): object[] {
  return SAMPLE_VILLAGES.map((sample) => {
    const result = parseVillageExport(createLatestExport(sample, now));
    if (!result.ok) {
      throw new Error(`the export of sample ${sample.name} is invalid: ${result.problem.code}`);
    }
    const { state } = result.villageExport;
    return {
      tag: sample.playerTag,
      name: sample.name,
      townHall: getHallLevel(state, 'home'),
      builderHall: getHallLevel(state, 'builder'),
      unitLevels: {
        home: getLevelsByName(state, 'home'),
        builder: getLevelsByName(state, 'builder'),
      },
    };
  });
}
