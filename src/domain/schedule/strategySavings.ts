import { memoizeByReference } from '../../utils/memoizeByReference';
import type { Base } from '../catalog/types';
import type { PlanningContext } from '../planner/planningContext';
import type { ScheduleStrategy } from '../village/settings';
import { getSchedule } from './buildSchedule';

/** What Fastest gains over My priorities. */
export interface StrategySavings {
  totalMs: number;
  builderMs: number;
  idleMs: number;
}

const getContextByStrategy = memoizeByReference(
  (context: PlanningContext): Record<ScheduleStrategy, PlanningContext> => ({
    priorities: { ...context, settings: { ...context.settings, scheduleStrategy: 'priorities' } },
    fastest: { ...context, settings: { ...context.settings, scheduleStrategy: 'fastest' } },
    // The strategy in use keeps its context, whose schedule is already built.
    [context.settings.scheduleStrategy]: context,
  }),
);

export function calculateStrategySavings(context: PlanningContext, base: Base): StrategySavings {
  const contexts = getContextByStrategy(context);
  const priorities = getSchedule(contexts.priorities, base);
  const fastest = getSchedule(contexts.fastest, base);
  return {
    totalMs: priorities.finishesAt - fastest.finishesAt,
    builderMs: priorities.buildersFinishAt - fastest.buildersFinishAt,
    idleMs: priorities.builderIdleMs - fastest.builderIdleMs,
  };
}
