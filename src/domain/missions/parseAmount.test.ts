import fc from 'fast-check';
import { parseAmount } from './parseAmount';

describe('parseAmount', () => {
  it.each([
    '4100000',
    ' 4,100,000 ',
    '4.100.000',
    '4 100 000',
    '4’100’000',
    '41,00,000',
    '4.1M',
    '4,1 m',
    '4.1 million',
    '4100k',
    '.0041b',
    '４．１Ｍ',
    '٤١٠٠٠٠٠',
  ])('reads "%s" as 4,100,000', (text) => {
    expect(parseAmount(text, 'gold', 1)).toEqual({ ok: true, amount: 4_100_000 });
  });

  it.each([
    ['', 'Enter a whole number, such as 800000 or 1.5M.'],
    ['lots', 'Enter a whole number, such as 800000 or 1.5M.'],
    ['1.5', 'Enter a whole number, such as 800000 or 1.5M.'],
    ['-5', 'Enter a whole number, such as 800000 or 1.5M.'],
    ['0', 'Enter 1 or more.'],
    ['101b', 'Enter 100,000,000,000 or less.'],
    ['1,500k', 'That separator can be read two ways. Write the amount in full.'],
  ])('refuses "%s"', (text, message) => {
    expect(parseAmount(text, 'gold', 1)).toEqual({ ok: false, message });
  });

  it('limits helper shifts to 999', () => {
    expect(parseAmount('1000', null, 1)).toEqual({ ok: false, message: 'Enter 999 or less.' });
  });

  it('reads back an amount in the format of any locale', () => {
    const locales = fc.constantFrom('en-US', 'de-DE', 'de-CH', 'fr-FR', 'en-IN', 'ar-EG', 'fa-IR');
    fc.assert(
      fc.property(fc.nat(), locales, (amount, locale) => {
        expect(parseAmount(amount.toLocaleString(locale), 'gold', 0)).toEqual({ ok: true, amount });
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('returns a message or an integer within the limits for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0019.,kmbe -') }), (text) => {
        const { ok, amount, message } = parseAmount(text, 'gold', 1);

        expect(
          ok ? Number.isInteger(amount) && amount >= 1 && amount <= 1e11 : message.length > 0,
        ).toBe(true);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
