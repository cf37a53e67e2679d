import { sumBy } from '../../utils/collections';
import type { Base } from '../catalog/types';
import { getTimerBase } from '../workers/workers';
import { BUILDER_TYPE_BY_BASE, type Lane, type Schedule } from './schedule';

/** Returns when the lane's last upgrade for `base` ends. A gear-up belongs to the Home Village. */
function getLaneEnd({ worker, planned }: Lane, base: Base, now: number): number {
  const last = planned.filter(({ upgrade }) => upgrade.item.base === base).at(-1);
  const job = worker.job && getTimerBase(worker.job.timer) === base ? worker.job : null;
  return last?.finishesAt ?? job?.finishesAt ?? now;
}

function calculateIdleMs({ worker, planned }: Lane, now: number): number {
  let freeAt = worker.job?.finishesAt ?? now;
  let idleMs = 0;
  for (const { startsAt, finishesAt } of planned) {
    idleMs += startsAt - freeAt;
    freeAt = finishesAt;
  }
  return idleMs;
}

export function measureLanes(lanes: Lane[], base: Base, now: number): Omit<Schedule, 'blocked'> {
  const builderLanes = lanes.filter(
    ({ worker }) => worker.workerType === BUILDER_TYPE_BY_BASE[base],
  );
  const builderEnds = builderLanes.map((lane) => getLaneEnd(lane, base, now));
  const builderIdleMs = sumBy(builderLanes, (lane) => calculateIdleMs(lane, now));
  const builderSpanMs = sumBy(builderEnds, (endsAt) => endsAt - now);
  return {
    base,
    lanes,
    startsAt: now,
    finishesAt: Math.max(now, ...lanes.map((lane) => getLaneEnd(lane, base, now))),
    buildersFinishAt: Math.max(now, ...builderEnds),
    builderIdleMs,
    builderIdleRatio: builderSpanMs === 0 ? 0 : Math.min(1, builderIdleMs / builderSpanMs),
  };
}
