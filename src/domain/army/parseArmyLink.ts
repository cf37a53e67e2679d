import { formatExactNumber } from '../../utils/formatNumber';
import type { ArmyContents, ParsedArmy } from './army';
import { decodeArmyCode } from './decodeArmyCode';

const MAX_INPUT_LENGTH = 10_000;
const LINK_PREFIX = 'https://link.clashofclans.com/en?action=CopyArmy&army=';

/** Markdown escapes, and the invisible marks that chat apps insert to wrap a long link. */
const IGNORED_CHARACTERS = /[\\\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

const OTHER_LINKS = [
  { pattern: /action=OpenPlayerProfile/i, target: 'a player profile' },
  { pattern: /action=OpenClanProfile/i, target: 'a clan' },
  { pattern: /action=OpenLayout/i, target: 'a base layout' },
];

export type ArmyLinkResult = { ok: true; army: ParsedArmy } | { ok: false; message: string };

/** `decodeURIComponent` would throw on a stray percent sign in the surrounding chat text. */
function decodePercentEscapes(text: string): string {
  return text.replace(/%([0-7][0-9a-f])/gi, (_escape, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

function isEmpty({ units, heroes, castleUnits }: ArmyContents): boolean {
  return units.length + heroes.length + castleUnits.length === 0;
}

function describeOtherText(text: string): string {
  if (text === '') {
    return 'Copy an army link first, then paste it here.';
  }
  const target = OTHER_LINKS.find(({ pattern }) => pattern.test(text))?.target;
  return target
    ? `That link opens ${target}, not an army.`
    : 'That is not an army link. An army link contains “action=CopyArmy”.';
}

/** Parses an army link within any text, or a bare army code. */
export function parseArmyLink(input: string): ArmyLinkResult {
  if (input.length > MAX_INPUT_LENGTH) {
    const limit = formatExactNumber(MAX_INPUT_LENGTH);
    return { ok: false, message: `That is over ${limit} characters. Copy only the army link.` };
  }
  const text = decodePercentEscapes(input).replace(IGNORED_CHARACTERS, '').trim();
  const isLink = /action=CopyArmy/i.test(text);
  const code = isLink ? (/army=([0-9a-z_-]*)/.exec(text)?.[1] ?? '') : text.toLowerCase();
  const contents = decodeArmyCode(code);
  if (!isLink && (isEmpty(contents) || contents.unparsedParts.length > 0)) {
    return { ok: false, message: describeOtherText(text) };
  }
  if (isEmpty(contents)) {
    return { ok: false, message: 'That army link has no units in it. Copy the whole link again.' };
  }
  return { ok: true, army: { ...contents, sourceLink: LINK_PREFIX + code } };
}
