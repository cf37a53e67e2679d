/** Replaces spaces with no-break spaces, so that a phrase such as "to 17" stays on one line. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
