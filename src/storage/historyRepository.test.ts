import { openHistoryVillage } from '../../test/history';
import { dumpDatabase } from '../../test/sqlJsConnection';
import { openTestStore } from '../../test/testDevice';
import { DAY_MS, NOW } from '../../test/villages';
import { GAME_IDS } from '../domain/catalog/gameIds';
import { undoLastChange } from '../store/villages/changeVillage';
import { HISTORY_TABLES } from './tables/historyTables';

const createMortar = (row) => ({
  townHall: 18,
  buildings: [{ data: GAME_IDS.mortar, lvl: 18, ...row }],
});

describe('recordHistory', () => {
  it('rolls back the whole import when the log cannot be written', async () => {
    const { device, importExport } = await openHistoryVillage(createMortar({ lvl: 17 }));
    const expectedRows = await dumpDatabase(device.connection);
    device.connection.failOn(/INSERT INTO upgradeLog/);

    await expect(importExport(createMortar({}))).rejects.toThrow('could not be saved');

    expect(await dumpDatabase(device.connection)).toEqual(expectedRows);
  });

  it('logs nothing that only an older export has', async () => {
    const village = await openHistoryVillage(createMortar({}));

    await village.importExport({ exportedAt: NOW - DAY_MS, ...createMortar({ supercharge: 2 }) });

    expect(await village.readFinished(-1, 0)).toEqual([]);
  });

  it('logs no completion when an undo returns a running charge to its baseline', async () => {
    const village = await openHistoryVillage(createMortar({ supercharge: 1 }));
    village.advanceTime(DAY_MS);
    await village.importExport(createMortar({ supercharge: 0, timer: 600 }));

    await village.runChange(undoLastChange());

    expect(await village.readFinished(0, 1)).toEqual([]);
  });

  it('logs no gain for a helper that leaves the export and returns, also after an undo', async () => {
    const withHelper = { helpers: [{ data: GAME_IDS.labAssistant, lvl: 1 }] };
    const village = await openHistoryVillage(withHelper);
    village.advanceTime(DAY_MS);
    await village.importExport({});
    await village.importExport(withHelper);
    await village.runChange(undoLastChange());

    await village.importExport(withHelper);

    expect(await village.readFinished(0, 1)).toEqual([]);
  });
});

describe('the history tables', () => {
  it('are not read at startup', async () => {
    const { device } = await openHistoryVillage(createMortar({}));
    device.connection.failOn(new RegExp(HISTORY_TABLES.map(({ name }) => name).join('|')));

    const { getRecords } = await openTestStore({ device });

    expect(getRecords()).toHaveLength(1);
  });
});
