const COMPACT_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

/** Formats 800000 as "800,000", with the device's separators. */
export function formatExactNumber(value: number): string {
  return value.toLocaleString();
}

/** Formats 1280000000 as "1.28B". Hermes has no compact notation on iOS. */
export function formatCompactNumber(value: number): string {
  const rounded = Number(value.toPrecision(3));
  const unit = COMPACT_UNITS.find(({ size }) => Math.abs(rounded) >= size);
  return unit ? `${rounded / unit.size}${unit.suffix}` : String(rounded);
}

/** Formats a value from 0 to 100. Nothing below 100 rounds up to it. */
export function formatPercent(percent: number, fractionDigits = 0): string {
  const highestIncomplete = 100 - 10 ** -fractionDigits;
  return `${(percent < 100 ? Math.min(percent, highestIncomplete) : 100).toFixed(fractionDigits)}%`;
}

/** Formats a difference as "+28", "−1.2" or "0". */
export function formatSignedNumber(value: number, fractionDigits = 0): string {
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  if (Number(magnitude) === 0) {
    return '0';
  }
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

/** Formats a count with its noun, such as "1 builder" or "2 builders". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatExactNumber(count)} ${count === 1 ? singular : plural}`;
}
