import { z } from 'zod';
import { groupBy } from '../../utils/collections';
import { instantSchema, levelSchema } from '../fields';

const clanMemberSchema = z.object({
  tag: z.string(),
  name: z.string(),
  role: z.enum(['member', 'elder', 'coLeader', 'leader']),
  /** 0 when the game does not report it. */
  townHall: levelSchema,
  trophyCount: z.int(),
  donatedCount: z.int(),
  receivedCount: z.int(),
});
export type ClanMember = z.infer<typeof clanMemberSchema>;

export const clanDetailsSchema = z.object({
  tag: z.string(),
  name: z.string(),
  description: z.string(),
  level: z.int(),
  admission: z.enum(['open', 'inviteOnly', 'closed']).nullable(),
  location: z.string().nullable(),
  warLeague: z.string().nullable(),
  warWinCount: z.int(),
  warWinStreak: z.int(),
  requiredTownHall: z.int().nullable(),
  members: z.array(clanMemberSchema),
  fetchedAt: instantSchema,
});
export type ClanDetails = z.infer<typeof clanDetailsSchema>;

/** Counts the members at each known Town Hall, highest first. */
export function countMembersByHall(
  members: ClanMember[],
): { townHall: number; memberCount: number }[] {
  return [...groupBy(members, (member) => member.townHall)]
    .map(([townHall, group]) => ({ townHall, memberCount: group.length }))
    .filter(({ townHall }) => townHall > 0)
    .sort((first, second) => second.townHall - first.townHall);
}
