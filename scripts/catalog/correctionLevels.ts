import type { GameLevel, Price } from '../../src/domain/catalog/types';
import { parseCurrency } from './upstream';

interface CorrectionPrice {
  cost: number;
  currency: string;
  seconds: number;
}

export interface CorrectionLevel extends CorrectionPrice {
  level: number;
  requiredHall: number;
  requiredBlacksmithLevel?: number;
  additionalCosts?: { cost: number; currency: string }[];
}

export function convertCorrectionPrice({ cost, currency, seconds }: CorrectionPrice): Price {
  return { cost, currency: parseCurrency(currency), seconds };
}

export function convertCorrectionLevel(row: CorrectionLevel): GameLevel {
  return {
    level: row.level,
    ...convertCorrectionPrice(row),
    thRequired: row.requiredHall,
    facilityLevel: row.requiredBlacksmithLevel,
    additionalCosts: row.additionalCosts?.map(({ cost, currency }) => ({
      cost,
      currency: parseCurrency(currency),
    })),
  };
}
