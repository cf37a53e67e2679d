import { GAME_IDS, HALL_IDS } from '../../src/domain/catalog/gameIds';
import type { Base, GameItem, ItemGroup, MergeInput } from '../../src/domain/catalog/types';
import { sumBy } from '../../src/utils/collections';
import corrections from './corrections.json';
import type { Upstream, UpstreamBuilding } from './upstream';

const GROUP_BY_TYPE: Record<string, ItemGroup> = {
  Defense: 'defense',
  Resource: 'resource',
  Trap: 'trap',
  Wall: 'wall',
};

const GROUP_BY_ID: Record<number, ItemGroup> = {
  [GAME_IDS.townHall]: 'hall',
  [GAME_IDS.builderHall]: 'hall',
  [GAME_IDS.buildersHut]: 'defense',
  [GAME_IDS.guardPost]: 'defense',
  [GAME_IDS.ottosOutpost]: 'defense',
  [GAME_IDS.craftingStation]: 'crafted',
};

/** Buildings that the game grants instead of selling. */
const UNLOCKED_BY_ID: Record<number, GameItem['unlockedBy']> = {
  [GAME_IDS.ottosOutpost]: { gameId: GAME_IDS.builderHall, level: 6 },
  [GAME_IDS.bobsHut]: { gameId: GAME_IDS.bobControl, level: 5 },
};

function getCountByHall(upstream: Upstream, gameId: number, base: Base): number[] {
  const hallLevels = upstream.buildings.find(({ _id }) => _id === HALL_IDS[base])?.levels ?? [];
  const correction = corrections.countCorrections.find((entry) => entry.gameId === gameId);
  return hallLevels.map(({ level }) => {
    if (correction) {
      return level >= correction.firstHall ? correction.count : 0;
    }
    const unlocks = hallLevels.slice(0, level).flatMap((row) => row.unlocks);
    return sumBy(unlocks, (unlock) => (unlock._id === gameId ? unlock.quantity : 0));
  });
}

/** The upstream file repeats an input once for each copy. */
function convertMergeInputs(row: UpstreamBuilding['levels'][number]): MergeInput[] | undefined {
  const inputsById = new Map<number, MergeInput>();
  for (const { _id, level, geared_up } of row.merge_requirement ?? []) {
    const count = (inputsById.get(_id)?.count ?? 0) + 1;
    inputsById.set(_id, { gameId: _id, level, count, gearedUp: geared_up });
  }
  return inputsById.size > 0 ? [...inputsById.values()] : undefined;
}

export function convertBuildings(upstream: Upstream): GameItem[] {
  return [...upstream.buildings, ...upstream.traps].map((building) => {
    const base = building.village === 'home' ? 'home' : 'builder';
    const group = GROUP_BY_ID[building._id] ?? GROUP_BY_TYPE[building.type] ?? 'army';
    return {
      gameId: building._id,
      name: building.name,
      base,
      kind: group === 'trap' || group === 'wall' ? group : 'building',
      group,
      temporary: group === 'crafted',
      countByHall: group === 'hall' ? undefined : getCountByHall(upstream, building._id, base),
      unlockedBy: UNLOCKED_BY_ID[building._id],
      levels: building.levels.map((row) => ({
        level: row.level,
        cost: row.build_cost,
        currency: building.upgrade_resource,
        seconds: row.build_time,
        thRequired: row.required_townhall ?? 0,
        mergeInputs: convertMergeInputs(row),
      })),
    };
  });
}
