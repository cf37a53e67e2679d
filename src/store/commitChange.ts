import type { UnknownAction } from '@reduxjs/toolkit';
import { RefusalError } from '../domain/RefusalError';
import type { SqlConnection } from '../storage/database';
import { advanceClock } from './clockSlice';
import { noticeShown } from './noticeSlice';
import type { AppThunk, RootState } from './types';

const WRITE_FAILURE_MESSAGE =
  'That could not be saved, so nothing changed. Check your free storage and try again.';

export interface WriteContext {
  connection: SqlConnection;
  state: RootState;
  now: number;
  createId: () => string;
}

/**
 * Runs `write` in one transaction and dispatches the actions it returns after the commit. A failure
 * rolls back, shows an error notice and resolves to false.
 */
export function commitChange(
  write: (context: WriteContext) => Promise<UnknownAction[]>,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { database, services, runExclusive }) =>
    runExclusive(async () => {
      let actions: UnknownAction[];
      try {
        actions = await database.runTransaction((connection) =>
          write({
            connection,
            state: getState(),
            now: services.getNow(),
            createId: services.createId,
          }),
        );
      } catch (error) {
        const message = error instanceof RefusalError ? error.message : WRITE_FAILURE_MESSAGE;
        dispatch(noticeShown({ message, isError: true }));
        return false;
      }
      dispatch(advanceClock());
      actions.forEach((action) => dispatch(action));
      return true;
    });
}
