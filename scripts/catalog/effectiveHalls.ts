import type { GameItem, GameLevel } from '../../src/domain/catalog/types';

function getEffectiveHall(items: GameItem[], item: GameItem, row: GameLevel): number {
  const firstCopyHall = (item.countByHall?.findIndex((count) => count > 0) ?? -1) + 1;
  const requirements = [
    item.unlockedBy,
    { gameId: item.facilityId, level: row.facilityLevel },
    { gameId: item.heroId, level: 1 },
  ];
  const requirementHalls = requirements.map((requirement) => {
    const required = items.find(
      ({ gameId, base }) => gameId === requirement?.gameId && base === item.base,
    );
    const requiredRow = required?.levels.find(({ level }) => level === requirement?.level);
    return required && requiredRow ? getEffectiveHall(items, required, requiredRow) : 0;
  });
  return Math.max(row.thRequired, firstCopyHall, ...requirementHalls);
}

/** Raises each `thRequired` to the first hall at which all of the level's requirements exist. */
export function applyEffectiveHalls(items: GameItem[]): GameItem[] {
  return items.map((item) => ({
    ...item,
    levels: item.levels.map((row) => ({ ...row, thRequired: getEffectiveHall(items, item, row) })),
  }));
}
