import { z } from 'zod';
import { gameIdSchema, idSchema } from '../fields';

export const armySchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  units: z.array(z.object({ gameId: gameIdSchema, count: z.int().min(1) })),
  sourceLink: z.string(),
});
export type Army = z.infer<typeof armySchema>;
