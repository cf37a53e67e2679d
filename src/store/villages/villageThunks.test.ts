import { dumpDatabase } from '../../../test/sqlJsConnection';
import { openTestStore, readStoredRecords } from '../../../test/testDevice';
import { createExportText, PLAYER_TAG } from '../../../test/villages';
import { getItem } from '../../domain/catalog/catalog';
import { GAME_IDS } from '../../domain/catalog/gameIds';
import { changeVillage, undoLastChange } from './changeVillage';
import { logPotion } from './loggingThunks';
import { changePlaystyle, changeWeight } from './priorityThunks';
import { addVillage, deleteVillage, renameVillage, updateSettings } from './villageThunks';

function openImportedStore() {
  return openTestStore({ villages: { Northwatch: createExportText() } });
}

describe('village thunks', () => {
  it('resolves a duplicate tag to the existing village', async () => {
    const { store, villageId } = await openImportedStore();

    expect(await store.dispatch(addVillage(PLAYER_TAG, 'Other'))).toBe(villageId);
  });

  it('holds a guest to two villages under concurrent additions', async () => {
    const { store, getRecords } = await openImportedStore();

    await Promise.all(['#2PP', '#8QQ'].map((tag) => store.dispatch(addVillage(tag, ''))));

    expect(getRecords()).toHaveLength(2);
  });

  it('stores a name with quotes and SQL as text', async () => {
    const { store, device, villageId } = await openImportedStore();
    const name = `O'Neil"); DROP TABLE villages`;

    await store.dispatch(renameVillage(villageId, name));

    expect((await readStoredRecords(device))[0].village.name).toBe(name);
  });

  it('leaves no row of a deleted village', async () => {
    const { store, device, villageId } = await openImportedStore();

    await store.dispatch(deleteVillage(villageId));

    expect(Object.values(await dumpDatabase(device.connection)).flat()).toEqual([]);
  });

  it('keeps both of two concurrent changes', async () => {
    const { store, getRecords, villageId } = await openImportedStore();

    await Promise.all([
      store.dispatch(renameVillage(villageId, 'Renamed')),
      store.dispatch(changePlaystyle(villageId, 'war')),
    ]);

    expect(getRecords()[0].village).toMatchObject({ name: 'Renamed', playstyle: 'war' });
  });

  it('keeps the weights of the player when the playstyle changes', async () => {
    const { store, device, villageId } = await openImportedStore();
    await store.dispatch(changeWeight(villageId, getItem(GAME_IDS.dragon), 2));

    await store.dispatch(changePlaystyle(villageId, 'trophy'));

    expect((await readStoredRecords(device))[0].priorities).toEqual([
      { category: 'lab', gameId: GAME_IDS.dragon, weight: 2 },
    ]);
  });

  it('keeps the hall of a newer profile when something is logged', async () => {
    const { store, getRecords, villageId } = await openImportedStore();
    await store.dispatch(
      changeVillage(villageId, ({ village }) => ({
        patch: { village: { ...village, townHall: 13 } },
        source: 'profile',
      })),
    );

    await store.dispatch(logPotion(villageId, 'builderPotion', 1));

    expect(getRecords()[0].village.townHall).toBe(13);
  });

  it('does not let an undo revert a later change', async () => {
    const { store, getRecords, villageId } = await openImportedStore();
    await store.dispatch(updateSettings(villageId, { goldPass: true }, 'Gold Pass on'));
    await store.dispatch(updateSettings(villageId, { eventDiscountPct: 20 }));

    await store.dispatch(undoLastChange());

    expect(getRecords()[0].settings.eventDiscountPct).toBe(20);
  });
});
