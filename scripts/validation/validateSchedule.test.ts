import { GAME_IDS } from '../../src/domain/catalog/gameIds';
import { createDefaultContext } from '../../src/domain/planner/planningContext';
import { getSchedule } from '../../src/domain/schedule/buildSchedule';
import { createNearlyMaxedState, NOW } from '../../test/villages';
import { validateSchedule } from './validateSchedule';

const state = createNearlyMaxedState({
  townHall: 3,
  builderCount: 1,
  levels: { [GAME_IDS.laboratory]: 0, [GAME_IDS.mortar]: 0, [GAME_IDS.barbarian]: 1 },
});
const schedule = getSchedule(createDefaultContext(state, NOW), 'home');

function validateEdited(gameId, editEntry) {
  const lanes = schedule.lanes.map((lane) => ({
    ...lane,
    planned: lane.planned.flatMap((entry) =>
      entry.upgrade.item.gameId === gameId ? editEntry(entry) : entry,
    ),
  }));
  return validateSchedule(state.structures, { ...schedule, lanes }).join();
}

function startNow(entry) {
  return { ...entry, startsAt: NOW, finishesAt: NOW + entry.finishesAt - entry.startsAt };
}

describe('validateSchedule', () => {
  it.each([
    ['free worker', GAME_IDS.mortar, startNow],
    ['facility level', GAME_IDS.barbarian, startNow],
    ['duration', GAME_IDS.mortar, (entry) => ({ ...entry, finishesAt: entry.finishesAt - 1000 })],
    ['incomplete', GAME_IDS.mortar, () => []],
  ])(
    'reports "%s" for a schedule edited to break that rule',
    (expectedViolation, gameId, editEntry) => {
      expect(validateEdited(gameId, editEntry)).toContain(expectedViolation);
    },
  );
});
