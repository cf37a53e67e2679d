import type { SnapshotSummary } from '../../domain/snapshots/snapshot';
import { decodeSnapshotBody } from '../../domain/snapshots/snapshotCodec';
import type { ComparedState } from '../../domain/snapshots/snapshotComparison';
import {
  deleteSnapshotRows,
  readSnapshots,
  readSnapshotSummaries,
} from '../../storage/snapshotRepository';
import { formatCount } from '../../utils/formatNumber';
import { commitChange } from '../commitChange';
import { noticeShown } from '../noticeSlice';
import type { AppThunk } from '../types';
import { getWritableRecord } from '../villages/changeVillage';
import { saveSnapshot } from '../villages/importThunks';

export function loadSnapshotSummaries(villageId: string): AppThunk<Promise<SnapshotSummary[]>> {
  return (_dispatch, _getState, { database }) =>
    database.runTransaction((connection) => readSnapshotSummaries(connection, villageId));
}

/** Loads the states of the snapshots that still exist, oldest first. */
export function loadSnapshotStates(
  villageId: string,
  snapshotIds: string[],
): AppThunk<Promise<ComparedState[]>> {
  return async (_dispatch, _getState, { database }) => {
    const snapshots = await database.runTransaction((connection) =>
      readSnapshots(connection, villageId, snapshotIds),
    );
    return snapshots.map(({ takenAt, body }) => ({ takenAt, state: decodeSnapshotBody(body) }));
  };
}

export function takeSnapshot(villageId: string): AppThunk<Promise<boolean>> {
  return commitChange(async (context) => {
    await saveSnapshot(context, getWritableRecord(context.state, villageId), 'manual');
    return [noticeShown({ message: 'Snapshot taken' })];
  });
}

export function deleteSnapshots(
  villageId: string,
  snapshotIds: string[],
): AppThunk<Promise<boolean>> {
  return commitChange(async ({ connection, state }) => {
    await deleteSnapshotRows(
      connection,
      getWritableRecord(state, villageId).village.id,
      snapshotIds,
    );
    return [noticeShown({ message: `${formatCount(snapshotIds.length, 'snapshot')} deleted` })];
  });
}
