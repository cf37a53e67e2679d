import type { Army, ParsedArmy } from '../../domain/army/army';
import { applyWeightRaises, listWeightRaises } from '../../domain/army/armyPriorities';
import { getDefaultArmyName } from '../../domain/army/armySummary';
import { formatCount } from '../../utils/formatNumber';
import type { AppThunk } from '../types';
import { changeVillage } from '../villages/changeVillage';
import { selectVillageRecord } from '../villages/villageSelectors';

/** Resolves to the id of the new army, or of the saved army with the same link. */
export function saveArmy(
  villageId: string,
  parsed: ParsedArmy,
): AppThunk<Promise<string | undefined>> {
  return async (dispatch, getState) => {
    function findArmyId(): string | undefined {
      const armies = selectVillageRecord(getState(), villageId)?.armies;
      return armies?.find(({ sourceLink }) => sourceLink === parsed.sourceLink)?.id;
    }

    if (findArmyId() === undefined) {
      const name = getDefaultArmyName(parsed);
      await dispatch(
        changeVillage(villageId, ({ armies }, { createId }) => ({
          patch: { armies: [{ ...parsed, id: createId(), name }, ...armies] },
        })),
      );
    }
    return findArmyId();
  };
}

export function renameArmy(
  villageId: string,
  armyId: string,
  name: string,
): AppThunk<Promise<boolean>> {
  return changeVillage(villageId, ({ armies }) => ({
    patch: { armies: armies.map((army) => (army.id === armyId ? { ...army, name } : army)) },
    message: `Renamed to ${name}`,
  }));
}

export function deleteArmy(villageId: string, army: Army): AppThunk<Promise<boolean>> {
  return changeVillage(villageId, ({ armies }) => ({
    patch: { armies: armies.filter(({ id }) => id !== army.id) },
    message: `${army.name} deleted`,
  }));
}

export function raiseArmyPriorities(villageId: string, army: Army): AppThunk<Promise<boolean>> {
  return changeVillage(villageId, ({ village, priorities }) => {
    const raises = listWeightRaises(army, { playstyle: village.playstyle, priorities });
    return {
      patch: { priorities: applyWeightRaises(priorities, raises) },
      message: `${formatCount(raises.length, 'priority', 'priorities')} raised`,
    };
  });
}
