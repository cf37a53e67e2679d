import { createVillageExports, openSignedInStore, signIn } from '../../../test/accounts';
import { openTestStore } from '../../../test/testDevice';
import { addVillage, renameVillage } from '../villages/villageThunks';
import { chooseActiveVillages, fillActiveSlots } from './activeVillageThunks';
import { startTrial } from './planThunks';
import { signOut } from './sessionThunks';
import { selectActiveVillageIds } from './villageAccess';

async function signOutWithThreeVillages() {
  const { store, device, getRecords } = await openSignedInStore(createVillageExports(3));
  await store.dispatch(signOut());
  return { store, device, villageIds: getRecords().map(({ village }) => village.id) };
}

describe('village limits', () => {
  it('refuses a guest’s third village', async () => {
    const { store } = await openTestStore({ villages: createVillageExports(2) });

    expect(await store.dispatch(addVillage('#VVV', 'Extra'))).toBeUndefined();
  });

  it('refuses a free account’s sixth village', async () => {
    const { store } = await openSignedInStore(createVillageExports(5));

    expect(await store.dispatch(addVillage('#VVV', 'Extra'))).toBeUndefined();
  });

  it('refuses a trial’s twenty-first village', async () => {
    const { store: freeStore, device } = await openSignedInStore();
    await freeStore.dispatch(startTrial());
    const { store } = await openTestStore({ device, villages: createVillageExports(20) });

    expect(await store.dispatch(addVillage('#VVV', 'Extra'))).toBeUndefined();
  });

  it('makes a village over a lowered limit read-only before the player has chosen', async () => {
    const { store, villageIds } = await signOutWithThreeVillages();

    expect(await store.dispatch(renameVillage(villageIds[2], 'Renamed'))).toBe(false);
  });

  it('keeps the player’s choice after a restart', async () => {
    const { store, device, villageIds } = await signOutWithThreeVillages();
    await store.dispatch(chooseActiveVillages(villageIds.slice(1)));

    const relaunched = await openTestStore({ device });

    expect(selectActiveVillageIds(relaunched.store.getState())).toEqual(villageIds.slice(1));
  });

  it('refuses a choice above the limit', async () => {
    const { store, villageIds } = await signOutWithThreeVillages();

    expect(await store.dispatch(chooseActiveVillages(villageIds))).toBe(false);
  });

  it('reactivates villages when the limit rises', async () => {
    const { store, device, villageIds } = await signOutWithThreeVillages();
    await store.dispatch(chooseActiveVillages(villageIds.slice(1)));
    await signIn(store, device);

    await store.dispatch(fillActiveSlots());

    expect(selectActiveVillageIds(store.getState())).toEqual(villageIds);
  });
});
