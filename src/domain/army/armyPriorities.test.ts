import fc from 'fast-check';
import { catalog, getItem } from '../catalog/catalog';
import { GAME_IDS } from '../catalog/gameIds';
import { getWeight } from '../planner/priority';
import { PLAYSTYLES } from '../village/village';
import { applyWeightRaises, listWeightRaises, listWeightTargets } from './armyPriorities';
import { decodeArmyCode } from './decodeArmyCode';

function getTargetWeights(code: string) {
  const targets = listWeightTargets(decodeArmyCode(code));
  return Object.fromEntries(targets.map(({ item, weight }) => [item.name, weight]));
}

describe('listWeightTargets', () => {
  it('ranks the main troop above a single support troop', () => {
    expect(getTargetWeights('u10x8-1x1')).toEqual({ Dragon: 10, Archer: 9 });
  });

  it('gives a super troop’s weight to its base troop', () => {
    expect(getTargetWeights('u1x0-40x26')).toEqual({ Barbarian: 10 });
  });

  it('includes a squad and its members', () => {
    expect(getTargetWeights('u8x199')).toEqual({ 'Balloon Squad': 10, Balloon: 10 });
  });

  it('includes heroes and pets but not equipment', () => {
    expect(getTargetWeights('h0p0e0_1')).toEqual({ 'Barbarian King': 9, 'L.A.S.S.I': 9 });
  });

  it('skips Clan Castle units, event troops and unknown ids', () => {
    expect(getTargetWeights('i1x8d1x2u2x167-3x900')).toEqual({});
  });
});

describe('applyWeightRaises', () => {
  it('never lowers a weight', () => {
    const troopIds = catalog.items
      .filter(({ kind }) => kind === 'troop')
      .map(({ gameId }) => gameId);
    const units = fc.array(
      fc.record({ gameId: fc.constantFrom(...troopIds), count: fc.integer({ min: 1, max: 50 }) }),
    );
    fc.assert(
      fc.property(units, fc.constantFrom(...PLAYSTYLES), (otherUnits, playstyle) => {
        const army = { units: [{ gameId: GAME_IDS.archer, count: 1 }, ...otherUnits], heroes: [] };
        const before = {
          playstyle,
          priorities: [{ category: 'lab', gameId: GAME_IDS.archer, weight: 10 }],
        };
        const priorities = applyWeightRaises(before.priorities, listWeightRaises(army, before));
        return troopIds
          .map(getItem)
          .every((item) => getWeight(item, { playstyle, priorities }) >= getWeight(item, before));
      }),
      { seed: 8 },
    );
  });
});
