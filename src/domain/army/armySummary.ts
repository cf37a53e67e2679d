import { groupBy, sumBy } from '../../utils/collections';
import { findItem, getItemName, getMaxLevel } from '../catalog/catalog';
import { GROUP_LABELS } from '../catalog/labels';
import type { ItemGroup, ItemKind } from '../catalog/types';
import { getHallLevel, getLevel, hasBuildings } from '../village/structures';
import { MAX_NAME_LENGTH } from '../village/village';
import type { VillageState } from '../village/villageState';
import type { ArmyContents, ArmyUnit } from './army';

const UNIT_GROUPS: ItemGroup[] = ['elixir', 'dark', 'squad', 'spell', 'siege'];

export interface UnitGroup {
  title: string;
  units: ArmyUnit[];
}

export interface UnitStatus {
  /** 0 when the village has no level for the unit. */
  level: number;
  isMaxed: boolean;
  isLocked: boolean;
}

export function getHousingSpace({ gameId, count }: ArmyUnit): number {
  return count * (findItem(gameId)?.housingSpace ?? 0);
}

export function sumHousingSpace(units: ArmyUnit[], kind: ItemKind): number {
  return sumBy(listUnitsOfKind(units, kind), getHousingSpace);
}

/** When true, `sumHousingSpace` is a lower bound. */
export function hasUnknownHousingSpace(units: ArmyUnit[]): boolean {
  return units.some(({ gameId }) => findItem(gameId)?.housingSpace === undefined);
}

/** Sorts by housing space, largest first. */
export function listUnitsOfKind(units: ArmyUnit[], kind: ItemKind): ArmyUnit[] {
  return units
    .filter(({ gameId }) => findItem(gameId)?.kind === kind)
    .sort((first, second) => getHousingSpace(second) - getHousingSpace(first));
}

/** Lists the catalog's troops, then spells, then siege machines. */
export function listKnownUnits(units: ArmyUnit[]): ArmyUnit[] {
  return (['troop', 'spell', 'siege'] as const).flatMap((kind) => listUnitsOfKind(units, kind));
}

export function listUnitGroups(units: ArmyUnit[]): UnitGroup[] {
  const unitsByGroup = groupBy(listKnownUnits(units), ({ gameId }) => findItem(gameId)?.group);
  return [
    ...UNIT_GROUPS.map((group) => ({
      title: GROUP_LABELS[group],
      units: unitsByGroup.get(group) ?? [],
    })),
    { title: 'New to Buildkeep', units: units.filter(({ gameId }) => !findItem(gameId)) },
  ].filter((group) => group.units.length > 0);
}

/** A super troop has its base troop's level. `state` must be resolved. */
export function getUnitStatus(state: VillageState, gameId: number): UnitStatus {
  const item = findItem(findItem(gameId)?.baseTroopId ?? gameId);
  if (!item || item.temporary) {
    return { level: 0, isMaxed: false, isLocked: false };
  }
  const level = getLevel(state, item.gameId);
  const maxLevel = getMaxLevel(item, getHallLevel(state, 'home'));
  return {
    level,
    isMaxed: maxLevel > 0 && level >= maxLevel,
    isLocked: level === 0 && hasBuildings(state),
  };
}

/** Names an army after the one or two troops that take the most space. */
export function getDefaultArmyName({ units, heroes }: ArmyContents): string {
  const troops = listUnitsOfKind(units, 'troop');
  const candidates = troops.length > 0 ? troops : [...listKnownUnits(units), ...heroes];
  const [firstName = 'New army', secondName] = candidates.map(({ gameId }) => getItemName(gameId));
  const combinedName = `${firstName} + ${secondName}`;
  return secondName && combinedName.length <= MAX_NAME_LENGTH ? combinedName : firstName;
}
