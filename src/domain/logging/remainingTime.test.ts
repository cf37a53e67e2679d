import { HOUR_MS } from '../../../test/villages';
import { formatRemainingTime, parseRemainingTime } from './remainingTime';

describe('parseRemainingTime', () => {
  it('accepts empty fields and more than 24 hours', () => {
    expect(parseRemainingTime({ days: '', hours: ' 36', minutes: '' })).toEqual({
      ok: true,
      remainingMs: 36 * HOUR_MS,
    });
  });

  it.each([
    ['1,5', 'whole numbers'],
    ['0', '1 minute to 30 days'],
    ['31', '1 minute to 30 days'],
  ])('refuses %j days', (days, expectedCause) => {
    expect(parseRemainingTime({ days, hours: '', minutes: '' }).message).toContain(expectedCause);
  });
});

describe('formatRemainingTime', () => {
  it('rounds up to a whole minute', () => {
    expect(formatRemainingTime(26 * HOUR_MS + 1)).toEqual({ days: '1', hours: '2', minutes: '1' });
  });
});
