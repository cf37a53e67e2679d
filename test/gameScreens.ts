import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { followClan } from '../src/store/clans/followThunks';
import { applyProfile } from '../src/store/profiles/refreshProfile';
import { CLAN } from './gameData';
import { createGameDevice } from './gameDevice';
import { flushPromises, renderApp } from './renderApp';
import { openTestStore } from './testDevice';
import { createExportText } from './villages';

interface GameSetup {
  /** What the server answers. See `createGameDevice`. */
  replies?: object;
  /** Earlier refreshes of the village's profile, oldest first. */
  profiles?: object[];
  /** Follows CLAN, with these responses cached. */
  clanCache?: object;
  isOnline?: boolean;
}

/** Starts the app with one village, Northwatch. */
export async function renderGameApp({
  replies,
  profiles = [],
  clanCache,
  isOnline = true,
}: GameSetup = {}) {
  const device = await createGameDevice(replies);
  const { store, villageId } = await openTestStore({
    device,
    villages: { Northwatch: createExportText() },
  });
  for (const profile of profiles) {
    await store.dispatch(applyProfile(villageId, profile));
  }
  if (clanCache) {
    await store.dispatch(followClan(CLAN, clanCache));
  }
  device.isOnline.setValue(isOnline);
  await renderApp({ device });
  return device;
}

export async function pullToRefresh() {
  act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await flushPromises();
}
