import fc from 'fast-check';
import { DAY_MS, NOW } from '../../../test/villages';
import { createAvailabilityLookup } from './availability';

const WAKING_HOURS = { type: 'wakingHours', startMinute: 7 * 60, endMinute: 23 * 60 };
const NIGHT_HOURS = { type: 'wakingHours', startMinute: 18 * 60, endMinute: 2 * 60 };
const CHECK_INS = { type: 'checkIns', minutes: [21 * 60, 8 * 60] };

describe('createAvailabilityLookup', () => {
  it.each([
    [
      'keeps an instant within waking hours',
      WAKING_HOURS,
      '2027-01-09T22:59+01:00',
      '2027-01-09T22:59+01:00',
    ],
    ['waits for the morning', WAKING_HOURS, '2027-01-09T23:01+01:00', '2027-01-10T07:00+01:00'],
    [
      'follows waking hours past midnight',
      NIGHT_HOURS,
      '2027-01-10T01:30+01:00',
      '2027-01-10T01:30+01:00',
    ],
    ['waits for the next check-in', CHECK_INS, '2027-01-09T08:01+01:00', '2027-01-09T21:00+01:00'],
    [
      'keeps local time when daylight saving starts',
      CHECK_INS,
      '2027-03-27T22:00+01:00',
      '2027-03-28T08:00+02:00',
    ],
    [
      'keeps local time when daylight saving ends',
      CHECK_INS,
      '2027-10-30T22:00+02:00',
      '2027-10-31T08:00+01:00',
    ],
  ])('%s', (_name, availability, instant, expectedInstant) => {
    expect(createAvailabilityLookup(availability, NOW)(Date.parse(instant))).toBe(
      Date.parse(expectedInstant),
    );
  });

  it('agrees with a search of the neighboring days throughout a year', () => {
    const minutes = [10, 23 * 60 + 20, 23 * 60 + 50];
    const getAvailableAt = createAvailabilityLookup(
      { type: 'checkIns', minutes },
      NOW + 180 * DAY_MS,
    );
    fc.assert(
      fc.property(fc.integer({ min: NOW + 180 * DAY_MS, max: NOW + 545 * DAY_MS }), (instant) => {
        const checkIns = [...minutes, 24 * 60 + minutes[0]].map((minute) =>
          new Date(instant).setHours(0, minute, 0, 0),
        );

        expect(getAvailableAt(instant)).toBe(checkIns.find((checkInAt) => checkInAt >= instant));
      }),
      { seed: 9, numRuns: 1000 },
    );
  });
});
