import { catalog, getItem } from '../catalog/catalog';
import { GAME_IDS } from '../catalog/gameIds';
import type { GameItem } from '../catalog/types';
import { countCopies, getLevel, getStructures } from '../village/structures';
import type { VillageState } from '../village/villageState';
import { createGearUpUpgrade } from './upgrade';
import type { UpgradeChain } from './upgradeChains';

export const GEAR_UP_ITEMS = catalog.items.filter((item) => item.gearUp);

/** An owned Multi-Gear Tower has consumed the geared-up copies of its inputs. */
export function hasCompletedGearUp(state: VillageState, item: GameItem): boolean {
  const towerInputs = getItem(GAME_IDS.multiGearTower).levels[0]?.mergeInputs ?? [];
  const isMerged =
    countCopies(state, GAME_IDS.multiGearTower) > 0 &&
    towerInputs.some((input) => input.gameId === item.gameId);
  return isMerged || getStructures(state, item.gameId).some((copy) => copy.gearedUp);
}

export function endsGearedUp({ copy, timer, upgrades }: UpgradeChain): boolean {
  return (
    copy.gearedUp || timer?.kind === 'gearUp' || upgrades.some(({ kind }) => kind === 'gearUp')
  );
}

/**
 * Inserts the item's gear-up into `chain` as early as the copy's level allows. A gear-up that waits
 * for Builder Base progress goes last, so that it does not block the copy's levels.
 */
export function insertGearUp(state: VillageState, chain: UpgradeChain): void {
  const { item, copy, timer, upgrades } = chain;
  const startedLevel = timer?.kind === 'level' ? copy.level + 1 : copy.level;
  const finalLevel = startedLevel + upgrades.length;
  if (!item.gearUp || finalLevel < item.gearUp.requiredLevel) {
    return;
  }
  const requirement = item.gearUp.builderBaseRequirement;
  const isUnlocked = getLevel(state, requirement.gameId) >= requirement.level;
  const level = isUnlocked ? Math.max(startedLevel, item.gearUp.requiredLevel) : finalLevel;
  upgrades.splice(level - startedLevel, 0, createGearUpUpgrade(item, item.gearUp, level));
}
