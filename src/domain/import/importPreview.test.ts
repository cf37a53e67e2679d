import {
  createExportText,
  createTestState,
  HOUR_MS,
  NOW,
  parseExportText,
  PLAYER_TAG,
} from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { getLevel } from '../village/structures';
import { createVillageRecord } from '../village/villageRecord';
import { buildImportPreview } from './importPreview';

function previewImport(before, after, villageFields = {}) {
  const empty = createVillageRecord({
    id: 'id',
    playerTag: PLAYER_TAG,
    name: 'Test',
    createdAt: NOW,
  });
  const record = {
    ...empty,
    village: { ...empty.village, ...villageFields },
    state: createTestState(before),
  };
  return buildImportPreview(record, parseExportText(createExportText(after)), NOW);
}

describe('buildImportPreview', () => {
  it('groups the copies that gained the same levels', () => {
    const preview = previewImport(
      { buildings: [{ data: GAME_IDS.wall, lvl: 10, cnt: 30 }] },
      {
        buildings: [
          { data: GAME_IDS.wall, lvl: 10, cnt: 6 },
          { data: GAME_IDS.wall, lvl: 11, cnt: 24 },
        ],
      },
    );

    expect(preview.levelChanges).toMatchObject([{ fromLevel: 10, toLevel: 11, count: 24 }]);
  });

  it('does not report the inputs of a merge as lost', () => {
    const preview = previewImport(
      { townHall: 16, buildings: [{ data: GAME_IDS.cannon, lvl: 21, cnt: 2 }] },
      { townHall: 16, buildings: [{ data: GAME_IDS.ricochetCannon, lvl: 1 }] },
    );

    expect(preview.netLevelCount).toBe(1);
  });

  it('does not report a timer whose finish time drifted as new', () => {
    const preview = previewImport(
      { buildings: [{ data: GAME_IDS.cannon, lvl: 9, timer: 5000 }] },
      { buildings: [{ data: GAME_IDS.cannon, lvl: 9, timer: 4884 }] },
    );

    expect(preview).toMatchObject({ addedTimers: [], movedTimers: [], removedTimers: [] });
  });

  it('reports the finish time that a potion changes', () => {
    const buildings = [{ data: GAME_IDS.cannon, lvl: 9, timer: 50_000 }];

    const preview = previewImport({ buildings }, { buildings, boosts: { builder_boost: 3600 } });

    expect(preview.movedTimers).toMatchObject([{ gameId: GAME_IDS.cannon }]);
  });

  it('counts a Builder Base unit that unlocks at level 17 as one level', () => {
    expect(previewImport({}, { units2: [{ data: 4000106, lvl: 17 }] }).netLevelCount).toBe(1);
  });

  it('keeps the next timer of a unit whose ended timer a newer profile confirmed', () => {
    const { state } = previewImport(
      {
        exportedAt: NOW - 5 * HOUR_MS,
        heroes: [{ data: GAME_IDS.barbarianKing, lvl: 30, timer: 60 }],
      },
      {
        exportedAt: NOW - HOUR_MS,
        heroes: [{ data: GAME_IDS.barbarianKing, lvl: 31, timer: 90_000 }],
      },
      { profileUpdatedAt: NOW },
    );

    expect(state.timers).toMatchObject([{ gameId: GAME_IDS.barbarianKing, level: 31 }]);
  });

  it('keeps a running job on the same builder', () => {
    const cannon = { data: GAME_IDS.cannon, lvl: 9, timer: 5000 };
    const mortar = { data: GAME_IDS.mortar, lvl: 3, timer: 900 };

    const { state } = previewImport({ buildings: [cannon] }, { buildings: [mortar, cannon] });

    expect(state.timers).toMatchObject([
      { gameId: GAME_IDS.mortar, workerIndex: 1 },
      { gameId: GAME_IDS.cannon, workerIndex: 0 },
    ]);
  });

  it.each([
    ['newer', NOW, 31],
    ['older', NOW - 2 * HOUR_MS, 30],
  ])(
    'takes a unit level from the newer source when the profile is %s',
    (_name, profileUpdatedAt, expectedLevel) => {
      const { state } = previewImport(
        { heroes: [{ data: GAME_IDS.barbarianKing, lvl: 31 }] },
        {
          exportedAt: NOW - HOUR_MS,
          heroes: [{ data: GAME_IDS.barbarianKing, lvl: 30, timer: 90_000 }],
        },
        { profileUpdatedAt },
      );

      expect(getLevel(state, GAME_IDS.barbarianKing)).toBe(expectedLevel);
    },
  );
});
