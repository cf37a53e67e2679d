import { screen, within } from '@testing-library/react-native';
import { createLeagueReport, createWarReport } from '../../../test/gameData';
import { createErrorReply, NETWORK_ERROR, PENDING_REPLY } from '../../../test/gameDevice';
import { pullToRefresh, renderGameApp } from '../../../test/gameScreens';
import { openTab, pressButton, pressControl } from '../../../test/renderApp';
import { HOUR_MS, NOW } from '../../../test/villages';

async function openClanView(view: string, setup = {}) {
  const device = await renderGameApp({ clanCache: {}, ...setup });
  await openTab('Clans');
  await pressButton(/Iron Lanterns/);
  await pressControl('tab', view);
  return device;
}

function listShownNames() {
  return screen
    .getAllByText(/^(Kestrel|Northwatch|Umber|Vesper)$/)
    .map(({ props }) => props.children);
}

describe('the Clan view', () => {
  it('lists members by trophies', async () => {
    await openClanView('Clan');

    expect(listShownNames()).toEqual(['Kestrel', 'Northwatch']);
  });

  it('sorts members by donations on request', async () => {
    await openClanView('Clan');

    await pressControl('radio', 'Donations');

    expect(listShownNames()).toEqual(['Northwatch', 'Kestrel']);
  });

  it('shows a skeleton while it loads', async () => {
    await openClanView('Clan', { replies: { details: PENDING_REPLY } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('asks for a connection when nothing is cached', async () => {
    await openClanView('Clan', { isOnline: false });

    expect(screen.getByRole('heading', { name: 'Needs connection' })).toBeOnTheScreen();
  });
});

describe('the War view', () => {
  it('shows the countdown, stars, destruction and attacks used', async () => {
    await openClanView('War');

    expect(screen.getByText('Battle day · 6h left')).toBeOnTheScreen();
    expect(screen.getByLabelText('5 stars to 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Destruction: 88.50% against 27.50%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Attacks used: 2 of 4 against 1 of 4')).toBeOnTheScreen();
  });

  it("marks the player's own village", async () => {
    await openClanView('War');

    expect(screen.getByRole('button', { name: /You/ })).toHaveTextContent(/Northwatch/);
  });

  it.each([
    ['To attack 1', ['Northwatch']],
    ['Open bases 1', ['Vesper']],
    ['Enemy', ['Umber', 'Vesper']],
  ])('filters by "%s"', async (filter, expectedNames) => {
    await openClanView('War');

    await pressControl('radio', filter);

    expect(listShownNames()).toEqual(expectedNames);
  });

  it("opens a member's attacks and the best attack on their base", async () => {
    await openClanView('War');

    await pressButton(/Kestrel/);

    expect(
      within(screen.getByLabelText('Kestrel'))
        .getAllByText(/%$/)
        .map(({ props }) => props.children),
    ).toEqual(['100%', '77%', '55%']);
  });

  it('shows the lineup and no score on a preparation day', async () => {
    await openClanView('War', {
      replies: { war: createWarReport({ state: 'preparation', startsAt: NOW + HOUR_MS }) },
    });

    expect(screen.getByRole('heading', { name: 'Lineup' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/stars to/)).toBeNull();
  });

  it('refreshes when pulled', async () => {
    const device = await openClanView('War');
    device.replies.war = createWarReport({ state: 'ended', result: 'loss' });

    await pullToRefresh();

    expect(screen.getByText('Defeat')).toBeOnTheScreen();
  });

  it('shows the cached war under the banner while offline', async () => {
    await openClanView('War', { clanCache: { war: createWarReport() }, isOnline: false });

    expect(screen.getByText('Needs connection. Last updated just now.')).toBeOnTheScreen();
    expect(listShownNames()).toEqual(['Kestrel', 'Northwatch']);
  });

  it.each([
    ['notInWar', 'No war right now'],
    ['privateWarLog', 'This war log is private'],
  ])('explains %s', async (status, expectedTitle) => {
    await openClanView('War', { replies: { war: { status, fetchedAt: NOW } } });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('the League view', () => {
  it('shows the standings', async () => {
    await openClanView('League');

    expect(
      screen.getByLabelText(/^1st, Iron Lanterns, 15 stars, 177% destruction/),
    ).toBeOnTheScreen();
  });

  it('tells a bye from an unscheduled round', async () => {
    await openClanView('League');

    expect(screen.getByText('No war this round')).toBeOnTheScreen();
    expect(screen.getByText('Opponent not known yet')).toBeOnTheScreen();
  });

  it("opens a round's war from the cache while offline", async () => {
    await openClanView('League', { clanCache: { league: createLeagueReport() }, isOnline: false });

    await pressButton(/Red Tundra/);

    expect(screen.getByRole('heading', { name: 'League round 1' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Missed 1' })).toBeOnTheScreen();
  });

  it('explains that the clan is not in a league', async () => {
    await openClanView('League', {
      replies: { league: { status: 'notInLeague', fetchedAt: NOW } },
    });

    expect(screen.getByRole('heading', { name: 'Not in a league right now' })).toBeOnTheScreen();
  });

  it('names the cause of a failure', async () => {
    await openClanView('League', { replies: { league: createErrorReply(503, 'gameThrottled') } });

    expect(screen.getByRole('heading', { name: 'Too many lookups' })).toBeOnTheScreen();
  });

  it('recovers from a failure with Try again', async () => {
    const device = await openClanView('League', { replies: { league: NETWORK_ERROR } });
    device.replies.league = createLeagueReport();

    await pressButton('Try again');

    expect(screen.getByText('1st of 2')).toBeOnTheScreen();
  });
});
