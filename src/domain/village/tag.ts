const TAG_CHARACTERS = '0289PYLQGRJCUV';
const MIN_TAG_LENGTH = 3;
const MAX_TAG_LENGTH = 12;

/** Whitespace, `#`, and the zero-width and direction marks that chat apps add around a tag. */
const IGNORED_CHARACTERS = /[\s#\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

export type TagResult = { ok: true; tag: string } | { ok: false; message: string };

export function normalizeTag(input: string): string {
  const characters = input.normalize('NFKC').replace(IGNORED_CHARACTERS, '');
  return `#${characters.toUpperCase().replaceAll('O', '0')}`;
}

/** Validates a player or clan tag that a player typed. */
export function parseTag(input: string): TagResult {
  const tag = normalizeTag(input);
  const characters = [...tag.slice(1)];
  if (characters.length === 0) {
    return { ok: false, message: 'Enter a tag, such as #2PQ8LYV90.' };
  }
  const invalidCharacter = characters.find((character) => !TAG_CHARACTERS.includes(character));
  if (invalidCharacter) {
    const allowed = [...TAG_CHARACTERS].join(' ');
    return { ok: false, message: `Tags never contain “${invalidCharacter}”. They use ${allowed}.` };
  }
  if (characters.length < MIN_TAG_LENGTH || characters.length > MAX_TAG_LENGTH) {
    return {
      ok: false,
      message: `A tag has ${MIN_TAG_LENGTH} to ${MAX_TAG_LENGTH} characters after the #.`,
    };
  }
  return { ok: true, tag };
}
