import type { GameItem } from '../../src/domain/catalog/types';
import { convertCorrectionLevel, type CorrectionLevel } from './correctionLevels';
import corrections from './corrections.json';
import type { Upstream } from './upstream';

const FIRST_SPELL_ID = 26_000_000;
const FIRST_EQUIPMENT_ID = 90_000_000;

interface CraftedDefense {
  gameId: number;
  name: string;
  moduleIds: number[];
  modules?: { gameId: number; name: string; levels: CorrectionLevel[] }[];
}

/** Modules of past seasons keep a name for old exports and have no levels. */
export function convertModules(upstream: Upstream): GameItem[] {
  const upstreamModules = upstream.buildings
    .flatMap((building) => building.seasonal_defenses)
    .flatMap((defense) => defense.modules);
  const defenses = corrections.craftedSeasons.flatMap<CraftedDefense>((season) => season.defenses);
  return defenses.flatMap((defense) =>
    defense.moduleIds.map((gameId, index): GameItem => {
      const pricedModule = defense.modules?.find((entry) => entry.gameId === gameId);
      const upstreamName = upstreamModules.find(({ _id }) => _id === gameId)?.name;
      return {
        gameId,
        name: pricedModule?.name ?? upstreamName ?? `${defense.name} Module ${index + 1}`,
        base: 'home',
        kind: 'module',
        group: 'crafted',
        temporary: true,
        craftedDefenseId: defense.gameId,
        levels: pricedModule?.levels.map(convertCorrectionLevel) ?? [],
      };
    }),
  );
}

function classifyById(gameId: number): Pick<GameItem, 'kind' | 'group'> {
  if (gameId >= FIRST_EQUIPMENT_ID) {
    return { kind: 'equipment', group: 'equipment' };
  }
  if (gameId >= FIRST_SPELL_ID) {
    return { kind: 'spell', group: 'spell' };
  }
  return { kind: 'troop', group: 'elixir' };
}

/** Event and unreleased items appear in exports and army links, and are never planned. */
export function convertIgnoredItems(): GameItem[] {
  return corrections.ignoredItems.items.map(({ gameId, name }) => ({
    gameId,
    name,
    base: 'home',
    ...classifyById(gameId),
    temporary: true,
    levels: [],
  }));
}
