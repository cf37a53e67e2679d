import type { SampleLoader } from './loadSamples';

export function loadSampleProfiles(loader: SampleLoader): Promise<void> {
  return Promise.resolve(loader.setClock(loader.now));
}
