import { GAME_PATHS, parseResource, type GameApi } from '../../game-api/gameApi.js';
import { upstreamPlayerSchema, type UpstreamPlayer } from '../../game-api/upstreamSchemas.js';
import type { Profile } from './schemas.js';

/** The game lists this one twice, both at 0 of 1 even when they are complete. */
const UNTRACKED_ACHIEVEMENT_NAME = 'Keep Your Account Safe!';

const BASE_BY_VILLAGE = new Map<string, 'home' | 'builder'>([
  ['home', 'home'],
  ['builderBase', 'builder'],
]);

function convertUnits(player: UpstreamPlayer): Profile['units'] {
  const units = [...player.troops, ...player.spells, ...player.heroes, ...player.heroEquipment];
  return units.flatMap(({ name, level, village }) => {
    const base = BASE_BY_VILLAGE.get(village);
    return base ? [{ name, base, level }] : [];
  });
}

function convertAchievements(player: UpstreamPlayer): Profile['achievements'] {
  return player.achievements
    .filter(({ name }) => name !== UNTRACKED_ACHIEVEMENT_NAME)
    .map(({ name, info, village, stars, value, target }) => ({
      key: `${village}:${name}`,
      name,
      description: info ?? '',
      base: village === 'clanCapital' ? 'capital' : (BASE_BY_VILLAGE.get(village) ?? 'home'),
      stars,
      value,
      target,
    }));
}

export async function fetchProfile(gameApi: GameApi, tag: string): Promise<Profile> {
  const resource = await gameApi.fetchResource(GAME_PATHS.player(tag));
  const player = parseResource(resource, upstreamPlayerSchema);
  return {
    tag: player.tag,
    name: player.name,
    townHall: player.townHallLevel,
    builderHall: player.builderHallLevel,
    clan: player.clan ?? null,
    units: convertUnits(player),
    achievements: convertAchievements(player),
    fetchedAt: resource.fetchedAt,
  };
}
