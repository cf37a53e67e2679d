import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { generateVillage } from './generateVillage';
import { createRandom } from './random';
import type { SampleVillage } from './sampleVillages';
import { serializeExport } from './serializeExport';
import { startRandomUpgrades } from './simulatePlayer';

const HISTORY_DAY_COUNT = 35;
const EXPORT_INTERVAL_DAYS = 5;

export interface SampleExport {
  exportedAt: number;
  text: string;
}

/** Plays the village once a day for five weeks and returns its exports, oldest first. */
export function createSampleExports(sample: SampleVillage, now: number): SampleExport[] {
  const random = createRandom(sample.seed);
  const latestAt = now - sample.exportAgeMinutes * millisecondsInMinute;
  const sampleExports: SampleExport[] = [];
  let state = generateVillage(sample);
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo--) {
    const playedAt = latestAt - daysAgo * millisecondsInDay;
    state = startRandomUpgrades(state, playedAt, random);
    for (const applyEdit of daysAgo === 0 ? sample.finalEdits : []) {
      state = applyEdit(state, playedAt);
    }
    if (daysAgo % EXPORT_INTERVAL_DAYS === 0) {
      sampleExports.push({
        exportedAt: playedAt,
        text: serializeExport(sample.playerTag, state, playedAt),
      });
    }
  }
  return sampleExports;
}

export function createLatestExport(sample: SampleVillage, now: number): string {
  return createSampleExports(sample, now).at(-1)?.text ?? '';
}
