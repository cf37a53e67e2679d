import { findLevel, getFirstLevel, getMaxLevel } from '../catalog/catalog';
import type { GameItem } from '../catalog/types';
import { countUnbuiltCopies } from '../village/merges';
import { createCopy, getHallLevel, getStructures, isSameCopy } from '../village/structures';
import type { Copy, Timer, VillageState } from '../village/villageState';
import { listLevelUpgrades, type Upgrade } from './upgrade';

/** The upgrades that one copy has left at the current hall, in the order they must run. */
export interface UpgradeChain {
  item: GameItem;
  /** Level 0 without a timer is an unbuilt copy. */
  copy: Copy;
  /** 1, except for walls, where one chain stands for all pieces with the same upgrades left. */
  count: number;
  /** The running upgrade, which is not in `upgrades`. */
  timer: Timer | null;
  upgrades: Upgrade[];
  /** Chains that must be complete before this one starts, such as the inputs of a merge. */
  predecessors: UpgradeChain[];
}

function createChain(
  item: GameItem,
  copy: Copy,
  timer: Timer | null,
  maxLevel: number,
): UpgradeChain {
  const startedLevel = timer?.kind === 'level' ? copy.level + 1 : copy.level;
  const upgrades = listLevelUpgrades(item, startedLevel, maxLevel);
  return { item, copy, count: 1, timer, upgrades, predecessors: [] };
}

/** The highest pieces take the limited number of slots at the top level. */
function listWallChains(state: VillageState, item: GameItem, maxLevel: number): UpgradeChain[] {
  const unbuilt = { ...createCopy(item.gameId, 0), count: countUnbuiltCopies(state, item) };
  const chains: UpgradeChain[] = [];
  let slotCount = findLevel(item, maxLevel)?.maxCount ?? Infinity;
  for (const group of [unbuilt, ...getStructures(state, item.gameId)].reverse()) {
    const topCount = Math.min(group.count, slotCount);
    slotCount -= topCount;
    chains.push(
      { ...createChain(item, group, null, maxLevel), count: topCount },
      { ...createChain(item, group, null, maxLevel - 1), count: group.count - topCount },
    );
  }
  return chains.filter((chain) => chain.count > 0);
}

function listOwnedChains(state: VillageState, item: GameItem, maxLevel: number): UpgradeChain[] {
  const itemTimers = state.timers.filter((timer) => timer.gameId === item.gameId);
  const chains: UpgradeChain[] = [];
  for (const structure of getStructures(state, item.gameId)) {
    const timers = itemTimers.filter((timer) => isSameCopy(timer, structure));
    for (let index = 0; index < structure.count; index++) {
      chains.push(createChain(item, structure, timers[index] ?? null, maxLevel));
    }
  }
  return chains;
}

function createUnbuiltChain(
  item: GameItem,
  earlierChains: UpgradeChain[],
  maxLevel: number,
): UpgradeChain {
  // The building that unlocks a unit grants its first level.
  const startLevel = item.unlockedBy ? getFirstLevel(item) : 0;
  const chain = createChain(item, createCopy(item.gameId, startLevel), null, maxLevel);
  const copyPrice = item.priceByCopy?.[earlierChains.length];
  if (!copyPrice) {
    return chain;
  }
  return {
    ...chain,
    upgrades: chain.upgrades.map((step) => (step.level === 1 ? { ...step, ...copyPrice } : step)),
    predecessors: earlierChains.filter(({ copy, timer }) => copy.level === 0 && !timer),
  };
}

/** Lists a chain for every owned and unbuilt copy of `item`, including those with nothing left. */
export function listItemChains(state: VillageState, item: GameItem): UpgradeChain[] {
  const maxLevel = getMaxLevel(item, getHallLevel(state, item.base));
  if (item.kind === 'wall') {
    return listWallChains(state, item, maxLevel);
  }
  const chains = listOwnedChains(state, item, maxLevel);
  const unbuiltCount = item.levels[0]?.currency === 'gems' ? 0 : countUnbuiltCopies(state, item);
  for (let index = 0; index < unbuiltCount; index++) {
    chains.push(createUnbuiltChain(item, chains, maxLevel));
  }
  return chains;
}
