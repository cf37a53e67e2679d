import fc from 'fast-check';
import { createAchievement } from '../../../test/gameData';
import { DAY_MS, NOW } from '../../../test/villages';
import { mergeAchievements } from './mergeAchievements';

const PENDING = createAchievement({ stars: 1, value: 100, target: 150, completedAt: null });
const COMPLETE = createAchievement({ stars: 3, value: 1004, target: 1000 });

describe('mergeAchievements', () => {
  it('invents no date for what the first refresh shows', () => {
    expect(mergeAchievements([], [COMPLETE], NOW)).toEqual({
      achievements: [{ ...COMPLETE, completedAt: null }],
      logEntries: [],
    });
  });

  it('logs each of two new stars', () => {
    expect(mergeAchievements([PENDING], [COMPLETE], NOW).logEntries).toMatchObject([
      { name: 'War Hero', starNumber: 2, seenAt: NOW },
      { name: 'War Hero', starNumber: 3, seenAt: NOW },
    ]);
  });

  it('keeps the date on which a completion was first seen', () => {
    const { achievements } = mergeAchievements([PENDING], [COMPLETE], NOW);

    expect(
      mergeAchievements(achievements, [COMPLETE], NOW + DAY_MS).achievements[0].completedAt,
    ).toBe(NOW);
  });

  it('logs every star above the first report once, in whatever order reports arrive', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(3), { minLength: 1 }), (starCounts) => {
        let stored = [];
        const loggedNumbers = [];
        for (const stars of starCounts) {
          const merged = mergeAchievements(stored, [createAchievement({ stars })], NOW);
          stored = merged.achievements;
          loggedNumbers.push(...merged.logEntries.map(({ starNumber }) => starNumber));
        }

        expect(loggedNumbers).toEqual([1, 2, 3].slice(starCounts[0], Math.max(...starCounts)));
      }),
      { seed: 1 },
    );
  });
});
