import { z } from '@hono/zod-openapi';

const identity = { tag: z.string(), name: z.string() };
const fetchedAt = z
  .int()
  .describe('When the game API answered, for the oldest part that can change.');

const memberSchema = z
  .object({
    ...identity,
    role: z.enum(['member', 'elder', 'coLeader', 'leader']),
    townHall: z.int().describe('0 when the game does not report it.'),
    trophyCount: z.int(),
    donatedCount: z.int(),
    receivedCount: z.int(),
  })
  .openapi('ClanMember');

export const admissionSchema = z.enum(['open', 'inviteOnly', 'closed']);

export const clanDetailsSchema = z
  .object({
    ...identity,
    description: z.string(),
    level: z.int(),
    admission: admissionSchema.nullable(),
    location: z.string().nullable(),
    warLeague: z.string().nullable(),
    warWinCount: z.int(),
    warWinStreak: z.int(),
    requiredTownHall: z.int().nullable(),
    members: z.array(memberSchema),
    fetchedAt,
  })
  .openapi('ClanDetails');

const attackSchema = z
  .object({ defenderTag: z.string(), stars: z.int(), destructionPct: z.number() })
  .openapi('WarAttack');

const warMemberSchema = z
  .object({ ...identity, townHall: z.int(), position: z.int(), attacks: z.array(attackSchema) })
  .openapi('WarMember');

const warSideSchema = z
  .object({
    ...identity,
    stars: z.int(),
    destructionPct: z.number(),
    attackCount: z.int(),
    members: z.array(warMemberSchema).describe('In map order, numbered from 1 without gaps.'),
  })
  .openapi('WarSide');

const warSchema = z
  .object({
    state: z.enum(['preparation', 'battle', 'ended']),
    result: z.enum(['win', 'loss', 'draw']).nullable().describe('For `clan`, once ended.'),
    leagueRound: z.int().nullable(),
    teamSize: z.int(),
    attacksPerMember: z.int(),
    startsAt: z.int(),
    endsAt: z.int(),
    clan: warSideSchema,
    opponent: warSideSchema,
  })
  .openapi('War');

export const warReportSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('inWar'), war: warSchema, fetchedAt }),
    z.object({ status: z.enum(['notInWar', 'privateWarLog']), fetchedAt }),
  ])
  .openapi('WarReport');

const standingSchema = z
  .object({
    ...identity,
    rank: z.int().describe('Shared by clans with equal stars and destruction.'),
    stars: z.int().describe('Includes 10 for each war won.'),
    totalDestructionPct: z.int().describe('The sum over all attacked bases.'),
    winCount: z.int(),
    lossCount: z.int(),
    drawCount: z.int(),
  })
  .openapi('LeagueStanding');

const leagueSchema = z
  .object({
    season: z.string().describe('Opaque.'),
    hasEnded: z.boolean(),
    roundCount: z.int(),
    scheduledRoundCount: z.int().describe('A scheduled round without a war is a bye.'),
    wars: z.array(warSchema).describe("The requested clan's wars, by round."),
    standings: z.array(standingSchema),
  })
  .openapi('League');

export const leagueReportSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('inLeague'), league: leagueSchema, fetchedAt }),
    z.object({ status: z.literal('notInLeague'), fetchedAt }),
  ])
  .openapi('LeagueReport');

export type ClanDetails = z.infer<typeof clanDetailsSchema>;
export type ClanMember = z.infer<typeof memberSchema>;
export type War = z.infer<typeof warSchema>;
export type WarSide = z.infer<typeof warSideSchema>;
export type WarReport = z.infer<typeof warReportSchema>;
export type LeagueStanding = z.infer<typeof standingSchema>;
export type LeagueReport = z.infer<typeof leagueReportSchema>;
