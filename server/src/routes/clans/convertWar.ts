import type { UpstreamWar, UpstreamWarSide } from '../../game-api/upstreamSchemas.js';
import type { War, WarSide } from './schemas.js';

const STATE_BY_UPSTREAM_STATE = new Map<string, War['state']>([
  ['preparation', 'preparation'],
  ['inWar', 'battle'],
  ['warEnded', 'ended'],
]);

export interface FetchedWar {
  war: UpstreamWar;
  leagueRound: number | null;
  fetchedAt: number;
}

/** An unknown upstream state is derived from the war's times. */
export function getWarState({ war, fetchedAt }: FetchedWar): War['state'] {
  const state = STATE_BY_UPSTREAM_STATE.get(war.state);
  if (state) {
    return state;
  }
  if (fetchedAt < war.startTime) {
    return 'preparation';
  }
  return fetchedAt < war.endTime ? 'battle' : 'ended';
}

/** More stars win, then higher destruction. */
function getResult(clan: UpstreamWarSide, opponent: UpstreamWarSide): War['result'] {
  const difference =
    clan.stars - opponent.stars || clan.destructionPercentage - opponent.destructionPercentage;
  if (difference === 0) {
    return 'draw';
  }
  return difference > 0 ? 'win' : 'loss';
}

function convertSide(side: UpstreamWarSide): WarSide {
  // In a league war, mapPosition counts the whole roster and so has gaps.
  const members = side.members.toSorted((first, second) => first.mapPosition - second.mapPosition);
  return {
    tag: side.tag,
    name: side.name,
    stars: side.stars,
    destructionPct: side.destructionPercentage,
    attackCount: side.attacks,
    members: members.map((member, index) => ({
      tag: member.tag,
      name: member.name,
      townHall: member.townhallLevel,
      position: index + 1,
      attacks: member.attacks
        .toSorted((first, second) => first.order - second.order)
        .map(({ defenderTag, stars, destructionPercentage }) => ({
          defenderTag,
          stars,
          destructionPct: destructionPercentage,
        })),
    })),
  };
}

/** Returns the war with `clanTag` as its `clan`. In a league war it can be either upstream side. */
export function convertWar(fetchedWar: FetchedWar, clanTag: string): War {
  const { war, leagueRound } = fetchedWar;
  const [clan, opponent] =
    war.opponent.tag === clanTag ? [war.opponent, war.clan] : [war.clan, war.opponent];
  const state = getWarState(fetchedWar);
  return {
    state,
    result: state === 'ended' ? getResult(clan, opponent) : null,
    leagueRound,
    teamSize: war.teamSize,
    attacksPerMember: war.attacksPerMember,
    startsAt: war.startTime,
    endsAt: war.endTime,
    clan: convertSide(clan),
    opponent: convertSide(opponent),
  };
}

export function hasClan({ war }: FetchedWar, clanTag: string): boolean {
  return war.clan.tag === clanTag || war.opponent.tag === clanTag;
}

export function listClanWars(fetchedWars: FetchedWar[], clanTag: string): War[] {
  return fetchedWars
    .filter((fetchedWar) => hasClan(fetchedWar, clanTag))
    .map((fetchedWar) => convertWar(fetchedWar, clanTag));
}
