import {
  catalog,
  getCopyLimit,
  getFirstLevel,
  getItem,
  getMaxLevel,
} from '../../src/domain/catalog/catalog';
import { GAME_IDS } from '../../src/domain/catalog/gameIds';
import { createBuilderHuts } from '../../src/domain/logging/manualSetup';
import { listLevelUpgrades } from '../../src/domain/planner/upgrade';
import { createMaxedStructures } from '../../src/domain/village/maxedState';
import { createCopy, getLevel, normalizeStructures } from '../../src/domain/village/structures';
import {
  EMPTY_VILLAGE_STATE,
  type Structure,
  type VillageState,
} from '../../src/domain/village/villageState';
import { createRange } from '../../src/utils/collections';
import { createRandom, type Random } from './random';

export interface VillageParameters {
  townHall: number;
  builderHall: number;
  builderCount: number;
  /** The largest share of its levels that a copy can lack: 0 is maxed, 0.6 is heavily rushed. */
  deficit: number;
  seed: number;
}

export function createMaxedState({
  townHall,
  builderHall,
  builderCount,
}: Omit<VillageParameters, 'deficit' | 'seed'>): VillageState {
  const uncountedItems = catalog.items.filter(
    ({ kind, gameId }) =>
      kind === 'helper' || kind === 'equipment' || gameId === GAME_IDS.craftingStation,
  );
  const structures = normalizeStructures([
    ...createMaxedStructures('home', townHall),
    ...createMaxedStructures('builder', builderHall),
    ...createBuilderHuts(builderCount, townHall),
    ...uncountedItems.map((item) => ({
      ...createCopy(item.gameId, getMaxLevel(item, townHall)),
      count: getCopyLimit(item, townHall),
    })),
  ]);
  return { ...EMPTY_VILLAGE_STATE, structures };
}

/** Lowers one copy, or leaves it unbuilt, which turns a merged defense back into its inputs. */
function lowerCopy(structure: Structure, deficit: number, random: Random): Structure[] {
  const item = getItem(structure.gameId);
  if (item.group === 'hall') {
    return [structure];
  }
  const isOptional =
    item.countByHall !== undefined && !item.unlockedBy && item.gameId !== GAME_IDS.buildersHut;
  if (isOptional && item.kind !== 'wall' && random() < deficit ** 3) {
    const inputs = item.levels[0]?.mergeInputs ?? [];
    return inputs.flatMap(({ gameId, level, count }) =>
      lowerStructure({ ...createCopy(gameId, level), count }, deficit, random),
    );
  }
  const missingLevelCount = Math.round(random() * deficit * Math.max(structure.level, 8));
  return [
    {
      ...structure,
      count: 1,
      level: Math.max(getFirstLevel(item), structure.level - missingLevelCount),
    },
  ];
}

function lowerStructure(structure: Structure, deficit: number, random: Random): Structure[] {
  return createRange(structure.count).flatMap(() => lowerCopy(structure, deficit, random));
}

/** Removes a unit that is not unlocked, and lowers one that exceeds its laboratory or hall. */
function limitUnit(state: VillageState, structure: Structure): Structure[] {
  const item = getItem(structure.gameId);
  const lockedUpgrade = listLevelUpgrades(item, 0, structure.level).find(({ requirements }) =>
    requirements.some(({ gameId, level }) => getLevel(state, gameId) < level),
  );
  if (!lockedUpgrade || item.kind === 'building') {
    return [structure];
  }
  return lockedUpgrade.level === getFirstLevel(item)
    ? []
    : [{ ...structure, level: lockedUpgrade.level - 1 }];
}

/** Generates an idle village. The same parameters always yield the same village. */
export function generateVillage(parameters: VillageParameters): VillageState {
  const random = createRandom(parameters.seed);
  const lowered = createMaxedState(parameters).structures.flatMap((structure) =>
    lowerStructure(structure, parameters.deficit, random),
  );
  const state = { ...EMPTY_VILLAGE_STATE, structures: normalizeStructures(lowered) };
  return {
    ...state,
    structures: state.structures.flatMap((structure) => limitUnit(state, structure)),
  };
}
