import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { formatCompactNumber, formatCount, formatExactNumber } from '../../utils/formatNumber';
import { getNextMidnight } from '../../utils/nextMidnight';
import { CURRENCY_LABELS } from '../catalog/labels';
import { idSchema, instantSchema } from '../fields';

export const MISSION_CURRENCIES = [
  'gold',
  'elixir',
  'darkElixir',
  'builderGold',
  'builderElixir',
] as const;
export type MissionCurrency = (typeof MISSION_CURRENCIES)[number];

const MAX_MISSION_DAY_COUNT = 365;

export const missionSchema = z.object({
  id: idSchema,
  kind: z.enum(['helperUse', 'resourceInvest']),
  /** Null for a helper mission. */
  currency: z.enum(MISSION_CURRENCIES).nullable(),
  target: z.int().min(1),
  /** What the player added to or removed from the progress in the village's logs. */
  correction: z.int(),
  startsAt: instantSchema,
  /** Exclusive. */
  endsAt: instantSchema,
});
export type Mission = z.infer<typeof missionSchema>;
export type MissionDraft = Pick<Mission, 'currency' | 'target' | 'endsAt'>;

export interface TrackedMission extends Mission {
  /** Includes `correction`. */
  progress: number;
}

export type MissionStatus = 'active' | 'completed' | 'expired';

export function createMission(draft: MissionDraft, id: string, startsAt: number): Mission {
  return {
    ...draft,
    id,
    kind: draft.currency ? 'resourceInvest' : 'helperUse',
    correction: 0,
    startsAt,
  };
}

export function getMissionStatus(
  { progress, target, endsAt }: TrackedMission,
  now: number,
): MissionStatus {
  if (progress >= target) {
    return 'completed';
  }
  return now < endsAt ? 'active' : 'expired';
}

/** Returns why a mission that starts at `now` cannot end at `endsAt`, or null. */
export function findEndDateProblem(endsAt: number, now: number): string | null {
  if (endsAt <= now) {
    return 'Pick today or a later day.';
  }
  return endsAt > getNextMidnight(addDays(now, MAX_MISSION_DAY_COUNT))
    ? 'A mission lasts a year at most.'
    : null;
}

/** Formats 50000000 as "50M", unless the short form would round it. */
function formatTarget(target: number): string {
  return Number(target.toPrecision(3)) === target
    ? formatCompactNumber(target)
    : formatExactNumber(target);
}

export function getMissionTitle({ currency, target }: MissionDraft): string {
  return currency
    ? `Invest ${formatTarget(target)} ${CURRENCY_LABELS[currency]}`
    : `Use ${formatCount(target, 'helper shift')}`;
}
