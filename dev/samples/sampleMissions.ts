import { addDays } from 'date-fns/addDays';
import { type MissionCurrency } from '../../src/domain/missions/mission';
import type { Reminder } from '../../src/domain/reminders/reminder';
import { startMission } from '../../src/store/missions/missionThunks';
import { saveReminder } from '../../src/store/reminders/reminderThunks';
import { getNextMidnight } from '../../src/utils/nextMidnight';
import type { SampleLoader } from './loadSamples';
import { SAMPLE_VILLAGES } from './sampleVillages';

interface SampleMission {
  currency: MissionCurrency | null;
  target: number;
  /** Days from today. */
  firstDay: number;
  lastDay: number;
}

/** Their progress comes from the replayed imports. */
const MISSIONS_BY_VILLAGE: Record<string, SampleMission[]> = {
  Northwatch: [
    { currency: 'gold', target: 200_000_000, firstDay: -18, lastDay: 4 },
    { currency: null, target: 7, firstDay: -1, lastDay: 6 },
    { currency: 'elixir', target: 250_000_000, firstDay: -20, lastDay: 10 },
    { currency: 'darkElixir', target: 500_000, firstDay: -33, lastDay: -3 },
    { currency: 'builderGold', target: 80_000_000, firstDay: -30, lastDay: -9 },
  ],
  Mossgate: [{ currency: 'elixir', target: 120_000_000, firstDay: -12, lastDay: 16 }],
};

const REMINDERS_BY_VILLAGE: Record<string, Pick<Reminder, 'kind' | 'time'>[]> = {
  Northwatch: [
    { kind: 'builderFree', time: null },
    { kind: 'labFree', time: null },
    { kind: 'petFree', time: null },
    { kind: 'session', time: '21:00' },
  ],
  Mossgate: [{ kind: 'builderFree', time: null }],
};

/** Adds the samples' missions and reminders, and leaves the loader's clock at the present. */
export async function loadSampleMissions({
  store,
  now,
  setClock,
  getVillageId,
}: SampleLoader): Promise<void> {
  for (const sample of SAMPLE_VILLAGES) {
    const villageId = getVillageId(sample);
    for (const { currency, target, firstDay, lastDay } of MISSIONS_BY_VILLAGE[sample.name] ?? []) {
      setClock(addDays(now, firstDay).getTime());
      await store.dispatch(
        startMission(villageId, {
          currency,
          target,
          endsAt: getNextMidnight(addDays(now, lastDay)),
        }),
      );
    }
    setClock(now);
    for (const reminder of REMINDERS_BY_VILLAGE[sample.name] ?? []) {
      await store.dispatch(saveReminder(villageId, { ...reminder, enabled: true }));
    }
  }
}
