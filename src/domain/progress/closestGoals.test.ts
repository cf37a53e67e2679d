import { createNearlyMaxedState, HOUR_MS, NOW } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { createDefaultContext } from '../planner/planningContext';
import { listClosestGoals } from './closestGoals';

function listGoals(levels) {
  return listClosestGoals(
    createDefaultContext(createNearlyMaxedState({ townHall: 9, levels }), NOW),
    'home',
  );
}

describe('listClosestGoals', () => {
  it('orders items by their scheduled finish, with undated walls last', () => {
    const goals = listGoals({ [GAME_IDS.wall]: 9, [GAME_IDS.barbarian]: 5, [GAME_IDS.cannon]: 10 });

    expect(goals.map(({ item, finishesAt }) => [item.name, (finishesAt - NOW) / HOUR_MS])).toEqual([
      ['Cannon', 4.5],
      ['Barbarian', 8],
      ['Wall', Infinity],
    ]);
  });

  it('dates an area by its last item', () => {
    const [, lastItemGoal, areaGoal] = listGoals({ [GAME_IDS.cannon]: 10, [GAME_IDS.xBow]: 2 });

    expect(areaGoal).toEqual({
      area: 'defenses',
      item: null,
      remainingLevelCount: 2,
      finishesAt: lastItemGoal.finishesAt,
    });
  });

  it('is empty for a maxed base', () => {
    expect(listGoals({})).toEqual([]);
  });
});
