import { GAME_IDS } from '../../src/domain/catalog/gameIds';
import type { GameItem, GameLevel, ItemGroup, ItemLevel } from '../../src/domain/catalog/types';
import corrections from './corrections.json';
import { getIdByName, type Upstream, type UpstreamUnit } from './upstream';

type UnitKind = 'troop' | 'spell' | 'hero' | 'pet' | 'guardian' | 'helper';

const TROOP_GROUP_BY_BUILDING: Record<string, ItemGroup> = {
  'Dark Barracks': 'dark',
  'Squad Barracks': 'squad',
  Workshop: 'siege',
};

const FACILITY_IDS: Record<UpstreamUnit['village'], Partial<Record<UnitKind, number>>> = {
  home: {
    troop: GAME_IDS.laboratory,
    spell: GAME_IDS.laboratory,
    hero: GAME_IDS.heroHall,
    pet: GAME_IDS.petHouse,
  },
  builderBase: { troop: GAME_IDS.starLaboratory },
};

function getGroup(unit: UpstreamUnit, kind: UnitKind): ItemGroup {
  if (kind !== 'troop') {
    return kind;
  }
  return TROOP_GROUP_BY_BUILDING[unit.production_building ?? ''] ?? 'elixir';
}

function getUnlock(upstream: Upstream, unit: UpstreamUnit, kind: UnitKind): ItemLevel | undefined {
  if (kind === 'helper') {
    return undefined;
  }
  if (kind === 'guardian') {
    return { gameId: GAME_IDS.townHall, level: unit.levels[0]?.required_townhall ?? 0 };
  }
  // A Builder Base hero has no production building upstream; its altar has the hero's name.
  return {
    gameId: getIdByName(upstream.buildings, unit.production_building ?? unit.name),
    level: unit.production_building_level ?? 1,
  };
}

function convertLevels(unit: UpstreamUnit, kind: UnitKind, hasFacility: boolean): GameLevel[] {
  const offset =
    corrections.levelOffsets.items.find(({ gameId }) => gameId === unit._id)?.offset ?? 0;
  return unit.levels.map((row, index) => {
    // Upstream row N holds the price of N to N + 1, except for helpers.
    const priceRow = kind === 'helper' ? row : unit.levels[index - 1];
    const facilityLevel =
      row.required_lab_level ?? row.required_hero_tavern_level ?? row.required_pet_house_level;
    return {
      level: row.level + offset,
      cost: priceRow?.upgrade_cost ?? 0,
      currency: unit.upgrade_resource,
      seconds: priceRow?.upgrade_time ?? 0,
      thRequired: row.required_townhall ?? 0,
      facilityLevel: hasFacility && index > 0 ? (facilityLevel ?? 1) : undefined,
    };
  });
}

function convertUnit(upstream: Upstream, unit: UpstreamUnit, kind: UnitKind): GameItem {
  const group = getGroup(unit, kind);
  const identity = {
    gameId: unit._id,
    name: unit.name,
    base: unit.village === 'home' ? 'home' : 'builder',
    kind: group === 'siege' ? 'siege' : kind,
    group,
    housingSpace: unit.housing_space ?? undefined,
  } as const;
  if (unit.is_seasonal || unit.super_troop) {
    return { ...identity, temporary: true, baseTroopId: unit.super_troop?.original_id, levels: [] };
  }
  const facilityId = FACILITY_IDS[unit.village][kind];
  return {
    ...identity,
    temporary: false,
    facilityId,
    unlockedBy: getUnlock(upstream, unit, kind),
    squadMembers: unit.squad?.members.map(({ troop_id, count }) => ({ gameId: troop_id, count })),
    levels: convertLevels(unit, kind, facilityId !== undefined),
  };
}

export function convertUnits(upstream: Upstream): GameItem[] {
  const sections: [UnitKind, UpstreamUnit[]][] = [
    ['troop', upstream.troops],
    ['spell', upstream.spells],
    ['hero', upstream.heroes],
    ['pet', upstream.pets],
    ['guardian', upstream.guardians],
    ['helper', upstream.helpers],
  ];
  return sections.flatMap(([kind, units]) =>
    units.map((unit) => convertUnit(upstream, unit, kind)),
  );
}
