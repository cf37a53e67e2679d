import { parseVillageExport } from '../../src/domain/import/parseVillageExport';
import type { Services } from '../../src/services/services';
import { openStore } from '../../src/store/openStore';
import { updatePreferences } from '../../src/store/preferencesSlice';
import type { AppStore } from '../../src/store/types';
import { applyImport } from '../../src/store/villages/importThunks';
import { changePlaystyle } from '../../src/store/villages/priorityThunks';
import { selectVillageRecordByTag } from '../../src/store/villages/villageSelectors';
import { deleteVillage } from '../../src/store/villages/villageThunks';
import { createSampleExports } from './sampleExports';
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

async function loadVillage(loader: SampleLoader, sample: SampleVillage): Promise<void> {
  const { dispatch } = loader.store;
  await dispatch(deleteVillage(loader.getVillageId(sample)));
  for (const { exportedAt, text } of createSampleExports(sample, loader.now)) {
    const result = parseVillageExport(text);
    loader.setClock(exportedAt);
    if (!result.ok || !(await dispatch(applyImport(result.villageExport, sample.name)))) {
      throw new Error(`the export of sample ${sample.name} at ${exportedAt} was not imported`);
    }
  }
  await dispatch(changePlaystyle(loader.getVillageId(sample), sample.playstyle));
}

/** Replays each sample's imports through the app's own thunks. The app must not be mounted. */
export async function loadSamples(services: Services): Promise<void> {
  const now = services.getNow();
  let clockAt = now;
  const store = await openStore({ ...services, getNow: () => clockAt });
  const loader: SampleLoader = {
    store,
    now,
    setClock: (instant) => (clockAt = instant),
    getVillageId: ({ playerTag }) =>
      selectVillageRecordByTag(store.getState(), playerTag)?.village.id ?? '',
  };
  for (const sample of SAMPLE_VILLAGES) {
    await loadVillage(loader, sample);
  }
  await loadSampleMissions(loader);
  await loadSampleProfiles(loader);
  const selectedVillageId = loader.getVillageId(SAMPLE_VILLAGES[0]);
  await store.dispatch(updatePreferences({ hasOnboarded: true, selectedVillageId }));
}
