import { z } from 'zod';
import { instantSchema } from '../fields';
import { warSchema } from './war';

const standingSchema = z.object({
  tag: z.string(),
  name: z.string(),
  rank: z.int(),
  /** Includes 10 for each war won. */
  stars: z.int(),
  totalDestructionPct: z.int(),
  winCount: z.int(),
  lossCount: z.int(),
  drawCount: z.int(),
});
export type LeagueStanding = z.infer<typeof standingSchema>;

const leagueSchema = z.object({
  season: z.string(),
  hasEnded: z.boolean(),
  roundCount: z.int().min(0).max(99),
  /** A scheduled round without a war is a bye. */
  scheduledRoundCount: z.int(),
  wars: z.array(warSchema),
  standings: z.array(standingSchema),
});
export type League = z.infer<typeof leagueSchema>;

export const leagueReportSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('inLeague'), league: leagueSchema, fetchedAt: instantSchema }),
  z.object({ status: z.literal('notInLeague'), fetchedAt: instantSchema }),
]);
export type LeagueReport = z.infer<typeof leagueReportSchema>;
