import { z } from 'zod';

// These schemas name only the fields in use, and read enums as strings so that new values pass.

const namedSchema = z.object({ name: z.string() });
const identitySchema = z.object({ tag: z.string(), name: z.string() });

/** Converts `20230528T082208.000Z` to epoch milliseconds. */
export const timestampSchema = z
  .string()
  .overwrite((text) => text.replace(/^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)/, '$1-$2-$3T$4:$5:'))
  .check(z.iso.datetime())
  .transform((text) => Date.parse(text));

const unitListSchema = z
  .array(z.object({ name: z.string(), level: z.int(), village: z.string() }))
  .default([]);

export const upstreamPlayerSchema = identitySchema.extend({
  townHallLevel: z.int(),
  builderHallLevel: z.int().default(0),
  clan: identitySchema.optional(),
  troops: unitListSchema,
  spells: unitListSchema,
  heroes: unitListSchema,
  heroEquipment: unitListSchema,
  achievements: z
    .array(
      namedSchema.extend({
        stars: z.int(),
        value: z.int(),
        target: z.int(),
        info: z.string().nullish(),
        village: z.string(),
      }),
    )
    .default([]),
});

export const upstreamClanSchema = identitySchema.extend({
  type: z.string().optional(),
  description: z.string().default(''),
  clanLevel: z.int(),
  location: namedSchema.optional(),
  warLeague: namedSchema.optional(),
  warWins: z.int().default(0),
  warWinStreak: z.int().default(0),
  requiredTownhallLevel: z.int().optional(),
  memberList: z
    .array(
      identitySchema.extend({
        role: z.string(),
        townHallLevel: z.int().default(0),
        trophies: z.int().default(0),
        donations: z.int().default(0),
        donationsReceived: z.int().default(0),
      }),
    )
    .default([]),
});

const attackSchema = z.object({
  defenderTag: z.string(),
  stars: z.int(),
  destructionPercentage: z.number(),
  order: z.int(),
});

const warSideSchema = identitySchema.extend({
  attacks: z.int().default(0),
  stars: z.int().default(0),
  destructionPercentage: z.number().default(0),
  members: z.array(
    identitySchema.extend({
      townhallLevel: z.int(),
      mapPosition: z.int(),
      attacks: z.array(attackSchema).default([]),
    }),
  ),
});

export const upstreamWarSchema = z.object({
  state: z.string(),
  teamSize: z.int(),
  /** Absent in league wars, where each member has one attack. */
  attacksPerMember: z.int().default(1),
  startTime: timestampSchema,
  endTime: timestampSchema,
  clan: warSideSchema,
  opponent: warSideSchema,
});

/** Outside a war, and while searching for one, the opponent is a placeholder without a tag. */
export const unmatchedWarSchema = z.object({
  state: z.string(),
  opponent: z.object({ tag: z.undefined().optional() }).optional(),
});

/** `clans` and `rounds` are absent when the clan has no group. */
export const upstreamGroupSchema = z.object({
  state: z.string(),
  season: z.string().default(''),
  clans: z.array(identitySchema).default([]),
  rounds: z.array(z.object({ warTags: z.array(z.string()) })).default([]),
});

export type UpstreamPlayer = z.infer<typeof upstreamPlayerSchema>;
export type UpstreamWar = z.infer<typeof upstreamWarSchema>;
export type UpstreamWarSide = z.infer<typeof warSideSchema>;
export type UpstreamGroup = z.infer<typeof upstreamGroupSchema>;
