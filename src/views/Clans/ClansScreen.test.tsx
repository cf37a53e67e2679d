import { act, screen } from '@testing-library/react-native';
import { CLAN, createProfile, createWarReport } from '../../../test/gameData';
import { createErrorReply, NETWORK_ERROR, PENDING_REPLY } from '../../../test/gameDevice';
import { renderGameApp } from '../../../test/gameScreens';
import {
  flushPromises,
  openTab,
  pressButton,
  returnToApp,
  typeText,
} from '../../../test/renderApp';
import { HOUR_MS, NOW } from '../../../test/villages';

const CLAN_CACHE = { war: { ...createWarReport(), fetchedAt: NOW - 25 * 60_000 } };
const WON_WAR = createWarReport({ state: 'ended', result: 'win' });

async function openClans(setup = {}) {
  const device = await renderGameApp(setup);
  await openTab('Clans');
  return device;
}

async function submitClanTag(text: string) {
  await pressButton('Follow a clan');
  await typeText('Clan tag', text);
  await pressButton('Follow clan');
}

describe('ClansScreen', () => {
  it('check 9: shows the offline banner over the cached war in airplane mode', async () => {
    await openClans({ clanCache: CLAN_CACHE, isOnline: false });

    expect(screen.getByText('Needs connection. Last updated 25m ago.')).toBeOnTheScreen();
    expect(screen.getByLabelText('5 stars to 1')).toBeOnTheScreen();
  });

  it('check 9: shows the offline banner when no clan is followed', async () => {
    await openClans({ isOnline: false });

    expect(screen.getByRole('alert', { name: /^Needs connection/ })).toBeOnTheScreen();
  });

  it.each([
    ['Needs connection', NETWORK_ERROR],
    ['The game is on a maintenance break', createErrorReply(503, 'gameMaintenance')],
  ])('says "%s" and the age of the copy when a refresh fails', async (expectedTitle, war) => {
    await openClans({ clanCache: CLAN_CACHE, replies: { war } });

    expect(screen.getByText(`${expectedTitle}. Last updated 25m ago.`)).toBeOnTheScreen();
  });

  it('marks the clan that the game no longer lists', async () => {
    await openClans({
      clanCache: CLAN_CACHE,
      replies: { war: createErrorReply(404, 'tagNotFound') },
    });

    expect(screen.getByRole('button', { name: 'Iron Lanterns' })).toHaveTextContent(
      /no longer lists/,
    );
  });

  it('refreshes when the connection returns', async () => {
    const device = await openClans({
      clanCache: CLAN_CACHE,
      replies: { war: WON_WAR },
      isOnline: false,
    });

    act(() => device.isOnline.setValue(true));
    await flushPromises();

    expect(screen.getByText('Victory')).toBeOnTheScreen();
  });

  it('refreshes on returning to the app', async () => {
    const device = await openClans({ clanCache: CLAN_CACHE });
    device.replies.war = WON_WAR;

    await returnToApp(device, HOUR_MS);

    expect(screen.getByText('Victory')).toBeOnTheScreen();
  });

  it('does not repeat a failed request by itself at once', async () => {
    const device = await openClans({ clanCache: CLAN_CACHE, replies: { war: NETWORK_ERROR } });

    await flushPromises();

    expect(device.requestedResources).toEqual(['war']);
  });

  it('shows that a war is loading', async () => {
    await openClans({ clanCache: {}, replies: { war: PENDING_REPLY } });

    expect(screen.getByText('Looking for a war…')).toBeOnTheScreen();
  });

  it("names the player's own village that still has to attack", async () => {
    await openClans({ clanCache: {} });

    expect(screen.getByText('Northwatch has 2 attacks left')).toBeOnTheScreen();
  });
});

describe('following a clan', () => {
  it.each([
    ' 2gq8 rylc',
    'https://link.clashofclans.com/en?action=OpenClanProfile&tag=%232GQ8RYLC',
  ])('accepts %j', async (text) => {
    await openClans();

    await submitClanTag(text);

    expect(screen.getByRole('button', { name: 'Iron Lanterns' })).toHaveTextContent(/Level 24/);
  });

  it.each([
    ['#2GQ8X', /Tags never contain “X”/],
    ['#CCC', /No clan has the tag #CCC/],
  ])('explains why %s fails and keeps the text', async (text, expectedMessage) => {
    await openClans();

    await submitClanTag(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Clan tag')).toHaveDisplayValue(text);
  });

  it("works offline from a village's profile", async () => {
    await openClans({ profiles: [createProfile({ clan: CLAN })], isOnline: false });

    await pressButton('Follow Iron Lanterns');

    expect(screen.getByRole('button', { name: 'Iron Lanterns' })).toHaveTextContent(
      /War not loaded yet/,
    );
  });

  it('ends with the star button on the clan', async () => {
    await openClans({ clanCache: CLAN_CACHE });
    await pressButton(/Iron Lanterns/);

    await pressButton('Unfollow Iron Lanterns');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Follow your first clan' })).toBeOnTheScreen();
  });
});
