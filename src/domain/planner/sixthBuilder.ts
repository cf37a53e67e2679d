import { sumBy } from '../../utils/collections';
import { catalog } from '../catalog/catalog';
import { GAME_IDS } from '../catalog/gameIds';
import type { ItemGroup } from '../catalog/types';
import { getLevel } from '../village/structures';
import type { VillageState } from '../village/villageState';
import { GEAR_UP_ITEMS, hasCompletedGearUp } from './gearUps';
import type { Upgrade } from './upgrade';

function listBuilderBaseLevels(state: VillageState, group: ItemGroup): number[] {
  return catalog.items
    .filter((item) => item.base === 'builder' && item.group === group)
    .filter((item) => item.gameId !== GAME_IDS.ottosOutpost)
    .map((item) => getLevel(state, item.gameId));
}

function listTasks(state: VillageState): { label: string; isComplete: boolean }[] {
  const { gearUpCount, builderTroopLevel, builderDefenseLevel, builderHeroLevelSum } =
    catalog.sixthBuilder;
  const gearedItems = GEAR_UP_ITEMS.filter((item) => hasCompletedGearUp(state, item));
  return [
    { label: `${gearUpCount} gear-ups`, isComplete: gearedItems.length >= gearUpCount },
    {
      label: `a level ${builderTroopLevel} troop`,
      isComplete: Math.max(...listBuilderBaseLevels(state, 'elixir')) >= builderTroopLevel,
    },
    {
      label: `a level ${builderDefenseLevel} defense`,
      isComplete: Math.max(...listBuilderBaseLevels(state, 'defense')) >= builderDefenseLevel,
    },
    {
      label: `${builderHeroLevelSum} hero levels`,
      isComplete: sumBy(listBuilderBaseLevels(state, 'hero'), Number) >= builderHeroLevelSum,
    },
  ];
}

/** Each B.O.B Control level above 1 needs one more of four tasks, in any order. */
export function findSixthBuilderLock(state: VillageState, upgrade: Upgrade): string | null {
  if (upgrade.item.gameId !== GAME_IDS.bobControl) {
    return null;
  }
  const tasks = listTasks(state);
  const openLabels = tasks.filter((task) => !task.isComplete).map((task) => task.label);
  const completeCount = tasks.length - openLabels.length;
  return completeCount >= upgrade.level - 1 ? null : `Needs ${openLabels.join(' or ')}`;
}
