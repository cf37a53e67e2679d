import type { GameItem } from '../../domain/catalog/types';
import { PLAYSTYLE_LABELS } from '../../domain/planner/playstyles';
import { setWeight, type Category } from '../../domain/planner/priority';
import type { Playstyle } from '../../domain/village/village';
import type { AppThunk } from '../types';
import { changeVillage } from './changeVillage';

export function changePlaystyle(
  villageId: string,
  playstyle: Playstyle,
): AppThunk<Promise<boolean>> {
  return changeVillage(villageId, ({ village }) => ({
    patch: { village: { ...village, playstyle } },
    message: `Playstyle set to ${PLAYSTYLE_LABELS[playstyle]}`,
  }));
}

export function changeWeight(
  villageId: string,
  item: GameItem,
  weight: number,
): AppThunk<Promise<boolean>> {
  return changeVillage(villageId, ({ priorities }) => ({
    patch: { priorities: setWeight(priorities, item, weight) },
    message: `${item.name} priority set to ${weight}`,
  }));
}

export function resetWeights(villageId: string, category: Category): AppThunk<Promise<boolean>> {
  return changeVillage(villageId, ({ priorities }) => ({
    patch: { priorities: priorities.filter((priority) => priority.category !== category) },
    message: 'Priorities reset to the playstyle',
  }));
}
