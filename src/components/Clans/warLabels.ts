import type { War } from '../../domain/clans/war';
import { getWarState } from '../../domain/clans/warProgress';
import { colors } from '../../theme/colors';
import { formatTimeLeft } from '../../utils/formatTime';
import type { IconName } from '../Common/Icon';

/** `ended` is a cached war whose time ran out before its result was fetched. */
export type WarStatus = War['state'] | NonNullable<War['result']>;

export const WAR_STATUS_STYLES: Record<
  WarStatus,
  { label: string; icon: IconName; color: string }
> = {
  preparation: { label: 'Preparation', icon: 'timer-sand', color: colors.accentText },
  battle: { label: 'Battle day', icon: 'sword-cross', color: colors.warning },
  ended: { label: 'Ended', icon: 'flag-checkered', color: colors.mutedText },
  win: { label: 'Victory', icon: 'trophy', color: colors.success },
  loss: { label: 'Defeat', icon: 'shield-off-outline', color: colors.danger },
  draw: { label: 'Draw', icon: 'scale-balance', color: colors.mutedText },
};

export function getWarStatus(war: War, now: number): WarStatus {
  return war.result ?? getWarState(war, now);
}

export function describeWarStatus(war: War, now: number): string {
  const status = getWarStatus(war, now);
  const { label } = WAR_STATUS_STYLES[status];
  switch (status) {
    case 'preparation':
      return `${label} · ${formatTimeLeft(war.startsAt, now)} left`;
    case 'battle':
      return `${label} · ${formatTimeLeft(war.endsAt, now)} left`;
    case 'ended':
      return `${label} · score not final`;
    default:
      return label;
  }
}

/** Formats 1 as "1st" and 12 as "12th". Hermes has no `Intl.PluralRules`. */
export function formatRank(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  const suffix = isTeen ? undefined : ['th', 'st', 'nd', 'rd'][rank % 10];
  return `${rank}${suffix ?? 'th'}`;
}
