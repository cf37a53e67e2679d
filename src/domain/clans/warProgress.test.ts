import { createWar, createWarMember } from '../../../test/gameData';
import { DAY_MS, NOW } from '../../../test/villages';
import { findBestAttack, getWarState, listOpenBases, listPendingAttackers } from './warProgress';

describe('getWarState', () => {
  it.each([
    ['preparation', -1, 'preparation'],
    ['preparation', 0, 'battle'],
    ['preparation', DAY_MS, 'ended'],
    ['battle', -1, 'battle'],
    ['ended', 0, 'ended'],
  ])('reads a cached %s, %i ms into the battle day, as %s', (state, elapsedMs, expectedState) => {
    const war = createWar({ state, startsAt: NOW, endsAt: NOW + DAY_MS });

    expect(getWarState(war, NOW + elapsedMs)).toBe(expectedState);
  });
});

describe('findBestAttack', () => {
  it('prefers stars, then destruction', () => {
    const members = [
      createWarMember(1, '#222', 'One star', [['#UUU', 1, 99]]),
      createWarMember(2, '#888', 'Low two stars', [['#UUU', 2, 51]]),
      createWarMember(3, '#999', 'High two stars', [
        ['#UUU', 2, 70],
        ['#VVV', 3, 100],
      ]),
    ];

    expect(findBestAttack({ members }, '#UUU').attack).toMatchObject({
      stars: 2,
      destructionPct: 70,
    });
  });
});

describe('listPendingAttackers', () => {
  it('lists the members with an unused attack', () => {
    expect(listPendingAttackers(createWar())).toMatchObject([{ name: 'Northwatch' }]);
  });
});

describe('listOpenBases', () => {
  it('leaves out a three-starred base', () => {
    expect(listOpenBases(createWar())).toMatchObject([{ name: 'Vesper' }]);
  });
});
