import { generateVillage } from './generateVillage';
import { createRandom } from './random';
import type { SampleExport } from './sampleExports';
import { serializeExport } from './serializeExport';
import { startRandomUpgrades } from './simulatePlayer';

export interface BenchmarkSize {
  label: string;
  villageCount: number;
  historyDayCount: number;
}

export const BENCHMARK_SIZES: BenchmarkSize[] = [
  { label: '2 new villages', villageCount: 2, historyDayCount: 1 },
  { label: '20 villages with a year of snapshots', villageCount: 20, historyDayCount: 365 },
];

/** Village `index` has the same tag, hall and seed at every size. */
export function createBenchmarkExport(
  index: number,
  deficit: number,
  exportedAt: number,
): SampleExport {
  const playerTag = `#9${'PYLQG'.charAt(index % 5)}${'RJCU'.charAt(index % 4)}`;
  const village = generateVillage({
    townHall: 18 - (index % 9),
    builderHall: 9,
    builderCount: 6,
    deficit,
    seed: index,
  });
  const state = startRandomUpgrades(village, exportedAt, createRandom(index));
  return { exportedAt, text: serializeExport(playerTag, state, exportedAt) };
}
