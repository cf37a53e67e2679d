import { HOUR_MS, NOW, PLAYER_TAG } from './villages';

export const CLAN = { tag: '#2GQ8RYLC', name: 'Iron Lanterns' };
export const OPPONENT = { tag: '#RL0Y8UGP', name: 'Red Tundra' };

export function createAchievement(overrides = {}) {
  const name = overrides.name ?? 'War Hero';
  return {
    key: `home:${name}`,
    name,
    description: 'Earn war stars',
    base: 'home',
    stars: 1,
    value: 100,
    target: 150,
    ...overrides,
  };
}

/** Fetched an hour after the default export. */
export function createProfile(overrides = {}) {
  return {
    tag: PLAYER_TAG,
    name: 'Northwatch',
    townHall: 12,
    builderHall: 7,
    clan: null,
    units: [],
    achievements: [],
    fetchedAt: NOW + HOUR_MS,
    ...overrides,
  };
}

export function createClanDetails(overrides = {}) {
  return {
    ...CLAN,
    description: 'We war daily.',
    level: 24,
    admission: 'inviteOnly',
    location: null,
    warLeague: 'Master League I',
    warWinCount: 412,
    warWinStreak: 3,
    requiredTownHall: null,
    members: [
      {
        tag: PLAYER_TAG,
        name: 'Northwatch',
        role: 'elder',
        townHall: 12,
        trophyCount: 3100,
        donatedCount: 900,
        receivedCount: 0,
      },
      {
        tag: '#LLL',
        name: 'Kestrel',
        role: 'leader',
        townHall: 13,
        trophyCount: 4200,
        donatedCount: 40,
        receivedCount: 900,
      },
    ],
    fetchedAt: NOW,
    ...overrides,
  };
}

export function createWarMember(
  position: number,
  tag: string,
  name: string,
  attacks: [string, number, number][] = [],
) {
  return {
    position,
    tag,
    name,
    townHall: 12,
    attacks: attacks.map(([defenderTag, stars, destructionPct]) => ({
      defenderTag,
      stars,
      destructionPct,
    })),
  };
}

/** A battle day with 6 hours left. Kestrel has used both attacks, and Northwatch none. */
export function createWar(overrides = {}) {
  const members = [
    createWarMember(1, '#LLL', 'Kestrel', [
      ['#UUU', 3, 100],
      ['#VVV', 2, 77],
    ]),
    createWarMember(2, PLAYER_TAG, 'Northwatch'),
  ];
  const opponents = [
    createWarMember(1, '#UUU', 'Umber', [['#LLL', 1, 55]]),
    createWarMember(2, '#VVV', 'Vesper'),
  ];
  return {
    state: 'battle',
    result: null,
    leagueRound: null,
    teamSize: 2,
    attacksPerMember: 2,
    startsAt: NOW - 18 * HOUR_MS,
    endsAt: NOW + 6 * HOUR_MS,
    clan: { ...CLAN, stars: 5, destructionPct: 88.5, attackCount: 2, members },
    opponent: { ...OPPONENT, stars: 1, destructionPct: 27.5, attackCount: 1, members: opponents },
    ...overrides,
  };
}

export function createWarReport(warOverrides = {}) {
  return { status: 'inWar', war: createWar(warOverrides), fetchedAt: NOW };
}

/** Three rounds: a win, a bye, and one that is not scheduled. */
export function createLeagueReport() {
  const standings = [
    {
      ...CLAN,
      rank: 1,
      stars: 15,
      totalDestructionPct: 177,
      winCount: 1,
      lossCount: 0,
      drawCount: 0,
    },
    {
      ...OPPONENT,
      rank: 2,
      stars: 1,
      totalDestructionPct: 55,
      winCount: 0,
      lossCount: 1,
      drawCount: 0,
    },
  ];
  const wars = [createWar({ state: 'ended', result: 'win', leagueRound: 1 })];
  const league = {
    season: '2027-01',
    hasEnded: false,
    roundCount: 3,
    scheduledRoundCount: 2,
    wars,
    standings,
  };
  return { status: 'inLeague', league, fetchedAt: NOW };
}
