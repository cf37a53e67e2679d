import { openHistoryVillage } from '../../../test/history';
import { DAY_MS, HOUR_MS } from '../../../test/villages';
import { GAME_IDS } from '../../domain/catalog/gameIds';
import { undoLastChange } from '../villages/changeVillage';
import { logHelperMode, logPotion } from '../villages/loggingThunks';

const HOUR_SECONDS = 3600;

function createSections({ workHours = 240, cooldownHours = 0, ...jobFields } = {}) {
  return {
    buildings: [{ data: GAME_IDS.xBow, lvl: 4, timer: workHours * HOUR_SECONDS, ...jobFields }],
    helpers: [
      { data: GAME_IDS.buildersApprentice, lvl: 1, helper_cooldown: cooldownHours * HOUR_SECONDS },
    ],
  };
}

async function startHelperMission(sections = createSections()) {
  const village = await openHistoryVillage(sections);
  await village.startMission(null);
  village.advanceTime(HOUR_MS);
  const logHelper = (mode) =>
    village.runChange(logHelperMode(village.villageId, village.getState().timers[0], mode));
  return { ...village, logHelper };
}

describe('a helper mission', () => {
  it('counts a logged shift', async () => {
    const village = await startHelperMission();

    await village.logHelper('once');

    expect(await village.readMissionProgress()).toBe(1);
  });

  it.each([22, 3])(
    'counts a logged shift once when an import shows %i hours of cooldown',
    async (cooldownHours) => {
      const village = await startHelperMission();
      await village.logHelper('once');
      village.advanceTime(HOUR_MS);

      await village.importExport(createSections({ cooldownHours }));

      expect(await village.readMissionProgress()).toBe(1);
    },
  );

  it('counts a shift that only a new cooldown shows', async () => {
    const village = await startHelperMission();

    await village.importExport(createSections({ cooldownHours: 5 }));

    expect(await village.readMissionProgress()).toBe(1);
  });

  it('counts the shifts just before and after a work day ends as two', async () => {
    const village = await startHelperMission();
    await village.importExport(createSections({ cooldownHours: 1, helper_timer: 3000 }));
    village.advanceTime(2 * HOUR_MS);

    await village.importExport(createSections({ cooldownHours: 22 }));

    expect(await village.readMissionProgress()).toBe(2);
  });

  it('ignores a shift from before the mission that a second import still shows', async () => {
    const village = await startHelperMission(createSections({ cooldownHours: 20 }));

    await village.importExport(createSections({ cooldownHours: 19 }));

    expect(await village.readMissionProgress()).toBe(0);
  });

  it('counts daily shifts as they pass, with and without a change in between', async () => {
    const village = await startHelperMission();
    await village.logHelper('daily');

    village.advanceTime(2 * DAY_MS);
    await village.runChange(logPotion(village.villageId, 'builderPotion', 1));
    village.advanceTime(2 * DAY_MS);

    expect(await village.readMissionProgress()).toBe(5);
  });

  it('stops counting daily shifts when their job ends', async () => {
    const village = await startHelperMission(createSections({ workHours: 30 }));
    await village.logHelper('daily');

    village.advanceTime(9 * DAY_MS);

    expect(await village.readMissionProgress()).toBe(2);
  });

  it('keeps the worked shifts when the helper is removed', async () => {
    const village = await startHelperMission();
    await village.logHelper('daily');
    village.advanceTime(2 * DAY_MS);

    await village.logHelper('none');
    village.advanceTime(2 * DAY_MS);

    expect(await village.readMissionProgress()).toBe(3);
  });

  it.each([
    ['logged', (village) => village.logHelper('daily')],
    ['imported', (village) => village.importExport(createSections({ cooldownHours: 22 }))],
  ])('takes back a %s shift on Undo', async (_, addShift) => {
    const village = await startHelperMission();
    await addShift(village);

    await village.runChange(undoLastChange());

    expect(await village.readMissionProgress()).toBe(0);
  });
});
