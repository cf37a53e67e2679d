import fc from 'fast-check';
import { createAchievement } from '../../../test/gameData';
import { getAchievementFraction, listPendingAchievements } from './achievement';

describe('listPendingAchievements', () => {
  it('puts the nearest to its next star first', () => {
    const achievements = [
      createAchievement({ name: 'Far', value: 0, target: 1 }),
      createAchievement({ name: 'Near', value: 990_000, target: 1_000_000 }),
      createAchievement({ name: 'Halfway', value: 5, target: 10 }),
    ];

    expect(listPendingAchievements(achievements).map(({ name }) => name)).toEqual([
      'Near',
      'Halfway',
      'Far',
    ]);
  });

  it('leaves out an achievement that is complete with one star', () => {
    expect(listPendingAchievements([createAchievement({ stars: 1, value: 2, target: 1 })])).toEqual(
      [],
    );
  });
});

describe('getAchievementFraction', () => {
  it('stays from 0 to 1 for any value and target', () => {
    fc.assert(
      fc.property(fc.integer(), fc.integer(), (value, target) => {
        const fraction = getAchievementFraction(createAchievement({ value, target }));
        return fraction >= 0 && fraction <= 1;
      }),
      { seed: 1, examples: [[0, 0]] },
    );
  });
});
