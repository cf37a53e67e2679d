import { SAMPLE_CLANS, type SampleClan } from './sampleClans.js';
import { createTag } from './sampleValues.js';
import type { SampleWar } from './sampleWars.js';

export const LEAGUE_CLANS: SampleClan[] = [
  SAMPLE_CLANS.stormCrows,
  SAMPLE_CLANS.saltMarsh,
  SAMPLE_CLANS.ironLanterns,
  SAMPLE_CLANS.redTundra,
  SAMPLE_CLANS.nightOrchard,
  SAMPLE_CLANS.emberGuard,
  SAMPLE_CLANS.copperWolves,
  SAMPLE_CLANS.westwardWyvern,
];

const ROUND_COUNT = LEAGUE_CLANS.length - 1;
const BATTLE_ROUND_INDEX = 3;
const BATTLE_REMAINING_HOURS = 10.4;

/** The circle method: the clan that would meet itself meets the last clan instead. */
function getOpponentIndex(clanIndex: number, roundIndex: number): number {
  const opponentIndex = (roundIndex - clanIndex + ROUND_COUNT) % ROUND_COUNT;
  return opponentIndex === clanIndex ? ROUND_COUNT : opponentIndex;
}

function listRoundWars(roundIndex: number): (SampleWar & { warTag: string })[] {
  const isScheduled = roundIndex <= BATTLE_ROUND_INDEX + 1;
  return LEAGUE_CLANS.flatMap((clan, clanIndex) => {
    const opponentIndex = getOpponentIndex(clanIndex, roundIndex);
    const opponent = LEAGUE_CLANS[opponentIndex];
    if (!opponent || opponentIndex <= clanIndex) {
      return [];
    }
    return {
      warTag: isScheduled ? createTag(`${clan.tag} ${opponent.tag}`) : '#0',
      clans: [clan, opponent],
      teamSize: 15,
      remainingHours: BATTLE_REMAINING_HOURS + (roundIndex - BATTLE_ROUND_INDEX) * 24,
    };
  });
}

const ROUNDS = Array.from({ length: ROUND_COUNT }, (_, roundIndex) => listRoundWars(roundIndex));

export function findLeagueWar(warTag: string): SampleWar | undefined {
  return warTag === '#0' ? undefined : ROUNDS.flat().find((war) => war.warTag === warTag);
}

export function createGroupBody(now: number): object {
  return {
    state: 'inWar',
    season: new Date(now).toISOString().slice(0, 7),
    clans: LEAGUE_CLANS.map(({ tag, name, level }) => ({ tag, name, clanLevel: level })),
    rounds: ROUNDS.map((wars) => ({ warTags: wars.map(({ warTag }) => warTag) })),
  };
}
