import { GAME_PATHS, parseResource, type GameApi } from '../../game-api/gameApi.js';
import {
  unmatchedWarSchema,
  upstreamGroupSchema,
  upstreamWarSchema,
  type UpstreamGroup,
} from '../../game-api/upstreamSchemas.js';
import { ApiError } from '../../http/errors.js';
import { getWarState, listClanWars, type FetchedWar } from './convertWar.js';
import { fetchClan } from './fetchClan.js';
import type { LeagueReport } from './schemas.js';
import { calculateStandings } from './standings.js';

const UNSCHEDULED_WAR_TAG = '#0';

interface ScheduledRound {
  leagueRound: number;
  warTags: string[];
}

/** `group` is null for a clan outside the league, and for an unknown clan. */
export async function fetchGroup(
  gameApi: GameApi,
  clanTag: string,
): Promise<{ group: UpstreamGroup | null; fetchedAt: number }> {
  const resource = await gameApi.fetchResource(GAME_PATHS.leagueGroup(clanTag));
  const group = resource.outcome === 'found' ? parseResource(resource, upstreamGroupSchema) : null;
  return { group: group?.clans.length ? group : null, fetchedAt: resource.fetchedAt };
}

export function listScheduledRounds(group: UpstreamGroup): ScheduledRound[] {
  return group.rounds
    .map(({ warTags }, index) => ({
      leagueRound: index + 1,
      warTags: warTags.filter((warTag) => warTag !== UNSCHEDULED_WAR_TAG),
    }))
    .filter(({ warTags }) => warTags.length > 0);
}

/** Resolves to null for a war without an opponent. */
async function fetchLeagueWar(
  gameApi: GameApi,
  warTag: string,
  leagueRound: number,
): Promise<FetchedWar | null> {
  const resource = await gameApi.fetchResource(GAME_PATHS.leagueWar(warTag));
  if (resource.outcome !== 'found') {
    throw new ApiError('gameUnavailable', `The game API lacks a war of round ${leagueRound}`);
  }
  if (unmatchedWarSchema.safeParse(resource.body).success) {
    return null;
  }
  const war = parseResource(resource, upstreamWarSchema);
  return { war, leagueRound, fetchedAt: resource.fetchedAt };
}

/** Rejects when any war fails, because standings without it would be wrong. */
export async function fetchRoundWars(
  gameApi: GameApi,
  rounds: ScheduledRound[],
): Promise<FetchedWar[]> {
  const requests = rounds.flatMap(({ leagueRound, warTags }) =>
    warTags.map((warTag) => fetchLeagueWar(gameApi, warTag, leagueRound)),
  );
  return (await Promise.all(requests)).filter((fetchedWar) => fetchedWar !== null);
}

export async function fetchLeague(gameApi: GameApi, clanTag: string): Promise<LeagueReport> {
  const { group, fetchedAt } = await fetchGroup(gameApi, clanTag);
  if (!group) {
    // Throws tagNotFound for an unknown clan, which the group request cannot tell apart.
    await fetchClan(gameApi, clanTag);
    return { status: 'notInLeague', fetchedAt };
  }
  const rounds = listScheduledRounds(group);
  const fetchedWars = await fetchRoundWars(gameApi, rounds);
  const unfinishedWars = fetchedWars.filter((fetchedWar) => getWarState(fetchedWar) !== 'ended');
  return {
    status: 'inLeague',
    league: {
      season: group.season,
      hasEnded: group.state === 'ended',
      roundCount: group.rounds.length,
      scheduledRoundCount: rounds.length,
      wars: listClanWars(fetchedWars, clanTag),
      standings: calculateStandings(group.clans, fetchedWars),
    },
    fetchedAt: Math.min(fetchedAt, ...unfinishedWars.map((war) => war.fetchedAt)),
  };
}
