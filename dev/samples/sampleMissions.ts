import type { SampleLoader } from './loadSamples';

export function loadSampleMissions(loader: SampleLoader): Promise<void> {
  return Promise.resolve(loader.setClock(loader.now));
}
