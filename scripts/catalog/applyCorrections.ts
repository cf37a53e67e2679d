import type { GameItem, GameLevel } from '../../src/domain/catalog/types';
import { convertCorrectionLevel, convertCorrectionPrice } from './correctionLevels';
import corrections from './corrections.json';
import { parseCurrency } from './upstream';

const LEVEL_FIELD_BY_NAME: Record<string, 'cost' | 'seconds' | 'thRequired'> = {
  cost: 'cost',
  seconds: 'seconds',
  requiredHall: 'thRequired',
};

function filterByItem<Entry extends { gameId: number }>(entries: Entry[], item: GameItem): Entry[] {
  return entries.filter((entry) => entry.gameId === item.gameId);
}

function correctLevel(item: GameItem, original: GameLevel): GameLevel {
  const row = { ...original };
  for (const correction of filterByItem(corrections.levelCorrections, item)) {
    const field = LEVEL_FIELD_BY_NAME[correction.field];
    if (!field) {
      throw new Error(`levelCorrections has unknown field "${correction.field}"`);
    }
    if (correction.level === row.level) {
      row[field] = correction.value;
    }
  }

  const [wall] = filterByItem(corrections.walls, item);
  if (wall && row.level >= wall.alternateCurrencyFromLevel) {
    row.alternateCurrency = parseCurrency(wall.alternateCurrency);
  }
  row.maxCount = wall?.pieceCaps.find((cap) => cap.level === row.level)?.maxPieces;

  const [, , previousCost, previousSeconds] =
    corrections.updateDiscounts.rows.find(
      ([gameId, level]) => gameId === item.gameId && level === row.level,
    ) ?? [];
  row.previousCost = previousCost === row.cost ? undefined : previousCost;
  row.previousSeconds = previousSeconds === row.seconds ? undefined : previousSeconds;
  return row;
}

export function applyCorrections(item: GameItem): GameItem {
  const [gearUp] = filterByItem(corrections.gearUps, item);
  const [production] = filterByItem(corrections.production, item);
  const [supercharge] = filterByItem(corrections.supercharges.items, item);
  const [construction] = filterByItem(corrections.perCopyConstruction, item);
  const priceByCopy = construction?.copies.map(convertCorrectionPrice);
  const addedLevels = filterByItem(corrections.addedLevels, item).map(convertCorrectionLevel);
  const storage = filterByItem(corrections.storage, item).map((entry) => ({
    currency: parseCurrency(entry.currency),
    capacityByLevel: entry.capacityByLevel,
  }));
  return {
    ...item,
    levels: [...item.levels, ...addedLevels]
      .map((row) => (row.level === 1 ? { ...row, ...priceByCopy?.[0] } : row))
      .map((row) => correctLevel(item, row)),
    priceByCopy,
    supercharges: supercharge?.levels.map(convertCorrectionLevel),
    storage: storage.length > 0 ? storage : undefined,
    production: production && {
      currency: parseCurrency(production.currency),
      perHourByLevel: production.perHourByLevel,
    },
    gearUp: gearUp && {
      ...convertCorrectionPrice(gearUp),
      requiredLevel: gearUp.requiredLevel,
      builderBaseRequirement: { gameId: gearUp.builderBaseGameId, level: gearUp.builderBaseLevel },
    },
  };
}
