import { parseVillageExport } from '../../src/domain/import/parseVillageExport';
import type { Services } from '../../src/services/services';
import { openStore } from '../../src/store/openStore';
import { updatePreferences } from '../../src/store/preferencesSlice';
import type { AppStore } from '../../src/store/types';
import { applyImport } from '../../src/store/villages/importThunks';
import { changePlaystyle } from '../../src/store/villages/priorityThunks';
import { selectVillageRecordByTag } from '../../src/store/villages/villageSelectors';
import { deleteVillage } from '../../src/store/villages/villageThunks';
import { createSampleExports, type SampleExport } from './sampleExports';
import { loadSampleMissions } from './sampleMissions';
import { loadSampleProfiles } from './sampleProfiles';
import { SAMPLE_VILLAGES, type SampleVillage } from './sampleVillages';

/** A store of its own, whose clock the loader moves through the samples' past. */
export interface SampleLoader {
  store: AppStore;
  /** The real time at which loading began. */
  now: number;
  setClock: (instant: number) => void;
  getVillageId: (sample: SampleVillage) => string;
}

/** The app must not be mounted while a loader writes. */
export async function createSampleLoader(services: Services): Promise<SampleLoader> {
  const now = services.getNow();
  let clockAt = now;
  const store = await openStore({ ...services, getNow: () => clockAt });
  return {
    store,
    now,
    setClock: (instant) => (clockAt = instant),
    getVillageId: ({ playerTag }) =>
      selectVillageRecordByTag(store.getState(), playerTag)?.village.id ?? '',
  };
}

/** Imports through the app's own thunk, at the time of the export. Resolves to the village's id. */
export async function importSampleExport(
  loader: SampleLoader,
  name: string,
  { exportedAt, text }: SampleExport,
): Promise<string> {
  const result = parseVillageExport(text);
  loader.setClock(exportedAt);
  const villageId =
    result.ok && (await loader.store.dispatch(applyImport(result.villageExport, name)));
  if (!villageId) {
    throw new Error(`the export of sample ${name} at ${exportedAt} was not imported`);
  }
  return villageId;
}

export async function loadSamples(services: Services): Promise<void> {
  const loader = await createSampleLoader(services);
  const { dispatch } = loader.store;
  for (const sample of SAMPLE_VILLAGES) {
    await dispatch(deleteVillage(loader.getVillageId(sample)));
    for (const sampleExport of createSampleExports(sample, loader.now)) {
      await importSampleExport(loader, sample.name, sampleExport);
    }
    await dispatch(changePlaystyle(loader.getVillageId(sample), sample.playstyle));
  }
  await loadSampleMissions(loader);
  await loadSampleProfiles(loader);
  const selectedVillageId = loader.getVillageId(SAMPLE_VILLAGES[0]);
  await dispatch(updatePreferences({ hasOnboarded: true, selectedVillageId }));
}
