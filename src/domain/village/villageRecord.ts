import type { Army } from '../army/army';
import type { Mission } from '../missions/mission';
import type { Priority } from '../planner/priority';
import type { Reminder } from '../reminders/reminder';
import { DEFAULT_SETTINGS, type Settings } from './settings';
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
