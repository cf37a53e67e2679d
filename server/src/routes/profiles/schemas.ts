import { z } from '@hono/zod-openapi';

const unitSchema = z
  .object({ name: z.string(), base: z.enum(['home', 'builder']), level: z.int() })
  .openapi('ProfileUnit');

const achievementSchema = z
  .object({
    key: z.string(),
    name: z.string(),
    description: z.string(),
    base: z.enum(['home', 'builder', 'capital']),
    stars: z.int(),
    value: z.int(),
    target: z.int().describe("The next star's threshold, or the last one's once complete."),
  })
  .openapi('ProfileAchievement');

export const profileSchema = z
  .object({
    tag: z.string(),
    name: z.string(),
    townHall: z.int(),
    builderHall: z.int().describe('0 without a Builder Base.'),
    clan: z.object({ tag: z.string(), name: z.string() }).nullable(),
    units: z.array(unitSchema).describe('Includes super troops, whose level is always 1.'),
    achievements: z.array(achievementSchema),
    fetchedAt: z.int().describe('When the game API answered.'),
  })
  .openapi('Profile');

export type Profile = z.infer<typeof profileSchema>;
