import {
  achievementLogEntrySchema,
  achievementSchema,
} from '../../domain/achievements/achievement';
import { clanSchema } from '../../domain/clans/clan';
import { defineTable } from '../table';

export const achievementsTable = defineTable('achievements', achievementSchema);
export const achievementLogTable = defineTable('achievementLog', achievementLogEntrySchema);
export const clansTable = defineTable('clans', clanSchema);
