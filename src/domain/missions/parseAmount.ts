import { formatExactNumber } from '../../utils/formatNumber';
import type { MissionCurrency } from './mission';

const MAX_SHIFT_COUNT = 999;
const MAX_RESOURCE_AMOUNT = 100_000_000_000;

const EXPONENT_BY_SUFFIX = new Map([
  ['k', 3],
  ['thousand', 3],
  ['m', 6],
  ['mil', 6],
  ['million', 6],
  ['b', 9],
  ['billion', 9],
]);

/** Spaces and apostrophes group digits. Direction marks come with pasted text. */
const IGNORED_CHARACTERS = /[\s'’\u200B-\u200F]/g;
/** The digits of Arabic and Persian keyboards. A digit's value is the last four bits of its code. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const ARABIC_SEPARATORS = /[\u066B\u066C]/g;

/** Such as "1500000", "1,500,000", "1.500.000" or "15,00,000". */
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([.,]\d{2,3})*[.,]\d{3})$/;
/** Such as "1.5m" or "1,5m". */
const SHORT_NUMBER = /^(\d+|\d*[.,]\d+)([a-z]+)$/;
/** "1,500k" is 1,500 in some countries and 1,500,000 in others. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}[a-z]+$/;

export type AmountResult = { ok: true; amount: number } | { ok: false; message: string };

function normalizeAmount(input: string): string {
  return input
    .normalize('NFKC')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_SEPARATORS, ',');
}

/** Returns NaN for text that is not a number. */
function convertAmount(text: string): number {
  if (WHOLE_NUMBER.test(text)) {
    return Number(text.replace(/[.,]/g, ''));
  }
  const [, digits = '', suffix = ''] = SHORT_NUMBER.exec(text) ?? [];
  const exponent = EXPONENT_BY_SUFFIX.get(suffix);
  // Parsing the exponent avoids the rounding error of a multiplication, as in 4.1 * 1e6.
  return exponent === undefined ? NaN : Number(`${digits.replace(',', '.')}e${exponent}`);
}

/** Validates a typed amount of `currency`, or a number of helper shifts when `currency` is null. */
export function parseAmount(
  input: string,
  currency: MissionCurrency | null,
  minAmount: number,
): AmountResult {
  const text = normalizeAmount(input);
  const amount = convertAmount(text);
  const maxAmount = currency ? MAX_RESOURCE_AMOUNT : MAX_SHIFT_COUNT;
  if (amount > maxAmount) {
    return { ok: false, message: `Enter ${formatExactNumber(maxAmount)} or less.` };
  }
  if (!Number.isInteger(amount)) {
    return {
      ok: false,
      message: `Enter a whole number, such as ${currency ? '800000 or 1.5M' : '7'}.`,
    };
  }
  if (AMBIGUOUS_NUMBER.test(text)) {
    return { ok: false, message: 'That separator can be read two ways. Write the amount in full.' };
  }
  return amount < minAmount
    ? { ok: false, message: `Enter ${minAmount} or more.` }
    : { ok: true, amount };
}
