import { describe, expect, it } from 'vitest';
import {
  createClanBody,
  createGroupBody,
  createReply,
  createSideBody,
  createWarBody,
  startGameServer,
} from './support/gameServer.js';
import { DAY_MS, NOW } from './support/testServer.js';

const GROUP_PATH = '/clans/#CCC/currentwar/leaguegroup';
const WARS_PATH = '/clanwarleagues/wars';

/** Round 1 has ended with a win for #CCC and a draw, round 2 is running, round 3 is unscheduled. */
const LEAGUE_REPLIES = {
  [GROUP_PATH]: createGroupBody(
    ['#RRR', '#GGG', '#YYY', '#CCC'],
    [
      ['#W1', '#W2'],
      ['#W3', '#W4'],
      ['#0', '#0'],
    ],
  ),
  [`${WARS_PATH}/#W1`]: createWarBody(
    'warEnded',
    createSideBody('#RRR', 29, 90),
    createSideBody('#CCC', 30, 80),
  ),
  [`${WARS_PATH}/#W2`]: createWarBody(
    'warEnded',
    createSideBody('#GGG', 33, 70),
    createSideBody('#YYY', 33, 70),
  ),
  [`${WARS_PATH}/#W3`]: createWarBody(
    'inWar',
    createSideBody('#CCC', 3, 20 / 3),
    createSideBody('#GGG'),
  ),
  [`${WARS_PATH}/#W4`]: createWarBody(
    'inWar',
    createSideBody('#RRR', 4, 10),
    createSideBody('#YYY'),
  ),
};

async function fetchLeagueReport(replies: Record<string, unknown> = LEAGUE_REPLIES) {
  return (await (await startGameServer(replies)).get('/clans/CCC/league')).body;
}

describe('GET /clans/{tag}/league', () => {
  it("lists the clan's own war of each scheduled round", async () => {
    expect((await fetchLeagueReport()).league).toMatchObject({
      roundCount: 3,
      scheduledRoundCount: 2,
      wars: [
        { leagueRound: 1, result: 'win', opponent: { tag: '#RRR' } },
        { leagueRound: 2, result: null, opponent: { tag: '#GGG' } },
      ],
    });
  });

  it('adds 10 stars for a won war, and none for a draw or a lead', async () => {
    const { standings } = (await fetchLeagueReport()).league;

    expect(standings.map(({ tag, stars }) => [tag, stars])).toEqual([
      ['#CCC', 30 + 10 + 3],
      ['#RRR', 29 + 4],
      ['#GGG', 33],
      ['#YYY', 33],
    ]);
  });

  it('ranks equal stars by total destruction, and shares the rank of a full tie', async () => {
    const { standings } = (await fetchLeagueReport()).league;

    expect(standings.map(({ rank, totalDestructionPct }) => [rank, totalDestructionPct])).toEqual([
      [1, 1300],
      [2, 1500],
      [3, 1050],
      [3, 1050],
    ]);
  });

  it('never requests an unscheduled war', async () => {
    const server = await startGameServer(LEAGUE_REPLIES);

    await server.get('/clans/CCC/league');

    expect(server.upstreamRequests.map(({ path }) => path).sort()).toEqual(
      Object.keys(LEAGUE_REPLIES),
    );
  });

  it('does not request an ended war again', async () => {
    const server = await startGameServer(LEAGUE_REPLIES);
    await server.get('/clans/CCC/league');

    server.advanceClock(DAY_MS);
    await server.get('/clans/CCC/league');

    expect(
      server.upstreamRequests
        .slice(5)
        .map(({ path }) => path)
        .sort(),
    ).toEqual([GROUP_PATH, `${WARS_PATH}/#W3`, `${WARS_PATH}/#W4`]);
  });

  it('is not dated by its cached ended wars', async () => {
    const server = await startGameServer(LEAGUE_REPLIES);
    await server.get('/clans/CCC/league');

    server.advanceClock(DAY_MS);

    expect((await server.get('/clans/CCC/league')).body.fetchedAt).toBe(NOW + DAY_MS);
  });

  it.each([404, 500])('gives no partial standings when one war answers %i', async (status) => {
    const report = await fetchLeagueReport({
      ...LEAGUE_REPLIES,
      [`${WARS_PATH}/#W2`]: createReply({}, status),
    });

    expect(report.error.code).toBe('gameUnavailable');
  });

  it.each([undefined, { state: 'notInWar' }, { state: 'groupNotFound' }])(
    'reports notInLeague for the group %j',
    async (group) => {
      const report = await fetchLeagueReport({
        '/clans/#CCC': createClanBody(),
        [GROUP_PATH]: group,
      });

      expect(report.status).toBe('notInLeague');
    },
  );

  it('tells an unknown clan from one outside the league', async () => {
    expect((await fetchLeagueReport({})).error.code).toBe('tagNotFound');
  });
});
