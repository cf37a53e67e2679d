import { armySchema } from '../../domain/army/army';
import { missionSchema } from '../../domain/missions/mission';
import { prioritySchema } from '../../domain/planner/priority';
import { reminderSchema } from '../../domain/reminders/reminder';
import { settingsSchema } from '../../domain/village/settings';
import { villageSchema } from '../../domain/village/village';
import {
  boostSchema,
  cooldownSchema,
  structureSchema,
  timerSchema,
} from '../../domain/village/villageState';
import { defineTable } from '../table';

export const villagesTable = defineTable('villages', villageSchema);

/** The tables that make up a `VillageRecord`. */
export const RECORD_TABLES = {
  structures: defineTable('structures', structureSchema),
  timers: defineTable('timers', timerSchema),
  boosts: defineTable('boosts', boostSchema),
  cooldowns: defineTable('cooldowns', cooldownSchema),
  settings: defineTable('settings', settingsSchema),
  priorities: defineTable('priorities', prioritySchema),
  armies: defineTable('armies', armySchema),
  reminders: defineTable('reminders', reminderSchema),
  missions: defineTable('missions', missionSchema),
};
