import type { War, WarAttack, WarMember, WarSide } from './war';

export interface BestAttack {
  attacker: WarMember;
  attack: WarAttack;
}

/** A cached war moves on with the clock, but never back from the state that the game reported. */
export function getWarState(war: War, now: number): War['state'] {
  if (war.state === 'ended' || now >= war.endsAt) {
    return 'ended';
  }
  return war.state === 'battle' || now >= war.startsAt ? 'battle' : 'preparation';
}

export function getAttackLimit(war: War): number {
  return war.teamSize * war.attacksPerMember;
}

export function countUnusedAttacks(war: War, member: WarMember): number {
  return Math.max(0, war.attacksPerMember - member.attacks.length);
}

export function listPendingAttackers(war: War): WarMember[] {
  return war.clan.members.filter((member) => countUnusedAttacks(war, member) > 0);
}

/** More stars make the better attack, then higher destruction. */
export function findBestAttack(
  attackingSide: WarSide,
  defenderTag: string,
): BestAttack | undefined {
  return attackingSide.members
    .flatMap((attacker) => attacker.attacks.map((attack) => ({ attacker, attack })))
    .filter(({ attack }) => attack.defenderTag === defenderTag)
    .sort(
      ({ attack: first }, { attack: second }) =>
        second.stars - first.stars || second.destructionPct - first.destructionPct,
    )[0];
}

/** Lists the opponent's bases that still have a star to win. */
export function listOpenBases(war: War): WarMember[] {
  return war.opponent.members.filter(
    ({ tag }) => findBestAttack(war.clan, tag)?.attack.stars !== 3,
  );
}
