import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { BOOST_KEYS, WORKER_TYPES, type Catalog } from '../src/domain/catalog/types';
import { applyCorrections } from './catalog/applyCorrections';
import { convertBuildings } from './catalog/convertBuildings';
import { convertEquipment } from './catalog/convertEquipment';
import { convertIgnoredItems, convertModules } from './catalog/convertTemporaryItems';
import { convertUnits } from './catalog/convertUnits';
import corrections from './catalog/corrections.json';
import { applyEffectiveHalls } from './catalog/effectiveHalls';
import { readUpstream, type Upstream } from './catalog/upstream';

const OUTPUT_PATH = path.join(__dirname, '../src/domain/catalog/catalog.json');

function buildCatalog(upstream: Upstream): Catalog {
  const items = [
    ...convertBuildings(upstream),
    ...convertUnits(upstream),
    ...convertEquipment(upstream),
    ...convertModules(upstream),
    ...convertIgnoredItems(),
  ].sort((first, second) => first.gameId - second.gameId);
  const { helperSchedule, goldPass, sixthBuilder } = corrections;
  return {
    version: corrections.baseFile.tag,
    asOf: corrections.asOf,
    boosts: corrections.boosts.map((boost) => ({
      key: z.enum(BOOST_KEYS).parse(boost.key),
      name: boost.name,
      workerTypes: WORKER_TYPES.filter((workerType) => boost.targets.includes(workerType)),
      multiplier: boost.multiplier,
      durationSeconds: boost.durationSeconds,
    })),
    craftedSeasons: corrections.craftedSeasons.map((season) => ({
      season: season.season,
      startsAt: Date.parse(season.startsAt),
      endsAt: Date.parse(season.endsAt),
      minTownHall: season.minTownHall,
      defenses: season.defenses.map(({ gameId, name, moduleIds }) => ({ gameId, name, moduleIds })),
    })),
    helperSchedule: {
      workSeconds: helperSchedule.workSeconds,
      cooldownSeconds: helperSchedule.cooldownSeconds,
      repeatSeconds: helperSchedule.repeatSeconds,
    },
    goldPass: {
      percents: goldPass.tiers.percents.filter((percent) => percent > 0),
    },
    sixthBuilder: {
      gearUpCount: sixthBuilder.gearUpCount,
      builderTroopLevel: sixthBuilder.builderTroopLevel,
      builderDefenseLevel: sixthBuilder.builderDefenseLevel,
      builderHeroLevelSum: sixthBuilder.builderHeroLevelSum,
    },
    items: applyEffectiveHalls(items.map(applyCorrections)),
  };
}

/** Writes one item a line, so that a game update produces a readable diff. */
function serializeCatalog({ items, ...rules }: Catalog): string {
  const itemLines = items.map((item) => JSON.stringify(item)).join(',\n');
  return `${JSON.stringify(rules).slice(0, -1)},"items":[\n${itemLines}\n]}\n`;
}

const [upstreamPath] = process.argv.slice(2);
if (!upstreamPath) {
  console.error('Usage: npm run build:catalog -- path/to/static_data.json');
  process.exit(2);
}
const builtCatalog = buildCatalog(readUpstream(upstreamPath));
writeFileSync(OUTPUT_PATH, serializeCatalog(builtCatalog));
console.log(`Wrote ${builtCatalog.items.length} items to ${path.relative('.', OUTPUT_PATH)}`);
