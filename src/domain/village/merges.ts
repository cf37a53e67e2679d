import { groupBy, sumBy } from '../../utils/collections';
import { catalog, getCopyLimit } from '../catalog/catalog';
import type { GameItem, MergeInput } from '../catalog/types';
import {
  addCopies,
  countCopies,
  countIdleCopies,
  getHallLevel,
  getLevel,
  getStructures,
  normalizeStructures,
} from './structures';
import type { VillageState } from './villageState';

const mergesByInputId = groupBy(
  catalog.items
    .filter((item) => item.kind === 'building')
    .flatMap((result) =>
      result.levels.flatMap(({ level, mergeInputs = [] }) =>
        mergeInputs.map((input) => ({ result, level, input })),
      ),
    ),
  (merge) => merge.input.gameId,
);

/**
 * Counts the copies of `gameId` that merges have consumed. A merged defense consumes its inputs
 * when construction starts; the Town Hall consumes the Eagle Artillery when its level completes.
 */
export function countMergedCopies(state: VillageState, gameId: number): number {
  return sumBy(mergesByInputId.get(gameId) ?? [], ({ result, level, input }) => {
    if (level === 1) {
      return countCopies(state, result.gameId) * input.count;
    }
    return getLevel(state, result.gameId) >= level ? input.count : 0;
  });
}

/** Counts the copies that the current hall allows and that were never built. */
export function countUnbuiltCopies(state: VillageState, item: GameItem): number {
  const limit = getCopyLimit(item, getHallLevel(state, item.base));
  const usedCount = countCopies(state, item.gameId) + countMergedCopies(state, item.gameId);
  return Math.max(0, limit - usedCount);
}

/** Geared-up copies are reserved for the merge that asks for them. */
function countIdleInputs(state: VillageState, input: MergeInput): number {
  const candidates = getStructures(state, input.gameId).filter(
    (copy) => copy.level >= input.level && copy.gearedUp === input.gearedUp,
  );
  return sumBy(candidates, (structure) => countIdleCopies(state, structure));
}

/** Counts the merges that the idle copies suffice for. Returns Infinity for no inputs. */
export function countPossibleMerges(state: VillageState, inputs: MergeInput[]): number {
  return Math.min(
    ...inputs.map((input) => Math.floor(countIdleInputs(state, input) / input.count)),
  );
}

function consumeCopy(state: VillageState, input: MergeInput): VillageState {
  const idleCopies = getStructures(state, input.gameId)
    .filter((structure) => countIdleCopies(state, structure) > 0)
    .reverse();
  const copy = idleCopies.find(({ gearedUp }) => gearedUp === input.gearedUp) ?? idleCopies[0];
  return copy ? { ...state, structures: addCopies(state.structures, copy, -1) } : state;
}

/** Removes the highest idle copies of each input, preferring those with the matching gear-up. */
export function consumeMergeInputs(state: VillageState, inputs: MergeInput[]): VillageState {
  let result = state;
  for (const input of inputs) {
    for (let consumedCount = 0; consumedCount < input.count; consumedCount++) {
      result = consumeCopy(result, input);
    }
  }
  return result;
}

export function restoreMergeInputs(state: VillageState, inputs: MergeInput[]): VillageState {
  const restored = inputs.map((input) => ({ ...input, superchargeLevel: 0 }));
  return { ...state, structures: normalizeStructures([...state.structures, ...restored]) };
}
