import { formatCompactNumber, formatPercent, formatSignedNumber } from './formatNumber';

describe('formatCompactNumber', () => {
  it.each([
    [0, '0'],
    [999, '999'],
    [480_000, '480K'],
    [999_999, '1M'],
    [28_500_000, '28.5M'],
    [1_284_000_000, '1.28B'],
  ])('formats %i as %s', (value, expectedText) => {
    expect(formatCompactNumber(value)).toBe(expectedText);
  });
});

describe('formatPercent', () => {
  it.each([
    [99.96, 0, '99%'],
    [99.96, 1, '99.9%'],
    [100, 0, '100%'],
    [83.6, 0, '84%'],
  ])('formats %f with %i digits as %s', (percent, digitCount, expectedText) => {
    expect(formatPercent(percent, digitCount)).toBe(expectedText);
  });
});

describe('formatSignedNumber', () => {
  it('gives a value that rounds to zero no sign', () => {
    expect(formatSignedNumber(-0.01, 1)).toBe('0');
  });
});
