import { createNearlyMaxedState, DAY_MS, HOUR_MS, NOW } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { createDefaultContext } from '../planner/planningContext';
import { getSchedule } from './buildSchedule';
import { buildScheduleWeek, countWeeks } from './scheduleWeek';
import { buildWeekBars } from './weekBars';

describe('buildScheduleWeek', () => {
  // Air Defense 17 costs 28,500,000 Gold and takes 14 days.
  const state = createNearlyMaxedState({ townHall: 19, levels: { [GAME_IDS.airDefense]: 16 } });
  const schedule = getSchedule(createDefaultContext(state, NOW), 'home');

  it('counts the weeks up to the last finish', () => {
    expect(countWeeks(schedule)).toBe(3);
  });

  it('charges an upgrade only to the week in which it starts', () => {
    expect([0, 1].map((weekIndex) => buildScheduleWeek(schedule, weekIndex).costs[0].cost)).toEqual(
      [28_500_000, 0],
    );
  });

  it('shows an upgrade in every week that it spans', () => {
    expect(buildScheduleWeek(schedule, 1).lanes[0].entries).toMatchObject([
      { target: { gameId: GAME_IDS.airDefense, level: 17 } },
    ]);
  });
});

describe('buildWeekBars', () => {
  const week = { startsAt: 0, endsAt: 7 * DAY_MS };

  it('clips a bar to the week', () => {
    expect(buildWeekBars([{ startsAt: -DAY_MS, finishesAt: 9 * DAY_MS }], week)).toMatchObject([
      { offset: 0, width: 1 },
    ]);
  });

  it('joins short neighbors and leaves a long upgrade its own bar', () => {
    const entries = [
      { startsAt: 0, finishesAt: HOUR_MS },
      { startsAt: HOUR_MS, finishesAt: 2 * HOUR_MS },
      { startsAt: 2 * HOUR_MS, finishesAt: 3 * DAY_MS },
    ];

    expect(buildWeekBars(entries, week).map((bar) => bar.entries.length)).toEqual([2, 1]);
  });
});
