import { groupBy } from '../../utils/collections';
import { findItem } from '../catalog/catalog';
import type { GameItem } from '../catalog/types';
import {
  getWeight,
  MAX_WEIGHT,
  setWeight,
  type Priority,
  type WeightSource,
} from '../planner/priority';
import type { ArmyContents, ArmyUnit } from './army';
import { getHousingSpace, listKnownUnits, sumHousingSpace } from './armySummary';

/** A troop or spell with this share of its kind's housing space is a main unit of the army. */
const MAIN_UNIT_SHARE = 0.15;
const MAIN_UNIT_WEIGHT = MAX_WEIGHT;
const SUPPORT_WEIGHT = MAX_WEIGHT - 1;

/** The weight that an army asks for an item. */
export interface WeightTarget {
  item: GameItem;
  weight: number;
}

/** Returns no target for an event unit or an id outside the catalog, which cannot be upgraded. */
function createTargets(gameId: number, weight: number): WeightTarget[] {
  const item = findItem(gameId);
  return item && !item.temporary ? [{ item, weight }] : [];
}

function listUnitTargets(unit: ArmyUnit, units: ArmyUnit[]): WeightTarget[] {
  const item = findItem(unit.gameId);
  if (!item) {
    return [];
  }
  const share = getHousingSpace(unit) / sumHousingSpace(units, item.kind);
  const isMainUnit = item.kind !== 'siege' && share >= MAIN_UNIT_SHARE;
  const memberIds = item.squadMembers?.map(({ gameId }) => gameId) ?? [];
  return [item.baseTroopId ?? item.gameId, ...memberIds].flatMap((gameId) =>
    createTargets(gameId, isMainUnit ? MAIN_UNIT_WEIGHT : SUPPORT_WEIGHT),
  );
}

/** Lists each upgradable item of the army once. Clan Castle units have their donor's levels. */
export function listWeightTargets({ units, heroes }: ArmyContents): WeightTarget[] {
  const heroIds = heroes.map(({ gameId }) => gameId);
  const petIds = heroes.flatMap(({ petId }) => petId ?? []);
  const targets = [
    ...listKnownUnits(units).flatMap((unit) => listUnitTargets(unit, units)),
    ...[...heroIds, ...petIds].flatMap((gameId) => createTargets(gameId, SUPPORT_WEIGHT)),
  ].sort((first, second) => second.weight - first.weight);
  return [...groupBy(targets, ({ item }) => item).values()].map(([highest]) => highest);
}

/** Lists the targets that are above the current weight. */
export function listWeightRaises(army: ArmyContents, source: WeightSource): WeightTarget[] {
  return listWeightTargets(army).filter(({ item, weight }) => weight > getWeight(item, source));
}

export function applyWeightRaises(priorities: Priority[], raises: WeightTarget[]): Priority[] {
  let raised = priorities;
  for (const { item, weight } of raises) {
    raised = setWeight(raised, item, weight);
  }
  return raised;
}
