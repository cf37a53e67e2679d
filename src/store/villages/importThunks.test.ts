import fc from 'fast-check';
import { createMutationArbitrary, createNumberMutationArbitrary } from '../../../test/arbitraries';
import { dumpDatabase } from '../../../test/sqlJsConnection';
import { openTestStore, readStoredRecords } from '../../../test/testDevice';
import { createExportText, HOUR_MS, NOW, parseExportText } from '../../../test/villages';
import { GAME_IDS } from '../../domain/catalog/gameIds';
import { buildImportPreview } from '../../domain/import/importPreview';
import { parseVillageExport } from '../../domain/import/parseVillageExport';
import { assignNextUpgrades } from '../../domain/planner/nextUpgrades';
import { createPlanningContext } from '../../domain/planner/planningContext';
import { listPermanentOptions } from '../../domain/planner/upgradeOptions';
import { decodeSnapshotBody } from '../../domain/snapshots/snapshotCodec';
import { undoLastChange } from './changeVillage';
import { applyImport, undoLastImport } from './importThunks';
import { logUpgradeStart } from './loggingThunks';

const FIRST_EXPORT = createExportText({
  exportedAt: NOW - HOUR_MS,
  buildings: [
    { data: GAME_IDS.cannon, lvl: 9, timer: 200_000, helper_recurrent: true },
    { data: GAME_IDS.mortar, lvl: 5 },
    { data: GAME_IDS.wall, lvl: 5, cnt: 40 },
  ],
  helpers: [{ data: GAME_IDS.buildersApprentice, lvl: 2, helper_cooldown: 9000 }],
  units: [{ data: GAME_IDS.archer, lvl: 2, timer: 60 }],
  boosts: { builder_boost: 7200 },
});
const secondExport = parseExportText(
  createExportText({ townHall: 13, buildings: [{ data: GAME_IDS.mortar, lvl: 5, timer: 5000 }] }),
);

function openImportedStore() {
  return openTestStore({ villages: { Northwatch: FIRST_EXPORT } });
}

describe('applyImport', () => {
  it('stores everything that the next launch needs', async () => {
    const { device, getRecords } = await openImportedStore();

    expect(await readStoredRecords(device)).toEqual(getRecords());
  });

  it('fault 5: leaves one village unchanged when another is imported', async () => {
    const { store, device, getRecords } = await openImportedStore();
    const [expectedRecord] = getRecords();

    await store.dispatch(applyImport({ ...secondExport, playerTag: '#2PP' }));

    expect((await readStoredRecords(device))[0]).toEqual(expectedRecord);
  });

  it('fault 6: reads the Town Hall level on every import', async () => {
    const { store, getRecords } = await openImportedStore();

    await store.dispatch(applyImport(secondExport));

    expect(getRecords()[0].village.townHall).toBe(13);
  });

  it('takes a snapshot of the village first', async () => {
    const { store, device } = await openImportedStore();

    await store.dispatch(applyImport(secondExport));

    const { snapshots } = await dumpDatabase(device.connection);
    expect(decodeSnapshotBody(snapshots.at(-1).body).timers).toMatchObject([
      { gameId: GAME_IDS.cannon },
    ]);
  });

  it('counts an upgrade once when it was logged and then imported', async () => {
    const { store, villageId, getRecords } = await openImportedStore();
    const option = listPermanentOptions(getRecords()[0].state).find(
      ({ key }) => key === `${GAME_IDS.mortar}-level-6`,
    );
    await store.dispatch(
      logUpgradeStart(villageId, option, {
        workerType: 'builder',
        workerIndex: 3,
        isGoblin: false,
      }),
    );

    await store.dispatch(applyImport(secondExport));

    expect(getRecords()[0].state.timers).toMatchObject([
      { gameId: GAME_IDS.mortar, workerIndex: 3 },
    ]);
  });

  it('changes nothing and says so when the write fails midway', async () => {
    const { store, device, getRecords } = await openImportedStore();
    const expected = [await dumpDatabase(device.connection), getRecords()];
    device.connection.failOn(/INSERT INTO timers/);

    await store.dispatch(applyImport(secondExport));

    expect([await dumpDatabase(device.connection), getRecords()]).toEqual(expected);
    expect(store.getState().notice.current.message).toContain('could not be saved');
  });

  it('either refuses a mutated export or plans, stores and undoes it whole', async () => {
    const { store, device, getRecords } = await openImportedStore();
    const [original] = getRecords();
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(
          createMutationArbitrary(FIRST_EXPORT),
          createNumberMutationArbitrary(FIRST_EXPORT),
        ),
        async (text) => {
          const result = parseVillageExport(text);
          if (result.ok && result.villageExport.playerTag === original.village.playerTag) {
            buildImportPreview(original, result.villageExport, NOW);
            expect(await store.dispatch(applyImport(result.villageExport))).toBe(
              original.village.id,
            );
            assignNextUpgrades(createPlanningContext(getRecords()[0], NOW));
            await store.dispatch(undoLastChange());
          }

          expect(await readStoredRecords(device)).toEqual([original]);
        },
      ),
      { seed: 8, numRuns: 150 },
    );
  });
});

describe('undoLastImport', () => {
  it('refuses instead of using an earlier snapshot when its own was deleted', async () => {
    const { store, device, villageId } = await openImportedStore();
    await store.dispatch(applyImport(secondExport));
    await device.connection.execAsync('DELETE FROM snapshots WHERE townHall > 0');

    expect(await store.dispatch(undoLastImport(villageId))).toBe(false);
  });

  it('returns to the snapshot after a restart', async () => {
    const { store, device, villageId } = await openImportedStore();
    await store.dispatch(applyImport(secondExport));
    const restarted = await openTestStore({ device });

    await restarted.store.dispatch(undoLastImport(villageId));

    expect(restarted.getRecords()[0]).toMatchObject({
      village: { townHall: 12, importUpdatedAt: NOW - HOUR_MS },
      state: { timers: [{ gameId: GAME_IDS.cannon }] },
    });
  });
});
