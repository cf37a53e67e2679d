import { CLAN, createWarReport } from '../../../test/gameData';
import { createGameDevice, NETWORK_ERROR } from '../../../test/gameDevice';
import { openTestStore } from '../../../test/testDevice';
import { NOW, SECOND_MS } from '../../../test/villages';
import { createRange } from '../../utils/collections';
import { selectClanCache, selectClanRequest, selectFollowedClans } from './clanSelectors';
import { followClan, followClanByTag, unfollowClan } from './followThunks';
import { refreshClan, refreshStaleClan } from './refreshClan';

async function openClanStore(replies = {}) {
  return openTestStore({ device: await createGameDevice(replies) });
}

describe('refreshClan', () => {
  it('keeps three concurrent responses across a restart', async () => {
    const { device, store } = await openClanStore();
    const resources = ['details', 'war', 'league'];

    await Promise.all(resources.map((resource) => store.dispatch(refreshClan(CLAN, resource))));

    const restarted = await openTestStore({ device });
    expect(Object.keys(selectClanCache(restarted.store.getState(), CLAN.tag))).toEqual(resources);
  });

  it('keeps the cached copy when the request fails', async () => {
    const { device, store } = await openClanStore();
    await store.dispatch(refreshClan(CLAN, 'war'));
    device.replies.war = NETWORK_ERROR;

    await store.dispatch(refreshClan(CLAN, 'war'));

    expect(selectClanCache(store.getState(), CLAN.tag).war).toEqual(createWarReport());
  });

  it('reports a response that could not be stored', async () => {
    const { device, store } = await openClanStore();
    device.connection.failOn(/INSERT INTO clans/);

    await store.dispatch(refreshClan(CLAN, 'war'));

    expect(selectClanRequest(store.getState(), CLAN.tag, 'war').failure).toBe('notSaved');
  });

  it('sends no second request while one is pending', async () => {
    const { device, store } = await openClanStore();

    await Promise.all([
      store.dispatch(refreshClan(CLAN, 'war')),
      store.dispatch(refreshClan(CLAN, 'war')),
    ]);

    expect(device.requestedResources).toEqual(['war']);
  });

  it('does not undo an unfollow that happened during the request', async () => {
    let sendReply;
    const { store } = await openClanStore({ war: new Promise((resolve) => (sendReply = resolve)) });
    await store.dispatch(followClan(CLAN));
    const refresh = store.dispatch(refreshClan(selectFollowedClans(store.getState())[0], 'war'));
    await store.dispatch(unfollowClan(CLAN));

    sendReply(createWarReport());
    await refresh;

    expect(selectFollowedClans(store.getState())).toEqual([]);
  });
});

describe('refreshStaleClan', () => {
  it.each([
    [29, 1],
    [30, 2],
    [-3600, 2],
  ])('has sent, %i s after a success, %i requests', async (elapsedSeconds, expectedCount) => {
    const { device, store } = await openClanStore();
    await store.dispatch(refreshStaleClan(CLAN, 'war'));

    device.clock.setValue(NOW + elapsedSeconds * SECOND_MS);
    await store.dispatch(refreshStaleClan(CLAN, 'war'));

    expect(device.requestedResources).toHaveLength(expectedCount);
  });
});

describe('followClanByTag', () => {
  it('names a clan that is already followed', async () => {
    const { store } = await openClanStore();
    await store.dispatch(followClan(CLAN));

    expect(await store.dispatch(followClanByTag(CLAN.tag))).toBe(
      'You already follow Iron Lanterns.',
    );
  });

  it('refuses a 21st clan', async () => {
    const { store } = await openClanStore();
    for (const index of createRange(20)) {
      await store.dispatch(followClan({ tag: `#CCC${index}`, name: `Clan ${index}` }));
    }

    expect(await store.dispatch(followClanByTag(CLAN.tag))).toBe(
      'You can follow 20 clans. Unfollow one first.',
    );
  });
});
