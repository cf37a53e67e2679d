import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { ApiClient } from '../api/client';
import type { Services } from '../services/services';
import type { Database } from '../storage/database';
import type { rootReducer } from './rootReducer';

export interface ThunkDependencies {
  services: Services;
  database: Database;
  api: ApiClient;
  /** Serializes writes, so that each one sees the state that the previous one produced. */
  runExclusive: <Result>(work: () => Promise<Result>) => Promise<Result>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
