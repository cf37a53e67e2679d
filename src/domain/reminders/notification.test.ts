import fc from 'fast-check';
import { HOUR_MS, NOW } from '../../../test/villages';
import { createRange } from '../../utils/collections';
import { choosePendingNotifications } from './notification';

const createDaily = (count) =>
  createRange(count).map((index) => ({ type: 'daily', id: `daily-${index}` }));
const createDated = (hours) =>
  hours.map((hour) => ({ type: 'date', firesAt: NOW + hour * HOUR_MS }));

describe('choosePendingNotifications', () => {
  it('fills at most 64 slots with the earliest future dates', () => {
    const hoursArbitrary = fc.uniqueArray(fc.integer({ min: -50, max: 400 }), {
      maxLength: 240,
      size: 'max',
    });
    fc.assert(
      fc.property(fc.nat(60), hoursArbitrary, (dailyCount, hours) => {
        const futureHours = hours
          .filter((hour) => hour > 0)
          .sort((first, second) => first - second);

        const pending = choosePendingNotifications(
          createDaily(dailyCount),
          createDated(hours),
          NOW,
        );

        const dated = pending.filter(({ type }) => type === 'date');
        expect(pending).toHaveLength(Math.min(64, dailyCount + futureHours.length));
        expect(dated).toEqual(createDated(futureHours.slice(0, dated.length)));
      }),
      { seed: 1 },
    );
  });

  it('keeps 24 slots for dates when 20 villages have three session times each', () => {
    const pending = choosePendingNotifications(createDaily(60), createDated(createRange(100)), NOW);

    expect(pending.filter(({ type }) => type === 'date')).toHaveLength(24);
  });

  it('drops a date that iOS would truncate into the past', () => {
    expect(choosePendingNotifications([], [{ type: 'date', firesAt: NOW + 900 }], NOW)).toEqual([]);
  });
});
