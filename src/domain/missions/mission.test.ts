import { createNearlyMaxedState, DAY_MS, NOW } from '../../../test/villages';
import { getNextMidnight } from '../../utils/nextMidnight';
import { GAME_IDS } from '../catalog/gameIds';
import { createDefaultContext } from '../planner/planningContext';
import { findEndDateProblem, getMissionStatus, getMissionTitle } from './mission';
import { listMissionPresets } from './missionPresets';

describe('getMissionStatus', () => {
  it.each([
    ['active', 6, NOW + 1],
    ['expired', 6, NOW],
    ['completed', 7, NOW + 1],
    ['completed', 7, NOW],
  ])('is %s with %i of 7 and an end at %i', (expectedStatus, progress, endsAt) => {
    expect(getMissionStatus({ progress, target: 7, endsAt }, NOW)).toBe(expectedStatus);
  });
});

describe('getNextMidnight', () => {
  it('is the local midnight after a 23-hour day', () => {
    expect(getNextMidnight(Date.parse('2027-03-28T00:30+01:00'))).toBe(
      Date.parse('2027-03-29T00:00+02:00'),
    );
  });
});

describe('findEndDateProblem', () => {
  it.each([
    [-1, 'Pick today or a later day.'],
    [0, null],
    [365, null],
    [366, 'A mission lasts a year at most.'],
  ])('for a last day %i days from today is %s', (dayOffset, expectedProblem) => {
    expect(findEndDateProblem(getNextMidnight(NOW + dayOffset * DAY_MS), NOW)).toBe(
      expectedProblem,
    );
  });
});

describe('getMissionTitle', () => {
  it('does not round a target', () => {
    expect(getMissionTitle({ currency: 'gold', target: 1_234_000 })).toBe('Invest 1,234,000 Gold');
  });
});

describe('listMissionPresets', () => {
  it('offers a daily shift for the one helper and the cost of the one upgrade left', () => {
    const state = createNearlyMaxedState({ townHall: 9, levels: { [GAME_IDS.cannon]: 10 } });

    expect(listMissionPresets(createDefaultContext(state, NOW)).map(getMissionTitle)).toEqual([
      'Use 7 helper shifts',
      'Invest 500K Gold',
    ]);
  });
});
