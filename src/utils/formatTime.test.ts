import { DAY_MS, HOUR_MS, NOW } from '../../test/villages';
import { formatAge, formatDay, formatDuration } from './formatTime';

describe('formatDuration', () => {
  it.each([
    [-5, '0s'],
    [59, '59s'],
    [3660, '1h 1m'],
    [212_400, '2d 11h'],
    [691_260, '8d'],
  ])('formats %i seconds as %s', (seconds, expectedText) => {
    expect(formatDuration(seconds)).toBe(expectedText);
  });
});

describe('formatAge', () => {
  it('treats an instant after a clock that was set back as just now', () => {
    expect(formatAge(NOW + HOUR_MS, NOW)).toBe('just now');
  });
});

describe('formatDay', () => {
  it.each([
    [0, 'Today'],
    [1, 'Tomorrow'],
    [2, 'Sun'],
    [7, 'Jan 15'],
    [365, 'Jan 8, 2028'],
  ])('formats the day %i days ahead as %s', (dayOffset, expectedText) => {
    expect(formatDay(NOW + dayOffset * DAY_MS, NOW)).toBe(expectedText);
  });
});
