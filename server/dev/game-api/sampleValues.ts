import { hash } from 'node:crypto';

const TAG_CHARACTERS = '0289PYLQGRJCUV';

/** Returns an integer from `min` to `max` that depends only on `seed`. */
export function pickInteger(seed: string, min: number, max: number): number {
  return min + (hash('sha256', seed, 'buffer').readUInt32BE() % (max - min + 1));
}

export function createTag(seed: string): string {
  const characters = Array.from({ length: 8 }, (_, index) =>
    TAG_CHARACTERS.charAt(pickInteger(`${seed} ${index}`, 1, TAG_CHARACTERS.length - 1)),
  );
  return `#${characters.join('')}`;
}

/** Formats an instant as the game does: `20230528T082208.000Z`. */
export function formatTimestamp(instant: number): string {
  return new Date(instant).toISOString().replace(/[-:]/g, '');
}
