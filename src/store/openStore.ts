import { configureStore } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import type { Services } from '../services/services';
import { openDatabase } from '../storage/database';
import { readPreferences } from '../storage/preferences';
import { loadVillageRecords } from '../storage/villageRepository';
import { createSessionApi, loadAccount } from './account/accountStartup';
import { loadClans } from './clans/loadClans';
import { advanceClock } from './clockSlice';
import { preferencesChanged } from './preferencesSlice';
import { rootReducer } from './rootReducer';
import type { AppStore, ThunkDependencies } from './types';
import { villagesLoaded } from './villages/villagesSlice';

/** Opens and migrates the database, and returns a store that holds everything the first screen needs. */
export async function openStore(services: Services): Promise<AppStore> {
  const database = await openDatabase(await services.openConnection());
  const dependencies: ThunkDependencies = {
    services,
    database,
    api: createSessionApi(services, () => store),
    runExclusive: pLimit(1),
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks traverse thousands of structures on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  store.dispatch(advanceClock());
  store.dispatch(preferencesChanged(await readPreferences(services.keyValueStorage)));
  store.dispatch(villagesLoaded(await database.runTransaction(loadVillageRecords)));
  await Promise.all([store.dispatch(loadAccount()), store.dispatch(loadClans())]);
  return store;
}
