import { catalog, findCraftedSeason, getItem, getLastLevel, getMaxLevel } from '../catalog/catalog';
import { GAME_IDS } from '../catalog/gameIds';
import {
  countCopies,
  countIdleCopies,
  createCopy,
  getHallLevel,
  getLevel,
  getStructures,
} from '../village/structures';
import type { VillageState } from '../village/villageState';
import { createUpgrade, listLevelUpgrades } from './upgrade';
import { createOptions, type UpgradeOption } from './upgradeOptions';

const superchargeItems = catalog.items.filter((item) => item.supercharges);
const FIRST_SUPERCHARGE_HALL = Math.min(
  ...superchargeItems.flatMap((item) => item.supercharges?.[0]?.thRequired ?? []),
);

function listSuperchargeOptions(state: VillageState): UpgradeOption[] {
  const townHall = getHallLevel(state, 'home');
  const candidates = superchargeItems.flatMap((item) =>
    getStructures(state, item.gameId).flatMap((copy) => {
      const charge = item.supercharges?.[copy.superchargeLevel];
      const count = countIdleCopies(state, copy);
      if (
        !charge ||
        charge.thRequired > townHall ||
        copy.level !== getLastLevel(item) ||
        count < 1
      ) {
        return [];
      }
      return { upgrade: createUpgrade(item, charge, 'supercharge'), copy, count };
    }),
  );
  return createOptions(state, candidates);
}

/** Each crafted defense upgrades one module at a time. Modules start a season at level 1. */
function listModuleOptions(state: VillageState, now: number): UpgradeOption[] {
  if (countCopies(state, GAME_IDS.craftingStation) === 0) {
    return [];
  }
  const candidates = (findCraftedSeason(now)?.defenses ?? [])
    .filter(({ moduleIds }) => !state.timers.some((timer) => moduleIds.includes(timer.gameId)))
    .flatMap(({ moduleIds }) => moduleIds.map(getItem))
    .flatMap((item) => {
      const copy = createCopy(item.gameId, Math.max(1, getLevel(state, item.gameId)));
      const [upgrade] = listLevelUpgrades(
        item,
        copy.level,
        getMaxLevel(item, getHallLevel(state, 'home')),
      );
      return upgrade ? { upgrade, copy, count: 1 } : [];
    });
  return createOptions(state, candidates);
}

/** Lists the supercharges and crafted modules that a free builder could start. */
export function listTemporaryOptions(state: VillageState, now: number): UpgradeOption[] {
  return [...listSuperchargeOptions(state), ...listModuleOptions(state, now)];
}

function explainMissingModules(state: VillageState, now: number): string {
  const season = findCraftedSeason(now);
  if (!season) {
    return 'Buildkeep has no prices for this season’s crafted defenses yet.';
  }
  if (getHallLevel(state, 'home') < season.minTownHall) {
    return `Crafted defenses open at Town Hall ${season.minTownHall}.`;
  }
  if (countCopies(state, GAME_IDS.craftingStation) === 0) {
    return 'Place the Crafting Station in the game to craft defenses.';
  }
  return 'Every crafted defense is upgrading or at its maximum.';
}

/** Explains an empty result of `listTemporaryOptions` to the player. */
export function explainMissingTemporaryOptions(state: VillageState, now: number): string {
  const supercharges =
    getHallLevel(state, 'home') < FIRST_SUPERCHARGE_HALL
      ? `Supercharges open at Town Hall ${FIRST_SUPERCHARGE_HALL}.`
      : 'No idle defense can take a supercharge.';
  return `${supercharges} ${explainMissingModules(state, now)}`;
}
