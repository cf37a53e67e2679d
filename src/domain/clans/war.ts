import { z } from 'zod';
import { instantSchema, levelSchema } from '../fields';

const warAttackSchema = z.object({
  defenderTag: z.string(),
  stars: z.int().min(0).max(3),
  destructionPct: z.number(),
});
export type WarAttack = z.infer<typeof warAttackSchema>;

const warMemberSchema = z.object({
  tag: z.string(),
  name: z.string(),
  townHall: levelSchema,
  position: z.int(),
  attacks: z.array(warAttackSchema),
});
export type WarMember = z.infer<typeof warMemberSchema>;

const warSideSchema = z.object({
  tag: z.string(),
  name: z.string(),
  stars: z.int(),
  destructionPct: z.number(),
  attackCount: z.int(),
  members: z.array(warMemberSchema),
});
export type WarSide = z.infer<typeof warSideSchema>;

export const warSchema = z.object({
  state: z.enum(['preparation', 'battle', 'ended']),
  result: z.enum(['win', 'loss', 'draw']).nullable(),
  leagueRound: z.int().nullable(),
  teamSize: z.int().min(1),
  attacksPerMember: z.int().min(1).max(10),
  startsAt: instantSchema,
  endsAt: instantSchema,
  clan: warSideSchema,
  opponent: warSideSchema,
});
export type War = z.infer<typeof warSchema>;

export const warReportSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('inWar'), war: warSchema, fetchedAt: instantSchema }),
  z.object({ status: z.enum(['notInWar', 'privateWarLog']), fetchedAt: instantSchema }),
]);
export type WarReport = z.infer<typeof warReportSchema>;
