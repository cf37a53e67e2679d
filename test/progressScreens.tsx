import { updatePreferences } from '../src/store/preferencesSlice';
import type { openHistoryVillage } from './history';
import { launchApp, openTab } from './renderApp';

/** Starts the app on the device of `village` and opens its Progress tab. */
export async function launchProgress({
  device,
  store,
  villageId,
}: Awaited<ReturnType<typeof openHistoryVillage>>) {
  await store.dispatch(updatePreferences({ hasOnboarded: true, selectedVillageId: villageId }));
  await launchApp(device);
  await openTab('Progress');
}
