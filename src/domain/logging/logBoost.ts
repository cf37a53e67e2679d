import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { getBoostDefinition } from '../catalog/catalog';
import type { BoostKey } from '../catalog/types';
import type { VillageState } from '../village/villageState';

/** Repeating a running boost extends it and does not raise its speed. */
export function logBoost(
  state: VillageState,
  key: BoostKey,
  count: number,
  now: number,
): VillageState {
  const durationMs = count * secondsToMilliseconds(getBoostDefinition(key).durationSeconds);
  const running = state.boosts.find((boost) => boost.key === key && boost.endsAt > now);
  const logged = {
    key,
    startsAt: running?.startsAt ?? now,
    endsAt: (running?.endsAt ?? now) + durationMs,
  };

  // An ended boost still applies to the timers that were measured before its end.
  const oldestMeasuredAt = Math.min(now, ...state.timers.map((timer) => timer.measuredAt));
  const others = state.boosts.filter(
    (boost) => boost !== running && boost.endsAt > oldestMeasuredAt,
  );
  return { ...state, boosts: [...others, logged] };
}
