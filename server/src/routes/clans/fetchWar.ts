import { GAME_PATHS, parseResource, type GameApi } from '../../game-api/gameApi.js';
import { UpstreamTimeoutError } from '../../game-api/upstreamRequest.js';
import {
  unmatchedWarSchema,
  upstreamWarSchema,
  type UpstreamGroup,
} from '../../game-api/upstreamSchemas.js';
import { convertWar, getWarState, hasClan } from './convertWar.js';
import { fetchGroup, fetchRoundWars, listScheduledRounds } from './fetchLeague.js';
import type { WarReport } from './schemas.js';

/** Preparation for one round overlaps the battle day of the round before it. */
const CONCURRENT_ROUND_COUNT = 2;

/** The group request times out during league matchmaking, when the clan has no war yet. */
async function findMatchedGroup(gameApi: GameApi, clanTag: string): Promise<UpstreamGroup | null> {
  try {
    return (await fetchGroup(gameApi, clanTag)).group;
  } catch (error) {
    if (error instanceof UpstreamTimeoutError) {
      return null;
    }
    throw error;
  }
}

/** Finds the clan's league war that is in its battle day, or else its latest one. */
async function findLeagueWar(gameApi: GameApi, clanTag: string): Promise<WarReport | null> {
  const group = await findMatchedGroup(gameApi, clanTag);
  const rounds = group ? listScheduledRounds(group).slice(-CONCURRENT_ROUND_COUNT) : [];
  const wars = (await fetchRoundWars(gameApi, rounds)).filter((war) => hasClan(war, clanTag));
  const currentWar = wars.find((war) => getWarState(war) === 'battle') ?? wars.at(-1);
  if (!currentWar) {
    return null;
  }
  return { status: 'inWar', war: convertWar(currentWar, clanTag), fetchedAt: currentWar.fetchedAt };
}

/** Fetches the regular war, or else the league war, which `currentwar` does not show. */
export async function fetchWar(gameApi: GameApi, clanTag: string): Promise<WarReport> {
  const resource = await gameApi.fetchResource(GAME_PATHS.currentWar(clanTag));
  const { fetchedAt } = resource;
  if (resource.outcome === 'privateWarLog') {
    const report = await findLeagueWar(gameApi, clanTag);
    // The private log can hide a regular war that is newer than an ended league war.
    const isRunning = report?.status === 'inWar' && report.war.state !== 'ended';
    return isRunning ? report : { status: 'privateWarLog', fetchedAt };
  }
  if (unmatchedWarSchema.safeParse(resource.body).success) {
    return (await findLeagueWar(gameApi, clanTag)) ?? { status: 'notInWar', fetchedAt };
  }
  const war = parseResource(resource, upstreamWarSchema);
  return {
    status: 'inWar',
    war: convertWar({ war, leagueRound: null, fetchedAt }, clanTag),
    fetchedAt,
  };
}
