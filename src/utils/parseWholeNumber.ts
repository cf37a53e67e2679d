/** Parses a typed count, where an empty field is 0. Returns null for anything else. */
export function parseWholeNumber(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  return /^\d*$/.test(digits) ? Number(digits) : null;
}
