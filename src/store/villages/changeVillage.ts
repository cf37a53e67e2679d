import type { UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { RefusalError } from '../../domain/RefusalError';
import { resolveState } from '../../domain/village/resolveState';
import { getHallLevels } from '../../domain/village/structures';
import type { ChangeSource, VillagePatch, VillageRecord } from '../../domain/village/villageRecord';
import { recordHistory } from '../../storage/historyRepository';
import { saveVillagePatch } from '../../storage/villageRepository';
import { selectIsVillageActive } from '../account/villageAccess';
import { commitChange, type WriteContext } from '../commitChange';
import { noticeShown } from '../noticeSlice';
import type { AppThunk, RootState } from '../types';
import { selectVillageRecord } from './villageSelectors';
import { villageChanged } from './villagesSlice';

export interface VillageEdit {
  patch: VillagePatch;
  /** Shown in a snackbar with Undo. Omit it for a change that its control already shows. */
  message?: string;
  /** Where a change of `state` came from. The default is `logging`. */
  source?: ChangeSource;
}

export function getWritableRecord(state: RootState, villageId: string): VillageRecord {
  const record = selectVillageRecord(state, villageId);
  if (!record) {
    throw new RefusalError('That village was deleted.');
  }
  if (!selectIsVillageActive(state, villageId)) {
    throw new RefusalError(`${record.village.name} is inactive and read-only.`);
  }
  return record;
}

/** Copies a new state's hall levels to the village row, unless that would revert a newer profile's. */
function addHallLevels(
  record: VillageRecord,
  { patch, source }: VillageEdit,
  now: number,
): VillagePatch {
  if (!patch.state || source === 'profile' || source === 'undo') {
    return patch;
  }
  const halls = getHallLevels(resolveState(patch.state, now));
  if (source !== 'import' && shallowEqual(halls, getHallLevels(resolveState(record.state, now)))) {
    return patch;
  }
  return { ...patch, village: { ...(patch.village ?? record.village), ...halls } };
}

/** Saves `edit` within the caller's transaction and returns the actions that announce it. */
export async function writeVillageEdit(
  { connection, now }: WriteContext,
  before: VillageRecord,
  edit: VillageEdit,
): Promise<UnknownAction[]> {
  const { message, source = 'logging' } = edit;
  const villageId = before.village.id;
  const patch = addHallLevels(before, edit, now);
  await saveVillagePatch(connection, villageId, patch);
  if (patch.state) {
    await recordHistory(connection, {
      before,
      after: { ...before, ...patch },
      source,
      changedAt: now,
    });
  }
  const previousParts = Object.entries(before).filter(([part]) => part in patch);
  const undo = { villageId, patch: Object.fromEntries(previousParts) };
  return [
    villageChanged({ villageId, patch }),
    ...(message ? [noticeShown({ message, undo })] : []),
  ];
}

/** The way to change a village. `createEdit` can throw `RefusalError` and write further rows. */
export function changeVillage(
  villageId: string,
  createEdit: (record: VillageRecord, context: WriteContext) => VillageEdit | Promise<VillageEdit>,
): AppThunk<Promise<boolean>> {
  return commitChange(async (context) => {
    const record = getWritableRecord(context.state, villageId);
    return writeVillageEdit(context, record, await createEdit(record, context));
  });
}

export function undoLastChange(): AppThunk<Promise<boolean>> {
  return commitChange(async (context) => {
    const undo = context.state.notice.undo;
    if (!undo) {
      throw new RefusalError('That can no longer be undone.');
    }
    const record = getWritableRecord(context.state, undo.villageId);
    const actions = await writeVillageEdit(context, record, { patch: undo.patch, source: 'undo' });
    return [...actions, noticeShown({ message: 'Undone' })];
  });
}
