import { z } from 'zod';
import { idSchema, instantSchema } from '../fields';

export const missionSchema = z.object({
  id: idSchema,
  kind: z.enum(['helperUse', 'resourceInvest']),
  target: z.int().min(1),
  progress: z.int(),
  endsAt: instantSchema,
});
export type Mission = z.infer<typeof missionSchema>;
