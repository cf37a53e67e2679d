import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatTimestamp } from '../dev/game-api/sampleValues.js';
import { timestampSchema } from '../src/game-api/upstreamSchemas.js';
import {
  createClanBody,
  createGroupBody,
  createMemberBody,
  createReply,
  createSideBody,
  createWarBody,
  startGameServer,
} from './support/gameServer.js';

const WAR_PATH = '/clans/#CCC/currentwar';
const GROUP_PATH = '/clans/#CCC/currentwar/leaguegroup';
const NOT_IN_WAR = { state: 'notInWar', clan: { stars: 0 }, opponent: { stars: 0 } };
const PRIVATE_LOG = createReply({ reason: 'accessDenied' }, 403);

async function fetchWarReport(replies: Record<string, unknown>) {
  return (await (await startGameServer(replies)).get('/clans/CCC/war')).body;
}

function createLeagueReplies(firstState: string, secondState: string) {
  return {
    [GROUP_PATH]: createGroupBody(['#CCC', '#RRR'], [['#W1'], ['#W2'], ['#0']]),
    '/clanwarleagues/wars/#W1': createWarBody(
      firstState,
      createSideBody('#RRR'),
      createSideBody('#CCC'),
    ),
    '/clanwarleagues/wars/#W2': createWarBody(secondState),
  };
}

describe('GET /clans/{tag}', () => {
  it.each([
    ['admin', 'elder'],
    ['coLeader', 'coLeader'],
    ['futureRole', 'member'],
  ])('reads the role %s as %s', async (role, expectedRole) => {
    const memberList = [{ tag: '#PPP', name: 'Wren', role }];
    const server = await startGameServer({ '/clans/#CCC': createClanBody({ memberList }) });

    expect((await server.get('/clans/CCC')).body.members[0].role).toBe(expectedRole);
  });

  it('reports missing and unknown values as null', async () => {
    const server = await startGameServer({ '/clans/#CCC': createClanBody({ type: 'futureType' }) });

    expect((await server.get('/clans/CCC')).body).toMatchObject({
      level: 12,
      admission: null,
      location: null,
      warLeague: null,
    });
  });
});

describe('GET /clans/{tag}/war', () => {
  it.each([
    ['preparation', 'preparation'],
    ['inWar', 'battle'],
    ['warEnded', 'ended'],
    ['futureState', 'battle'],
  ])('reads the state %s as %s', async (state, expectedState) => {
    const { war } = await fetchWarReport({ [WAR_PATH]: createWarBody(state) });

    expect(war.state).toBe(expectedState);
  });

  it.each([
    [31, 50, 'win'],
    [30, 80.01, 'win'],
    [30, 80, 'draw'],
    [30, 79.99, 'loss'],
    [29, 99, 'loss'],
  ])(
    'scores %i stars and %d percent against 30 and 80 as a %s',
    async (stars, destructionPct, expectedResult) => {
      const body = createWarBody(
        'warEnded',
        createSideBody('#CCC', stars, destructionPct),
        createSideBody('#RRR', 30, 80),
      );

      expect((await fetchWarReport({ [WAR_PATH]: body })).war.result).toBe(expectedResult);
    },
  );

  it('sorts members and closes the gaps in their positions', async () => {
    const members = [createMemberBody('#GGG', 32), createMemberBody('#PPP', 4)];

    const { war } = await fetchWarReport({
      [WAR_PATH]: createWarBody('inWar', createSideBody('#CCC', 0, 0, members)),
    });

    expect(war.clan.members).toMatchObject([
      { tag: '#PPP', position: 1 },
      { tag: '#GGG', position: 2 },
    ]);
  });

  it("sorts a member's attacks by their order", async () => {
    const attacks = [
      { defenderTag: '#YYY', stars: 3, destructionPercentage: 100, order: 9 },
      { defenderTag: '#UUU', stars: 1, destructionPercentage: 55, order: 2 },
    ];
    const side = createSideBody('#CCC', 4, 10, [createMemberBody('#PPP', 1, { attacks })]);

    const { war } = await fetchWarReport({ [WAR_PATH]: createWarBody('inWar', side) });

    expect(war.clan.members[0].attacks.map(({ stars }) => stars)).toEqual([1, 3]);
  });

  it.each([
    ['notInWar', NOT_IN_WAR],
    ['privateWarLog', PRIVATE_LOG],
  ])('reports %s outside the league', async (expectedStatus, reply) => {
    expect((await fetchWarReport({ [WAR_PATH]: reply })).status).toBe(expectedStatus);
  });

  it.each([
    ['notInWar', NOT_IN_WAR],
    ['privateWarLog', PRIVATE_LOG],
  ])(
    "replaces %s with the league's battle day, seen from the clan's side",
    async (_status, reply) => {
      const { war } = await fetchWarReport({
        [WAR_PATH]: reply,
        ...createLeagueReplies('inWar', 'preparation'),
      });

      expect(war).toMatchObject({ leagueRound: 1, attacksPerMember: 1, clan: { tag: '#CCC' } });
    },
  );

  it('does not replace a private log with an ended league war', async () => {
    const report = await fetchWarReport({
      [WAR_PATH]: PRIVATE_LOG,
      ...createLeagueReplies('warEnded', 'warEnded'),
    });

    expect(report.status).toBe('privateWarLog');
  });

  it('reports notInWar during league matchmaking', async () => {
    const report = await fetchWarReport({
      [WAR_PATH]: NOT_IN_WAR,
      [GROUP_PATH]: createReply({}, 504),
    });

    expect(report.status).toBe('notInWar');
  });

  it('does not report notInWar when the league request fails', async () => {
    const report = await fetchWarReport({
      [WAR_PATH]: NOT_IN_WAR,
      [GROUP_PATH]: createReply({}, 500),
    });

    expect(report.error.code).toBe('gameUnavailable');
  });
});

describe('timestampSchema', () => {
  it("reads the game's format as UTC", () => {
    expect(timestampSchema.parse('20230528T082208.000Z')).toBe(Date.UTC(2023, 4, 28, 8, 22, 8));
  });

  it('reads back any formatted instant', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: Date.UTC(2100, 0) }), (instant) => {
        expect(timestampSchema.parse(formatTimestamp(instant))).toBe(instant);
      }),
      { seed: 1 },
    );
  });

  it('refuses an impossible date', () => {
    expect(timestampSchema.safeParse('20230231T082208.000Z').success).toBe(false);
  });
});
