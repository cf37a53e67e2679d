import { GAME_IDS } from '../catalog/gameIds';
import type { GameItem } from '../catalog/types';
import type { Playstyle } from '../village/village';

export const PLAYSTYLE_LABELS: Record<Playstyle, string> = {
  farming: 'Farming',
  war: 'War',
  trophy: 'Trophy',
  balanced: 'Balanced',
};

export const PLAYSTYLE_SUMMARIES: Record<Playstyle, string> = {
  farming: 'Collectors, storages and cheap armies first',
  war: 'Heroes and army first, then key defenses',
  trophy: 'Defenses and traps first, then the army',
  balanced: 'Army first, then heroes and defenses',
};

/** Default weights by an item's role. Only the Town Hall has weight 0, so it always ranks last. */
const WEIGHTS_BY_ROLE = {
  townHall: { farming: 0, war: 0, trophy: 0, balanced: 0 },
  hall: { farming: 1, war: 1, trophy: 1, balanced: 1 },
  facility: { farming: 7, war: 10, trophy: 7, balanced: 10 },
  armyCapacity: { farming: 8, war: 9, trophy: 7, balanced: 9 },
  army: { farming: 6, war: 8, trophy: 4, balanced: 8 },
  hero: { farming: 5, war: 10, trophy: 6, balanced: 7 },
  guardian: { farming: 3, war: 6, trophy: 9, balanced: 7 },
  keyDefense: { farming: 4, war: 7, trophy: 10, balanced: 7 },
  defense: { farming: 3, war: 5, trophy: 9, balanced: 5 },
  crafted: { farming: 3, war: 5, trophy: 9, balanced: 5 },
  trap: { farming: 2, war: 4, trophy: 8, balanced: 5 },
  wall: { farming: 2, war: 2, trophy: 5, balanced: 2 },
  storage: { farming: 9, war: 3, trophy: 3, balanced: 7 },
  resource: { farming: 10, war: 2, trophy: 2, balanced: 5 },
  farmingUnit: { farming: 10, war: 4, trophy: 4, balanced: 6 },
  warUnit: { farming: 5, war: 10, trophy: 8, balanced: 8 },
  trophyUnit: { farming: 6, war: 8, trophy: 10, balanced: 8 },
  elixir: { farming: 5, war: 6, trophy: 6, balanced: 6 },
  dark: { farming: 3, war: 6, trophy: 5, balanced: 6 },
  squad: { farming: 4, war: 5, trophy: 5, balanced: 5 },
  spell: { farming: 4, war: 7, trophy: 7, balanced: 6 },
  siege: { farming: 2, war: 7, trophy: 3, balanced: 5 },
  pet: { farming: 4, war: 6, trophy: 6, balanced: 6 },
  equipment: { farming: 5, war: 5, trophy: 5, balanced: 5 },
  helper: { farming: 5, war: 5, trophy: 5, balanced: 5 },
} satisfies Record<string, Record<Playstyle, number>>;

type Role = keyof typeof WEIGHTS_BY_ROLE;

/** Items whose role is more specific than their catalog group. */
const ITEM_NAMES_BY_ROLE: [Role, (keyof typeof GAME_IDS)[]][] = [
  ['townHall', ['townHall']],
  ['facility', ['laboratory', 'starLaboratory', 'heroHall', 'petHouse', 'bobControl']],
  ['armyCapacity', ['armyCamp', 'clanCastle', 'spellFactory', 'blacksmith', 'clockTower']],
  [
    'keyDefense',
    [
      'airDefense',
      'xBow',
      'infernoTower',
      'eagleArtillery',
      'scattershot',
      'spellTower',
      'monolith',
      'multiGearTower',
      'multiArcherTower',
      'ricochetCannon',
      'revengeTower',
      'firespitter',
      'superWizardTower',
      'spikyTower',
      'firecrackerTower',
    ],
  ],
  [
    'farmingUnit',
    ['barbarian', 'archer', 'goblin', 'wallBreaker', 'babyDragon', 'miner', 'jumpSpell'],
  ],
  [
    'warUnit',
    ['healer', 'hogRider', 'rootRider', 'rageSpell', 'freezeSpell', 'unicorn', 'spiritFox'],
  ],
  [
    'trophyUnit',
    ['balloon', 'dragon', 'electroDragon', 'dragonRider', 'lightningSpell', 'phoenix'],
  ],
];

const roleById = new Map<number, Role>(
  ITEM_NAMES_BY_ROLE.flatMap(([role, names]) =>
    names.map((name) => [GAME_IDS[name], role] as const),
  ),
);

export function getDefaultWeight(item: GameItem, playstyle: Playstyle): number {
  const groupRole = item.group === 'resource' && item.storage ? 'storage' : item.group;
  return WEIGHTS_BY_ROLE[roleById.get(item.gameId) ?? groupRole][playstyle];
}
