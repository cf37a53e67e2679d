import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { GAME_IDS } from '../src/domain/catalog/gameIds';
import { createExportText, createNearlyMaxedState, exportState } from '../test/villages';

const directory = mkdtempSync(path.join(tmpdir(), 'inspect-export-'));
const file = path.join(directory, 'export.json');

function runInspection(text, ...options) {
  writeFileSync(file, text);
  const { status, stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'inspectExport.ts'), ...options, file],
    { encoding: 'utf8' },
  );
  return { status, report: JSON.parse(stdout) };
}

afterAll(() => rmSync(directory, { recursive: true }));

describe('inspect:export', () => {
  it('prints the workers and timers of an export', () => {
    const text = createExportText({ buildings: [{ data: GAME_IDS.cannon, lvl: 9, timer: 600 }] });

    expect(runInspection(text)).toEqual({
      status: 0,
      report: {
        file,
        townHall: 12,
        builderCount: 5,
        freeBuilderCount: 4,
        unknownIds: [],
        upgrades: [{ gameId: GAME_IDS.cannon, finishSeconds: 600 }],
      },
    });
  });

  it('adds the schedule on request', () => {
    const text = exportState(
      createNearlyMaxedState({ townHall: 15, levels: { [GAME_IDS.cannon]: 20 } }),
    );

    expect(runInspection(text, '--schedule', 'fastest').report.schedule).toEqual([
      {
        gameId: GAME_IDS.cannon,
        kind: 'level',
        level: 21,
        category: 'builder',
        startSeconds: 0,
        finishSeconds: 129_600,
      },
    ]);
  });

  it('prints the error and exits with status 1 for a bad file', () => {
    expect(runInspection('{"tag":')).toEqual({
      status: 1,
      report: { file, error: expect.stringContaining('cut off') },
    });
  });
});
