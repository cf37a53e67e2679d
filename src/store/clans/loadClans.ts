import { readClans } from '../../storage/clanRepository';
import type { AppThunk } from '../types';
import { clansLoaded } from './clansSlice';

export function loadClans(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    dispatch(clansLoaded(await database.runTransaction(readClans)));
  };
}
