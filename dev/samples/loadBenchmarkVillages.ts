import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { createSnapshot } from '../../src/domain/snapshots/snapshot';
import type { Services } from '../../src/services/services';
import { snapshotsTable } from '../../src/storage/tables/historyTables';
import { upsertVillageRows } from '../../src/storage/villageRows';
import { updatePreferences } from '../../src/store/preferencesSlice';
import { saveReminder } from '../../src/store/reminders/reminderThunks';
import type { AppThunk } from '../../src/store/types';
import { changeVillage } from '../../src/store/villages/changeVillage';
import { createRange } from '../../src/utils/collections';
import { createBenchmarkExport, type BenchmarkSize } from './benchmarkVillages';
import { createSampleLoader, importSampleExport } from './loadSamples';

const CURRENT_DEFICIT = 0.2;
const DAILY_GAIN = 0.0005;

function addDailySnapshots(villageId: string, dayCount: number): AppThunk<Promise<boolean>> {
  return changeVillage(villageId, async (record, { connection, createId, now }) => {
    const snapshots = createRange(dayCount).map((dayIndex) =>
      createSnapshot(record, {
        id: createId(),
        takenAt: now + dayIndex * millisecondsInDay,
        reason: 'import',
      }),
    );
    await upsertVillageRows(connection, snapshotsTable, villageId, snapshots);
    return { patch: {} };
  });
}

export async function loadBenchmarkVillages(
  services: Services,
  { villageCount, historyDayCount }: BenchmarkSize,
): Promise<void> {
  const loader = await createSampleLoader(services);
  const { dispatch } = loader.store;
  const latestAt = loader.now - millisecondsInHour;
  for (const index of createRange(villageCount)) {
    const name = `Benchmark ${index + 1}`;
    const firstExport = createBenchmarkExport(
      index,
      CURRENT_DEFICIT + historyDayCount * DAILY_GAIN,
      latestAt - historyDayCount * millisecondsInDay,
    );
    const villageId = await importSampleExport(loader, name, firstExport);
    await dispatch(addDailySnapshots(villageId, historyDayCount));
    await importSampleExport(loader, name, createBenchmarkExport(index, CURRENT_DEFICIT, latestAt));
    await dispatch(saveReminder(villageId, { kind: 'builderFree', time: null, enabled: true }));
  }
  await dispatch(updatePreferences({ hasOnboarded: true, selectedVillageId: null }));
}
