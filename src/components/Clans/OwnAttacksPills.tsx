import type { ReactElement } from 'react';
import type { War } from '../../domain/clans/war';
import {
  countUnusedAttacks,
  getWarState,
  listPendingAttackers,
} from '../../domain/clans/warProgress';
import { useTickingValue } from '../../hooks/useTickingValue';
import { selectOwnTags } from '../../store/clans/clanSelectors';
import { useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { formatCount } from '../../utils/formatNumber';
import { SolidPill } from './SolidPill';

/** A pill for each of the user's villages that can still attack in `war`. */
export function OwnAttacksPills({ war }: { war: War }): ReactElement[] {
  const ownTags = useAppSelector(selectOwnTags);
  const state = useTickingValue((now) => getWarState(war, now));
  const members =
    state === 'ended' ? [] : listPendingAttackers(war).filter(({ tag }) => ownTags.has(tag));
  return members.map((member) => (
    <SolidPill
      key={member.tag}
      icon="sword"
      color={state === 'battle' ? colors.success : colors.mutedText}
      label={
        state === 'battle'
          ? `${member.name} has ${formatCount(countUnusedAttacks(war, member), 'attack')} left`
          : `${member.name} is in this war`
      }
    />
  ));
}
