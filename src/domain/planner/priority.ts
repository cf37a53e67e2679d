import { z } from 'zod';
import type { GameItem, WorkerType } from '../catalog/types';
import { gameIdSchema } from '../fields';
import type { Playstyle } from '../village/village';
import { getDefaultWeight } from './playstyles';
import { getWorkerType } from './upgrade';

export const MAX_WEIGHT = 10;

export const CATEGORIES = ['builder', 'lab', 'pet', 'builderBase'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_LABELS: Record<Category, string> = {
  builder: 'Builders',
  lab: 'Lab',
  pet: 'Pets',
  builderBase: 'Builder Base',
};

export const CATEGORY_BY_WORKER_TYPE: Record<WorkerType, Category> = {
  builder: 'builder',
  lab: 'lab',
  petHouse: 'pet',
  builderBaseBuilder: 'builderBase',
  starLab: 'builderBase',
};

/** A weight that the player set. It overrides the playstyle's default. */
export const prioritySchema = z.object({
  category: z.enum(CATEGORIES),
  gameId: gameIdSchema,
  weight: z.int().min(0).max(MAX_WEIGHT),
});
export type Priority = z.infer<typeof prioritySchema>;

export interface WeightSource {
  playstyle: Playstyle;
  priorities: Priority[];
}

export function getWeight(item: GameItem, { playstyle, priorities }: WeightSource): number {
  const priority = priorities.find(({ gameId }) => gameId === item.gameId);
  return priority?.weight ?? getDefaultWeight(item, playstyle);
}

export function setWeight(priorities: Priority[], item: GameItem, weight: number): Priority[] {
  if (!prioritySchema.shape.weight.safeParse(weight).success) {
    throw new Error(`weight must be an integer from 0 to ${MAX_WEIGHT}, received ${weight}`);
  }
  const category = CATEGORY_BY_WORKER_TYPE[getWorkerType(item)];
  const others = priorities.filter(({ gameId }) => gameId !== item.gameId);
  return [...others, { category, gameId: item.gameId, weight }];
}
