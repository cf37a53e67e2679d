import { createTestState, NOW } from '../../../test/villages';
import { buildProgressSeries, calculateGain } from './progressSeries';

const RECORD = { village: { importUpdatedAt: NOW }, state: createTestState() };

function createDay(date, percentHome, townHall = 12) {
  return { date, percentHome, percentBuilder: 0, townHall, builderHall: 0, importUpdatedAt: NOW };
}

const listDates = (storedDays, now) =>
  buildProgressSeries(storedDays, RECORD, now, '').map(({ date }) => date);

describe('buildProgressSeries', () => {
  it('has one point for the 25-hour day on which daylight saving ends', () => {
    const dates = listDates([createDay('2027-10-30', 50)], Date.parse('2027-11-01T00:10+01:00'));

    expect(dates).toEqual(['2027-10-30', '2027-10-31', '2027-11-01']);
  });

  it('ends today when a time zone further east has stored tomorrow', () => {
    const storedDays = [createDay('2027-01-07', 50), createDay('2027-01-09', 51)];

    expect(listDates(storedDays, NOW)).toEqual(['2027-01-07', '2027-01-08']);
  });

  it('keeps the last stored day when a restore brings back an older export', () => {
    const storedDays = [{ ...createDay('2027-01-07', 50), importUpdatedAt: NOW + 1 }];

    expect(buildProgressSeries(storedDays, RECORD, NOW, '')[0].percentHome).toBe(50);
  });

  it('shows today alone when the clock precedes the whole history', () => {
    expect(listDates([createDay('2027-03-01', 50)], NOW)).toEqual(['2027-01-08']);
  });
});

describe('calculateGain', () => {
  it('subtracts the first percent from the last', () => {
    const series = [
      createDay('2027-01-06', 78),
      createDay('2027-01-07', 80),
      createDay('2027-01-08', 84),
    ];

    expect(calculateGain(series, 'home').percent).toBe(6);
  });

  it('measures from the first day at the current hall', () => {
    const series = [
      createDay('2027-01-06', 99, 11),
      createDay('2027-01-07', 80),
      createDay('2027-01-08', 81),
    ];

    expect(calculateGain(series, 'home').percent).toBe(1);
  });
});
