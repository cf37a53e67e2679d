import fc from 'fast-check';
import { createRange } from '../../utils/collections';
import { calculatePercentAxis, downsampleValues, SECTION_COUNT } from './chartScale';

describe('calculatePercentAxis', () => {
  it('labels 78.1% to 84% as 78, 81 and 84', () => {
    expect(calculatePercentAxis([78.1, 84])).toEqual({ min: 78, step: 3 });
  });

  it('holds every percent without leaving 0 to 100', () => {
    fc.assert(
      fc.property(
        fc.array(
          fc.nat(10_000).map((value) => value / 100),
          { minLength: 1, maxLength: 3 },
        ),
        (percents) => {
          const { min, step } = calculatePercentAxis(percents);
          const bounds = [
            0,
            min,
            Math.min(...percents),
            Math.max(...percents),
            min + SECTION_COUNT * step,
            100,
          ];

          expect(bounds).toEqual([...bounds].sort((first, second) => first - second));
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('downsampleValues', () => {
  it('keeps both ends of three years of days', () => {
    const values = downsampleValues(createRange(1096));

    expect([values.length, values[0], values.at(-1)]).toEqual([120, 0, 1095]);
  });
});
