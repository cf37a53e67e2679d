import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../dev/standIns/fakeBilling';
import { createMemoryNotifications } from '../dev/standIns/memoryNotifications';
import { createStorageTokenStore } from '../dev/standIns/storageTokenStore';
import type { KeyValueStorage } from '../src/services/services';
import { loadVillageRecords } from '../src/storage/villageRepository';
import { openStore } from '../src/store/openStore';
import { applyImport } from '../src/store/villages/importThunks';
import { selectVillageRecords } from '../src/store/villages/villageSelectors';
import { createObservable } from '../src/utils/observable';
import { createMemoryBackend } from './memoryBackend';
import { createSqlJsConnection } from './sqlJsConnection';
import { NOW, parseExportText } from './villages';

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** A fresh install. Pass another device's `backend` to simulate a second phone or a reinstall. */
export async function createTestDevice(
  options: { backend?: ReturnType<typeof createMemoryBackend> } = {},
) {
  const connection = await createSqlJsConnection();
  const clock = createObservable(NOW);
  const isOnline = createObservable(true);
  const clipboard = createObservable('');
  const backend = options.backend ?? createMemoryBackend(clock.getValue);
  const services = {
    getNow: clock.getValue,
    createId: randomUUID,
    openConnection: async () => connection,
    keyValueStorage: createMemoryStorage(),
    tokenStore: createStorageTokenStore(createMemoryStorage()),
    api: { baseUrl: 'https://api.buildkeep.test', adapter: backend.adapter },
    connectivity: { isOnline: isOnline.getValue, subscribe: isOnline.subscribe },
    billing: createFakeBilling(createMemoryStorage(), clock.getValue),
    notifications: createMemoryNotifications(),
    sharing: { shareView: jest.fn(async () => undefined) },
    readClipboard: jest.fn(async () => clipboard.getValue()),
    pickFile: jest.fn(async () => null),
    openSystemSettings: jest.fn(async () => undefined),
    playHaptic: jest.fn(),
  };
  return { services, connection, clock, isOnline, clipboard, backend };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

export interface TestSetup {
  device?: TestDevice;
  /** Export texts to import, keyed by village name. */
  villages?: Record<string, string>;
}

/** Opens a store on a device, for tests without screens. `villageId` is the first village's. */
export async function openTestStore(setup: TestSetup = {}) {
  const device = setup.device ?? (await createTestDevice());
  const store = await openStore(device.services);
  for (const [name, text] of Object.entries(setup.villages ?? {})) {
    if (!(await store.dispatch(applyImport(parseExportText(text), name)))) {
      throw new Error(
        `village ${name} was not imported: ${store.getState().notice.current.message}`,
      );
    }
  }
  const getRecords = () => selectVillageRecords(store.getState());
  return { device, store, getRecords, villageId: getRecords()[0]?.village.id };
}

/** Reads the villages as the next launch would. */
export async function readStoredRecords(device: TestDevice) {
  return loadVillageRecords(device.connection);
}
