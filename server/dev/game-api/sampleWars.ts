import { listMembers, SAMPLE_CLANS, type SampleClan, type SampleMember } from './sampleClans.js';
import { formatTimestamp, pickInteger } from './sampleValues.js';

const HOUR_MS = 3_600_000;
const PHASE_HOURS = 24;

/** The percentage of attacks that have been used in each state. */
const USED_ATTACK_PCT = { preparation: 0, inWar: 66, warEnded: 95 };

export interface SampleWar {
  clans: [SampleClan, SampleClan];
  teamSize: number;
  /** Undefined for a league war. */
  attacksPerMember?: number;
  /** Until the end of the battle day. Negative for an ended war. */
  remainingHours: number;
}

interface SampleAttack {
  attackerTag: string;
  defenderTag: string;
  stars: number;
  destructionPercentage: number;
  order: number;
}

const { ironLanterns, redTundra, fordWardens, sundayRaiders, oldOaks, saltMarsh } = SAMPLE_CLANS;

export const REGULAR_WARS: SampleWar[] = [
  { clans: [ironLanterns, redTundra], teamSize: 15, attacksPerMember: 2, remainingHours: 7.2 },
  { clans: [fordWardens, sundayRaiders], teamSize: 10, attacksPerMember: 2, remainingHours: 38.5 },
  { clans: [oldOaks, saltMarsh], teamSize: 5, attacksPerMember: 2, remainingHours: -5 },
];

function getState({ remainingHours }: SampleWar): keyof typeof USED_ATTACK_PCT {
  if (remainingHours <= 0) {
    return 'warEnded';
  }
  return remainingHours > PHASE_HOURS ? 'preparation' : 'inWar';
}

/** A member attacks the opposite base first, and then the one below it. */
function listAttacks(
  war: SampleWar,
  attackers: SampleMember[],
  defenders: SampleMember[],
): SampleAttack[] {
  const attacks: SampleAttack[] = [];
  for (const [index, attacker] of attackers.entries()) {
    for (const defender of defenders.slice(index, index + (war.attacksPerMember ?? 1))) {
      const seed = `${attacker.tag} ${defender.tag}`;
      const destructionPercentage = Math.min(100, pickInteger(`${seed} damage`, 52, 135));
      if (pickInteger(seed, 1, 100) <= USED_ATTACK_PCT[getState(war)]) {
        attacks.push({
          attackerTag: attacker.tag,
          defenderTag: defender.tag,
          stars: [50, 64, 100].filter((threshold) => destructionPercentage >= threshold).length,
          destructionPercentage,
          order: attacks.length + 1,
        });
      }
    }
  }
  return attacks;
}

function createSideBody(war: SampleWar, clan: SampleClan, opponent: SampleClan): object {
  const attackers = listMembers(clan).slice(0, war.teamSize);
  const defenders = listMembers(opponent).slice(0, war.teamSize);
  const attacks = listAttacks(war, attackers, defenders);
  let stars = 0;
  let totalDestructionPct = 0;
  for (const defender of defenders) {
    const baseAttacks = attacks.filter(({ defenderTag }) => defenderTag === defender.tag);
    stars += Math.max(0, ...baseAttacks.map((attack) => attack.stars));
    totalDestructionPct += Math.max(
      0,
      ...baseAttacks.map((attack) => attack.destructionPercentage),
    );
  }
  return {
    tag: clan.tag,
    name: clan.name,
    attacks: attacks.length,
    stars,
    destructionPercentage: totalDestructionPct / war.teamSize,
    members: attackers.map(({ tag, name, townHall }, index) => {
      const memberAttacks = attacks.filter(({ attackerTag }) => attackerTag === tag);
      return {
        tag,
        name,
        townhallLevel: townHall,
        mapPosition: index + 1,
        attacks: memberAttacks.length > 0 ? memberAttacks : undefined,
      };
    }),
  };
}

/** Times count from the start of the current hour, so a sample war stays in its state. */
export function createWarBody(war: SampleWar, now: number): object {
  const [clan, opponent] = war.clans;
  const endsAt = now - (now % HOUR_MS) + war.remainingHours * HOUR_MS;
  return {
    state: getState(war),
    teamSize: war.teamSize,
    attacksPerMember: war.attacksPerMember,
    startTime: formatTimestamp(endsAt - PHASE_HOURS * HOUR_MS),
    endTime: formatTimestamp(endsAt),
    clan: createSideBody(war, clan, opponent),
    opponent: createSideBody(war, opponent, clan),
  };
}
