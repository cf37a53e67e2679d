import { selectRows } from '../../storage/table';
import { clansTable } from '../../storage/tables/profileTables';
import type { AppThunk } from '../types';
import { clansLoaded } from './clansSlice';

export function loadClans(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    dispatch(
      clansLoaded(
        await database.runTransaction((connection) => selectRows(connection, clansTable)),
      ),
    );
  };
}
