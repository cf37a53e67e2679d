import { CLAN, createAchievement, createProfile } from '../../../test/gameData';
import { createErrorReply, createGameDevice, NETWORK_ERROR } from '../../../test/gameDevice';
import { dumpDatabase } from '../../../test/sqlJsConnection';
import { openTestStore, readStoredRecords } from '../../../test/testDevice';
import { createExportText, HOUR_MS, NOW } from '../../../test/villages';
import { noticeDismissed } from '../noticeSlice';
import { deleteVillage } from '../villages/villageThunks';
import { refreshProfile } from './refreshProfile';

const PROFILE = createProfile({
  townHall: 13,
  clan: CLAN,
  units: [{ name: 'Archer Queen', base: 'home', level: 41 }],
  achievements: [createAchievement()],
});

async function openProfileStore(profile: unknown = PROFILE) {
  return openTestStore({
    device: await createGameDevice({ profile }),
    villages: { Main: createExportText() },
  });
}

describe('refreshProfile', () => {
  it('stores the halls, the clan and its own time, and leaves the import time', async () => {
    const { device, store, villageId } = await openProfileStore();

    await store.dispatch(refreshProfile(villageId));

    expect((await readStoredRecords(device))[0].village).toMatchObject({
      townHall: 13,
      builderHall: 7,
      clanTag: CLAN.tag,
      clanName: CLAN.name,
      profileUpdatedAt: NOW + HOUR_MS,
      importUpdatedAt: NOW,
    });
  });

  it('says what changed', async () => {
    const { device, store, villageId } = await openProfileStore(
      createProfile({ achievements: [createAchievement({ stars: 0 })] }),
    );
    await store.dispatch(refreshProfile(villageId));
    device.replies.profile = PROFILE;

    await store.dispatch(refreshProfile(villageId));

    expect(store.getState().notice.current.message).toBe(
      'Profile refreshed: 1 unit updated, 1 new star',
    );
  });

  it.each([
    ['Needs connection', NETWORK_ERROR],
    ['Needs connection', createErrorReply(500, 'internalError')],
    ['Tag not found', createErrorReply(404, 'tagNotFound')],
    ['Too many lookups', createErrorReply(429, 'rateLimited')],
    ['maintenance break', createErrorReply(503, 'gameMaintenance')],
    ['on our side', createErrorReply(503, 'gameKeyMissing')],
    ['did not answer', { name: 'Truncated' }],
  ])('says "%s" for failure %#', async (expectedText, reply) => {
    const { store, villageId } = await openProfileStore(reply);

    await store.dispatch(refreshProfile(villageId));

    expect(store.getState().notice.current).toEqual({
      message: expect.stringContaining(expectedText),
      isError: true,
    });
  });

  it('changes nothing when the request fails', async () => {
    const { device, store, villageId } = await openProfileStore(NETWORK_ERROR);
    const expectedTables = await dumpDatabase(device.connection);

    await store.dispatch(refreshProfile(villageId));

    expect(await dumpDatabase(device.connection)).toEqual(expectedTables);
  });

  it('changes nothing when its last write fails', async () => {
    const { device, store, villageId } = await openProfileStore();
    const expectedTables = await dumpDatabase(device.connection);
    device.connection.failOn(/INSERT INTO achievements/);

    await store.dispatch(refreshProfile(villageId));

    expect(await dumpDatabase(device.connection)).toEqual(expectedTables);
  });

  it.each([
    ['success', PROFILE],
    ['failure', NETWORK_ERROR],
  ])('shows no notice for a silent %s', async (_outcome, reply) => {
    const { store, villageId } = await openProfileStore(reply);
    store.dispatch(noticeDismissed());

    await store.dispatch(refreshProfile(villageId, { isSilent: true }));

    expect(store.getState().notice.current).toBeNull();
  });

  it('does not bring back a village that was deleted during the request', async () => {
    let sendReply;
    const { device, store, villageId } = await openProfileStore(
      new Promise((resolve) => (sendReply = resolve)),
    );
    const refresh = store.dispatch(refreshProfile(villageId));
    await store.dispatch(deleteVillage(villageId));

    sendReply(PROFILE);
    await refresh;

    expect(await readStoredRecords(device)).toEqual([]);
  });
});
