import fc from 'fast-check';
import { createVillageExports } from '../../../test/accounts';
import { dumpDatabase } from '../../../test/sqlJsConnection';
import { openTestStore } from '../../../test/testDevice';
import { loadVillageRecords } from '../villageRepository';
import { BACKUP_FORMAT_VERSION, createBackupDocument, parseBackup } from './backupFormat';
import { readBackupData, writeBackupVillage } from './backupRepository';

async function createTestBackup() {
  const { connection } = (await openTestStore({ villages: createVillageExports(2) })).device;
  return { connection, backup: createBackupDocument('backup', await readBackupData(connection)) };
}

describe('createBackupDocument', () => {
  it('covers every table of the database', async () => {
    const { connection, backup } = await createTestBackup();

    const coveredNames = [
      ...Object.keys(backup.data),
      'snapshots',
      ...Object.keys(backup.data.villages[0].tables),
    ];

    expect(coveredNames.sort()).toEqual(Object.keys(await dumpDatabase(connection)).sort());
  });
});

describe('parseBackup', () => {
  it('asks for an update when the format is newer', () => {
    const result = parseBackup({ formatVersion: BACKUP_FORMAT_VERSION + 1, data: {} });

    expect(result.message).toContain('Update Buildkeep to restore this');
  });

  it.each([
    ['a missing table', ([first]) => delete first.tables.structures],
    ['an invalid row', ([first]) => (first.tables.structures[0].level = -1)],
    ['a cut-off snapshot', ([first]) => (first.snapshots[0].body = '{"structures":[')],
    ['a repeated tag', ([first, second]) => (second.village.playerTag = first.village.playerTag)],
    ['a repeated id', ([first, second]) => (second.village.id = first.village.id)],
  ])('refuses a backup with %s', async (_damage, applyDamage) => {
    const { backup } = await createTestBackup();

    applyDamage(backup.data.villages);

    expect(parseBackup(backup).message).toContain('damaged');
  });

  it('refuses a mutated backup or returns data that can be stored and loaded', async () => {
    const { connection, backup } = await createTestBackup();
    const text = JSON.stringify(backup);
    let valueCount = 0;
    JSON.parse(text, () => valueCount++);
    const replacement = fc.oneof(
      fc.constant(undefined),
      fc.nat(30),
      fc.string(),
      fc.jsonValue({ maxDepth: 1 }),
    );

    await fc.assert(
      fc.asyncProperty(fc.nat(valueCount - 1), replacement, async (mutatedIndex, mutatedValue) => {
        let index = 0;
        const result = parseBackup(
          JSON.parse(text, (_key, value) => (index++ === mutatedIndex ? mutatedValue : value)),
        );
        if (!result.ok) {
          return /damaged|Update Buildkeep/.test(result.message);
        }
        await connection.execAsync('DELETE FROM villages');
        for (const village of result.data.villages) {
          await writeBackupVillage(connection, village);
        }
        return (await loadVillageRecords(connection)).length === result.data.villages.length;
      }),
      { seed: 10, numRuns: 500 },
    );
  });
});
