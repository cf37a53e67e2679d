import { resolveState } from '../village/resolveState';
import { DEFAULT_SETTINGS, type Settings } from '../village/settings';
import type { VillageRecord } from '../village/villageRecord';
import type { VillageState } from '../village/villageState';
import type { WeightSource } from './priority';

/** The input of the queues, the schedule and the board. */
export interface PlanningContext extends WeightSource {
  /** Resolved at `now`. */
  state: VillageState;
  settings: Settings;
  now: number;
}

export function createPlanningContext(record: VillageRecord, now: number): PlanningContext {
  return {
    state: resolveState(record.state, now),
    settings: record.settings,
    playstyle: record.village.playstyle,
    priorities: record.priorities,
    now,
  };
}

/** Returns the context of a balanced player without priorities, for tools that have no village record. */
export function createDefaultContext(
  state: VillageState,
  now: number,
  settings: Partial<Settings> = {},
): PlanningContext {
  return {
    state: resolveState(state, now),
    settings: { ...DEFAULT_SETTINGS, ...settings },
    playstyle: 'balanced',
    priorities: [],
    now,
  };
}
