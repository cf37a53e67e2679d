import fc from 'fast-check';
import { GAME_IDS } from '../catalog/gameIds';
import { armySchema } from './army';
import { listWeightTargets } from './armyPriorities';
import { getDefaultArmyName } from './armySummary';
import { parseArmyLink } from './parseArmyLink';

const PREFIX = 'https://link.clashofclans.com/en?action=CopyArmy&army=';
const CODE = 'h0p0e0_1-2m1e4i1x8d1x5u10x0-2x3s3x2';

function parseCode(code: string) {
  return parseArmyLink(PREFIX + code).army;
}

describe('parseArmyLink', () => {
  it('fault 27: decodes a link with only troops', () => {
    expect(parseCode('u7x1-4x8').units).toEqual([
      { gameId: GAME_IDS.archer, count: 7 },
      { gameId: GAME_IDS.dragon, count: 4 },
    ]);
  });

  it('fault 27: decodes a link with only spells', () => {
    expect(parseCode('s4x5').units).toEqual([{ gameId: GAME_IDS.freezeSpell, count: 4 }]);
  });

  it('fault 28: skips the empty entry after a trailing dash', () => {
    expect(parseCode('h1-u7x1-')).toMatchObject({
      heroes: [{ gameId: GAME_IDS.archerQueen }],
      units: [{ gameId: GAME_IDS.archer, count: 7 }],
      unparsedParts: [],
    });
  });

  it('fault 29: keeps a three-digit count', () => {
    expect(parseCode('u240x2').units).toEqual([{ gameId: GAME_IDS.goblin, count: 240 }]);
  });

  it('fault 29: reports an unknown section and decodes the others', () => {
    expect(parseCode('u7x1z3x1-4x2s4x5')).toMatchObject({
      units: [{ gameId: GAME_IDS.archer }, { gameId: GAME_IDS.freezeSpell }],
      unparsedParts: ['z3x1-4x2'],
    });
  });

  it('fault 29: reports a cut-off entry', () => {
    expect(parseCode('u7x1-4x').unparsedParts).toEqual(['4x']);
  });

  it('fault 29: keeps an id that the catalog lacks', () => {
    expect(parseCode('u3x900').units).toEqual([{ gameId: 4_000_900, count: 3 }]);
  });

  it('adds the counts of a repeated id', () => {
    expect(parseCode('u7x1-2x1').units).toEqual([{ gameId: GAME_IDS.archer, count: 9 }]);
  });

  it('reads 0 as an id of a hero, a pet and equipment', () => {
    expect(parseCode('h0p0e0_1').heroes).toEqual([
      {
        gameId: GAME_IDS.barbarianKing,
        isAirMode: false,
        petId: GAME_IDS.lassi,
        equipmentIds: [90_000_000, 90_000_001],
      },
    ]);
  });

  it('reads the air mode of a hero without a pet', () => {
    expect(parseCode('h2m1e4').heroes).toMatchObject([{ isAirMode: true, petId: null }]);
  });

  it('separates Clan Castle units from the player’s own', () => {
    expect(parseCode(CODE).castleUnits).toEqual([
      { gameId: GAME_IDS.dragon, count: 1 },
      { gameId: GAME_IDS.freezeSpell, count: 1 },
    ]);
  });

  it.each([
    ['chat text with a percent sign', `100% triple: ${PREFIX}${CODE}. Good luck`],
    ['a Markdown link', `[Army](${PREFIX.replace('&', '\\&')}${CODE.replace('_', '\\_')}),`],
    ['an HTML entity', PREFIX.replace('&', '&amp;') + CODE],
    ['the app scheme', `clashofclans://action=CopyArmy&army=${CODE}`],
    ['swapped parameters', `https://link.clashofclans.com/?army=${CODE}&action=CopyArmy`],
    ['a percent-encoded URL', encodeURIComponent(PREFIX + CODE)],
    ['zero-width spaces', PREFIX + CODE.replaceAll('-', '-\u200B')],
    ['a bare code', ` ${CODE}\n`],
    ['a bare code that the keyboard capitalized', CODE.replace('h', 'H')],
  ])('gives the same army for %s', (_variant, input) => {
    expect(parseArmyLink(input)).toEqual({ ok: true, army: parseCode(CODE) });
  });

  it.each([
    ['empty text', ' ', 'Copy an army link first'],
    ['a word made of section letters', 'dish', 'not an army link'],
    ['a link without a code', PREFIX, 'has no units'],
    ['a profile link', 'https://link.clashofclans.com/?action=OpenPlayerProfile', 'player profile'],
    ['a layout link', 'https://link.clashofclans.com/?action=OpenLayout&id=TH9', 'base layout'],
    ['oversized text', 'x'.repeat(10_001), 'over 10,000 characters'],
  ])('refuses %s and names the cause', (_variant, input, expectedMessage) => {
    expect(parseArmyLink(input)).toEqual({
      ok: false,
      message: expect.stringContaining(expectedMessage),
    });
  });

  it('returns a storable army or a message for any mutation of a link', () => {
    const link = PREFIX + CODE;
    const insertion = fc.oneof(
      fc.stringMatching(/^[0-9hidusxmpe_%-]{0,8}$/),
      fc.string({ unit: 'binary' }),
    );
    const mutation = fc.tuple(fc.nat(link.length), fc.nat(4), insertion);
    fc.assert(
      fc.property(fc.array(mutation, { maxLength: 4 }), (mutations) => {
        let text = link;
        for (const [index, deletedCount, inserted] of mutations) {
          text = text.slice(0, index) + inserted + text.slice(index + deletedCount);
        }
        const { ok, army, message } = parseArmyLink(text);
        if (!ok) {
          return message.length > 0;
        }
        const stored = armySchema.parse({ ...army, id: 'army', name: getDefaultArmyName(army) });
        return listWeightTargets(stored).every(({ item }) => item.levels.length > 0);
      }),
      { seed: 27, numRuns: 1000 },
    );
  });
});
