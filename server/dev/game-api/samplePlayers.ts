import { SAMPLE_CLANS } from './sampleClans.js';
import { pickInteger } from './sampleValues.js';
import sampleVillages from './sampleVillages.json' with { type: 'json' };

type SampleVillage = (typeof sampleVillages)[number];

/** `{}` in a description stands for the current target. */
type AchievementTemplate = [
  name: string,
  village: string,
  description: string,
  targets: [number, number, number],
];

const ACHIEVEMENTS: AchievementTemplate[] = [
  ['Gold Grab', 'home', 'Loot {} Gold', [20_000, 1_000_000, 100_000_000]],
  ['Heroic Heist', 'home', 'Loot {} Dark Elixir', [20_000, 250_000, 1_000_000]],
  ['Conqueror', 'home', 'Beat {} other players', [25, 250, 5000]],
  ['War Hero', 'home', 'Earn {} stars in clan wars', [10, 150, 1000]],
  ['War League Legend', 'home', 'Earn {} stars in league wars', [20, 100, 250]],
  ['Friend in Need', 'home', 'Give clanmates {} spaces of troops', [100, 5000, 25_000]],
  ['Siege Sharer', 'home', 'Give clanmates {} Siege Machines', [50, 1000, 5000]],
  ['Monolith Masher', 'home', 'Knock down {} Monoliths', [20, 200, 2000]],
  ['Nice and Tidy', 'home', 'Clear {} obstacles', [5, 50, 500]],
  ['Games Champion', 'home', 'Score {} Clan Games points', [10_000, 50_000, 100_000]],
  ['Superb Work', 'home', 'Boost {} Super Troops', [20, 100, 250]],
  ['Un-Build It', 'builderBase', 'Knock down {} Builder Halls', [5, 100, 2000]],
  ['Champion Builder', 'builderBase', 'Reach {} Builder Base trophies', [200, 1000, 3000]],
  ['Aggressive Capitalism', 'clanCapital', 'Raid {} Capital Gold', [20_000, 250_000, 1_000_000]],
];

function listAchievements({ tag, townHall }: SampleVillage): object[] {
  return ACHIEVEMENTS.map(([name, village, description, targets]) => {
    const fraction = (townHall / 19) ** 3 * (pickInteger(`${tag} ${name}`, 3000, 16_000) / 10_000);
    const value = Math.round(targets[2] * fraction);
    const target = targets.find((threshold) => value < threshold) ?? targets[2];
    const stars = targets.filter((threshold) => value >= threshold).length;
    return { name, village, stars, value, target, info: description.replace('{}', String(target)) };
  });
}

/** The game splits units into four lists. The server joins them, so one list is enough here. */
function listUnits({ unitLevels }: SampleVillage): object[] {
  return Object.entries({ home: unitLevels.home, builderBase: unitLevels.builder }).flatMap(
    ([village, levelByName]) =>
      Object.entries<unknown>(levelByName).map(([name, level]) => ({ name, level, village })),
  );
}

/** sampleVillages.json mirrors the app's sample exports. See docs/server.md. */
export function createPlayerBody(tag: string): object | undefined {
  const village = sampleVillages.find((candidate) => candidate.tag === tag);
  if (!village) {
    return undefined;
  }
  const clan = Object.values(SAMPLE_CLANS).find(({ villageNames }) =>
    villageNames.includes(village.name),
  );
  return {
    tag,
    name: village.name,
    townHallLevel: village.townHall,
    builderHallLevel: village.builderHall,
    clan: clan && { tag: clan.tag, name: clan.name, clanLevel: clan.level },
    troops: listUnits(village),
    achievements: listAchievements(village),
  };
}
