import { getCopyLimit, getItem, getMaxLevel } from '../catalog/catalog';
import { GAME_IDS, HALL_IDS } from '../catalog/gameIds';
import type { Base } from '../catalog/types';
import { createMaxedStructures } from '../village/maxedState';
import { createCopy, normalizeStructures } from '../village/structures';
import { EMPTY_VILLAGE_STATE, type Structure, type VillageState } from '../village/villageState';
import { setCopyLevel } from './setLevels';

export interface ManualSetup {
  townHall: number;
  /** 0 leaves the Builder Base out. */
  builderHall: number;
  builderCount: number;
}

export function getMaxBuilderCount(townHall: number): number {
  return (
    getCopyLimit(getItem(GAME_IDS.buildersHut), townHall) +
    getCopyLimit(getItem(GAME_IDS.bobsHut), townHall)
  );
}

/** Returns the huts for `builderCount` builders, at the highest level of `hallLevel`. */
export function createBuilderHuts(builderCount: number, hallLevel: number): Structure[] {
  const hut = getItem(GAME_IDS.buildersHut);
  const hutCount = Math.min(builderCount, getCopyLimit(hut, hallLevel));
  return [
    { ...createCopy(hut.gameId, getMaxLevel(hut, hallLevel)), count: hutCount },
    { ...createCopy(GAME_IDS.bobsHut, 1), count: builderCount - hutCount },
  ];
}

function createNewHallStructures(base: Base, hallLevel: number): Structure[] {
  if (hallLevel === 0) {
    return [];
  }
  const previous = {
    ...EMPTY_VILLAGE_STATE,
    structures: createMaxedStructures(base, hallLevel - 1),
  };
  return setCopyLevel(previous, createCopy(HALL_IDS[base], hallLevel - 1), hallLevel).structures;
}

/** Returns a village that has just reached its halls, with everything at the previous maximum. */
export function createManualState({
  townHall,
  builderHall,
  builderCount,
}: ManualSetup): VillageState {
  const station = getItem(GAME_IDS.craftingStation);
  const structures = normalizeStructures([
    ...createNewHallStructures('home', townHall),
    ...createNewHallStructures('builder', builderHall),
    ...createBuilderHuts(builderCount, Math.max(1, townHall - 1)),
    { ...createCopy(station.gameId, 1), count: getCopyLimit(station, townHall) },
  ]);
  return { ...EMPTY_VILLAGE_STATE, structures };
}
