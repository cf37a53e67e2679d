import { createWar } from '../../../test/gameData';
import { DAY_MS, HOUR_MS, NOW } from '../../../test/villages';
import { describeWarStatus, formatRank } from './warLabels';

describe('describeWarStatus', () => {
  it('counts a preparation day down to the start of the battle', () => {
    const war = createWar({ state: 'preparation', startsAt: NOW + HOUR_MS });

    expect(describeWarStatus(war, NOW)).toBe('Preparation · 1h left');
  });

  it('names no winner for a cached war whose time has run out', () => {
    expect(describeWarStatus(createWar(), NOW + DAY_MS)).toBe('Ended · score not final');
  });
});

describe('formatRank', () => {
  it('adds the English suffix', () => {
    expect([1, 2, 3, 4, 11, 12, 21].map(formatRank).join()).toBe('1st,2nd,3rd,4th,11th,12th,21st');
  });
});
