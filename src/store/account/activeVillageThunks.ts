import type { UnknownAction } from '@reduxjs/toolkit';
import { RefusalError } from '../../domain/RefusalError';
import { saveVillagePatch } from '../../storage/villageRepository';
import { formatCount } from '../../utils/formatNumber';
import { commitChange, type WriteContext } from '../commitChange';
import { noticeShown } from '../noticeSlice';
import type { AppThunk } from '../types';
import { selectVillageRecords } from '../villages/villageSelectors';
import { villageChanged } from '../villages/villagesSlice';
import { selectActiveVillageIds, selectVillageLimit } from './villageAccess';

async function writeActiveFlags(
  { connection, state }: WriteContext,
  activeIds: string[],
): Promise<UnknownAction[]> {
  const actions: UnknownAction[] = [];
  for (const { village } of selectVillageRecords(state)) {
    const active = activeIds.includes(village.id);
    if (active !== village.active) {
      const patch = { village: { ...village, active } };
      await saveVillagePatch(connection, village.id, patch);
      actions.push(villageChanged({ villageId: village.id, patch }));
    }
  }
  return actions;
}

export function chooseActiveVillages(villageIds: string[]): AppThunk<Promise<boolean>> {
  return commitChange(async (context) => {
    const villageLimit = selectVillageLimit(context.state);
    if (villageIds.length > villageLimit) {
      throw new RefusalError(`Your plan holds ${villageLimit} active villages.`);
    }
    const actions = await writeActiveFlags(context, villageIds);
    return [
      ...actions,
      noticeShown({ message: `${formatCount(villageIds.length, 'village')} active` }),
    ];
  });
}

/** Activates read-only villages, oldest first, as far as the limit allows. */
export function fillActiveSlots(): AppThunk<Promise<boolean>> {
  return commitChange((context) => {
    const { state } = context;
    const villageIds = new Set([...selectActiveVillageIds(state), ...state.villages.ids]);
    return writeActiveFlags(context, [...villageIds].slice(0, selectVillageLimit(state)));
  });
}
