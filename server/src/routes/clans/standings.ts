import type { UpstreamGroup } from '../../game-api/upstreamSchemas.js';
import { listClanWars, type FetchedWar } from './convertWar.js';
import type { LeagueStanding, War } from './schemas.js';

const WIN_BONUS_STARS = 10;

type Score = Omit<LeagueStanding, 'rank' | 'tag' | 'name'>;

function countResults(wars: War[], result: War['result']): number {
  return wars.filter((war) => war.result === result).length;
}

function calculateScore(wars: War[]): Score {
  const winCount = countResults(wars, 'win');
  let stars = winCount * WIN_BONUS_STARS;
  let totalDestructionPct = 0;
  for (const { clan, teamSize } of wars) {
    stars += clan.stars;
    // A side's destruction is the mean of one whole percent for each base.
    totalDestructionPct += Math.round(clan.destructionPct * teamSize);
  }
  return {
    stars,
    totalDestructionPct,
    winCount,
    lossCount: countResults(wars, 'loss'),
    drawCount: countResults(wars, 'draw'),
  };
}

function compareScores(first: Score, second: Score): number {
  return second.stars - first.stars || second.totalDestructionPct - first.totalDestructionPct;
}

/** The game API has no standings, so they are computed from the group's wars. */
export function calculateStandings(
  clans: UpstreamGroup['clans'],
  fetchedWars: FetchedWar[],
): LeagueStanding[] {
  const scores = clans
    .map(({ tag, name }) => ({ tag, name, ...calculateScore(listClanWars(fetchedWars, tag)) }))
    .sort(compareScores);
  return scores.map((score) => ({
    ...score,
    rank: scores.findIndex((other) => compareScores(other, score) === 0) + 1,
  }));
}
