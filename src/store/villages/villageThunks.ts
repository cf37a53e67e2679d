import { RefusalError } from '../../domain/RefusalError';
import type { Settings } from '../../domain/village/settings';
import {
  createVillageRecord,
  getDefaultName,
  type VillageRecord,
} from '../../domain/village/villageRecord';
import { deleteVillageRecord, saveVillagePatch } from '../../storage/villageRepository';
import { selectUserPlan } from '../account/planSelectors';
import { selectCanAddVillage } from '../account/villageAccess';
import { commitChange, type WriteContext } from '../commitChange';
import { noticeShown } from '../noticeSlice';
import type { AppThunk } from '../types';
import { changeVillage } from './changeVillage';
import { selectVillageRecord, selectVillageRecordByTag } from './villageSelectors';
import { villageAdded, villageDeleted } from './villagesSlice';

/** Saves a new, empty village within the caller's transaction. */
export async function insertVillage(
  { connection, state, now, createId }: WriteContext,
  playerTag: string,
  name: string,
): Promise<VillageRecord> {
  if (!selectCanAddVillage(state)) {
    throw new RefusalError(
      `Your plan holds ${selectUserPlan(state).villageLimit} active villages.`,
    );
  }
  const record = createVillageRecord({
    id: createId(),
    playerTag,
    name: name.trim() || getDefaultName(playerTag),
    createdAt: now,
  });
  await saveVillagePatch(connection, record.village.id, record);
  return record;
}

/** Resolves to the id of the new village, or of the existing village with the same tag. */
export function addVillage(playerTag: string, name: string): AppThunk<Promise<string | undefined>> {
  return async (dispatch, getState) => {
    await dispatch(
      commitChange(async (context) => {
        const existing = selectVillageRecordByTag(context.state, playerTag);
        if (existing) {
          return [
            noticeShown({ message: `${playerTag} is already here as ${existing.village.name}` }),
          ];
        }
        const record = await insertVillage(context, playerTag, name);
        return [villageAdded(record), noticeShown({ message: `${record.village.name} added` })];
      }),
    );
    return selectVillageRecordByTag(getState(), playerTag)?.village.id;
  };
}

export function renameVillage(villageId: string, name: string): AppThunk<Promise<boolean>> {
  return changeVillage(villageId, ({ village }) => ({
    patch: { village: { ...village, name } },
    message: `Renamed to ${name}`,
  }));
}

/** An inactive village can be deleted too. */
export function deleteVillage(villageId: string): AppThunk<Promise<boolean>> {
  return commitChange(async ({ connection, state }) => {
    const name = selectVillageRecord(state, villageId)?.village.name ?? 'Village';
    await deleteVillageRecord(connection, villageId);
    return [villageDeleted(villageId), noticeShown({ message: `${name} deleted` })];
  });
}

export function updateSettings(
  villageId: string,
  changes: Partial<Settings>,
  message?: string,
): AppThunk<Promise<boolean>> {
  return changeVillage(villageId, ({ settings }) => ({
    patch: { settings: { ...settings, ...changes } },
    message,
  }));
}
