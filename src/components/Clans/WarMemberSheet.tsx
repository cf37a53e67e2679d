import type { ReactElement } from 'react';
import type { War } from '../../domain/clans/war';
import { findBestAttack } from '../../domain/clans/warProgress';
import { colors } from '../../theme/colors';
import { HallShield } from '../Common/HallShield';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { SectionHeader } from '../Common/SectionHeader';
import { Sheet } from '../Common/Sheet';
import { WarMemberRow } from './WarMemberRow';

interface WarMemberSheetProps {
  war: War;
  memberTag: string;
  onClose: () => void;
}

export function WarMemberSheet({
  war,
  memberTag,
  onClose,
}: WarMemberSheetProps): ReactElement | null {
  const isOpponent = war.opponent.members.some(({ tag }) => tag === memberTag);
  const [side, otherSide] = isOpponent ? [war.opponent, war.clan] : [war.clan, war.opponent];
  const member = side.members.find(({ tag }) => tag === memberTag);
  if (!member) {
    return null;
  }
  const defense = findBestAttack(otherSide, memberTag);
  return (
    <Sheet
      title={member.name}
      subtitle={`Base ${member.position} of ${side.name}`}
      leading={<HallShield townHall={member.townHall} />}
      onClose={onClose}
    >
      <SectionHeader
        title="Attacks made"
        detail={`${member.attacks.length} of ${war.attacksPerMember}`}
      />
      <ListCard>
        {member.attacks.map((attack) => {
          const defender = otherSide.members.find(({ tag }) => tag === attack.defenderTag);
          return (
            defender && <WarMemberRow key={defender.tag} member={defender} attacks={[attack]} />
          );
        })}
        {member.attacks.length === 0 && (
          <ListRow icon="sword" iconColor={colors.mutedText} title="No attacks" />
        )}
      </ListCard>
      <SectionHeader title="Best attack on this base" />
      <ListCard>
        {defense ? (
          <WarMemberRow member={defense.attacker} attacks={[defense.attack]} />
        ) : (
          <ListRow icon="shield-check-outline" iconColor={colors.mutedText} title="Not attacked" />
        )}
      </ListCard>
    </Sheet>
  );
}
