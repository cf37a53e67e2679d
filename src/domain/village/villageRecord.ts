import type { Army } from '../army/army';
import type { Base } from '../catalog/types';
import type { Mission } from '../missions/mission';
import type { Priority } from '../planner/priority';
import type { Reminder } from '../reminders/reminder';
import { resolveState } from './resolveState';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { getHallLevel } from './structures';
import type { Village } from './village';
import { EMPTY_VILLAGE_STATE, type VillageState } from './villageState';

/** The part of a village that stays in memory. Snapshots, history and achievements load on demand. */
export interface VillageRecord {
  village: Village;
  /** As stored: it can hold timers that have ended. `resolveState` completes them. */
  state: VillageState;
  settings: Settings;
  priorities: Priority[];
  armies: Army[];
  reminders: Reminder[];
  missions: Mission[];
}

export type VillagePatch = Partial<VillageRecord>;

export type ChangeSource = 'import' | 'profile' | 'logging' | 'setup' | 'undo';

/** A write that replaced a village's `state`. */
export interface StateChange {
  before: VillageRecord;
  after: VillageRecord;
  source: ChangeSource;
  changedAt: number;
}

export function createVillageRecord(
  identity: Pick<Village, 'id' | 'playerTag' | 'name' | 'createdAt'>,
): VillageRecord {
  return {
    village: {
      ...identity,
      townHall: 0,
      builderHall: 0,
      playstyle: 'balanced',
      active: true,
      clanTag: null,
      clanName: null,
      profileUpdatedAt: null,
      importUpdatedAt: null,
    },
    state: EMPTY_VILLAGE_STATE,
    settings: DEFAULT_SETTINGS,
    priorities: [],
    armies: [],
    reminders: [],
    missions: [],
  };
}

/** A profile can know of a higher hall than the last import, and an ended timer of a higher one still. */
export function getKnownHallLevel(
  { village, state }: VillageRecord,
  base: Base,
  now: number,
): number {
  const storedLevel = base === 'home' ? village.townHall : village.builderHall;
  return Math.max(storedLevel, getHallLevel(resolveState(state, now), base));
}

/** Returns the name that a village has until the player or a profile names it. */
export function getDefaultName(playerTag: string): string {
  return `Village ${playerTag.slice(-4).replace('#', '')}`;
}
