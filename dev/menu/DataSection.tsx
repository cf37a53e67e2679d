import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInDay } from 'date-fns/constants';
import { setStringAsync } from 'expo-clipboard';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { ListCard } from '../../src/components/Common/ListCard';
import { ListRow } from '../../src/components/Common/ListRow';
import { SectionHeader } from '../../src/components/Common/SectionHeader';
import { SwitchRow } from '../../src/components/Common/SwitchRow';
import { formatFullDate } from '../../src/utils/formatTime';
import { clockOffsetMs, devServices, fakeBilling, isForcedOffline } from '../devServices';
import { BENCHMARK_SIZES } from '../samples/benchmarkVillages';
import { loadBenchmarkVillages } from '../samples/loadBenchmarkVillages';
import { loadSamples } from '../samples/loadSamples';
import { createLatestExport } from '../samples/sampleExports';
import { SAMPLE_VILLAGES } from '../samples/sampleVillages';
import type { DevSectionProps } from './DevMenu';

async function eraseDevice(): Promise<void> {
  const connection = await devServices.openConnection();
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY rowid DESC",
    [],
  );
  const statements = tables.map(({ name }) => `DROP TABLE ${String(name)};`);
  await connection.execAsync(`${statements.join('')} PRAGMA user_version = 0;`);
  await AsyncStorage.clear();
}

function skipDay(): Promise<void> {
  return Promise.resolve(clockOffsetMs.setValue(clockOffsetMs.getValue() + millisecondsInDay));
}

export function DataSection({ restartApp }: DevSectionProps): ReactElement {
  const isOffline = useSyncExternalStore(isForcedOffline.subscribe, isForcedOffline.getValue);
  const [isCopied, setIsCopied] = useState(false);

  function loadAsPremium(loadData: () => Promise<void>): void {
    restartApp(() => fakeBilling.grantPremium().then(loadData));
  }

  function copySampleExport(): void {
    void setStringAsync(createLatestExport(SAMPLE_VILLAGES[0], devServices.getNow())).then(
      setIsCopied,
    );
  }

  return (
    <>
      <SectionHeader title="Data" />
      <ListCard>
        <ListRow
          icon="castle"
          title="Load sample villages"
          subtitle="Five villages, with a fake Premium plan"
          onPress={() => loadAsPremium(() => loadSamples(devServices))}
        />
        <ListRow
          icon="content-copy"
          title="Copy a sample export"
          subtitle={isCopied ? 'Copied' : 'Town Hall 19'}
          onPress={copySampleExport}
        />
        <SwitchRow
          icon="airplane"
          title="Go offline"
          value={isOffline}
          onChange={isForcedOffline.setValue}
        />
        <ListRow
          icon="fast-forward"
          title="Skip a day"
          subtitle={`The app’s date is ${formatFullDate(devServices.getNow())}`}
          onPress={() => restartApp(skipDay)}
        />
        <ListRow
          icon="delete-outline"
          title="Reinstall"
          subtitle="Erases everything on this device"
          onPress={() => restartApp(eraseDevice)}
        />
        {BENCHMARK_SIZES.map((size) => (
          <ListRow
            key={size.label}
            icon="speedometer"
            title={`Load ${size.label}`}
            subtitle="Benchmark data"
            onPress={() => loadAsPremium(() => loadBenchmarkVillages(devServices, size))}
          />
        ))}
      </ListCard>
    </>
  );
}
