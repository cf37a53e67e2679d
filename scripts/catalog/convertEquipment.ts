import { GAME_IDS } from '../../src/domain/catalog/gameIds';
import type { Cost, GameItem, GameLevel } from '../../src/domain/catalog/types';
import { convertCorrectionLevel } from './correctionLevels';
import corrections from './corrections.json';
import { getIdByName, type Upstream, type UpstreamEquipment } from './upstream';

const EQUIPMENT_FIELDS = {
  base: 'home',
  kind: 'equipment',
  group: 'equipment',
  temporary: false,
  facilityId: GAME_IDS.blacksmith,
} as const;

function convertLevels(equipment: UpstreamEquipment): GameLevel[] {
  return equipment.levels.map((row, index) => {
    const ores = equipment.levels[index - 1]?.upgrade_cost;
    const rareOres: Cost[] = [
      { cost: ores?.glowy_ore ?? 0, currency: 'glowyOre' },
      { cost: ores?.starry_ore ?? 0, currency: 'starryOre' },
    ];
    const additionalCosts = rareOres.filter(({ cost }) => cost > 0);
    return {
      level: row.level,
      cost: ores?.shiny_ore ?? 0,
      currency: 'shinyOre',
      seconds: 0,
      thRequired: row.required_townhall ?? 0,
      facilityLevel: Math.max(
        row.required_blacksmith_level,
        equipment.production_building_level ?? 1,
      ),
      additionalCosts: additionalCosts.length > 0 ? additionalCosts : undefined,
    };
  });
}

export function convertEquipment(upstream: Upstream): GameItem[] {
  const upstreamItems = upstream.equipment.map((equipment) => ({
    gameId: equipment._id,
    name: equipment.name,
    ...EQUIPMENT_FIELDS,
    heroId: getIdByName(upstream.heroes, equipment.hero),
    levels: convertLevels(equipment),
  }));
  const addedItems = corrections.addedEquipment.map((equipment) => ({
    gameId: equipment.gameId,
    name: equipment.name,
    ...EQUIPMENT_FIELDS,
    heroId: equipment.heroGameId,
    levels: equipment.levels.map(convertCorrectionLevel),
  }));
  return [...upstreamItems, ...addedItems];
}
