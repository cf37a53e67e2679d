import fc from 'fast-check';
import { villageStateArbitrary } from '../../../test/arbitraries';
import { createExportText, exportState, parseExportText } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { parseVillageExport } from './parseVillageExport';

const TEXT = createExportText({ buildings: [{ data: GAME_IDS.cannon, lvl: 12, timer: 3600 }] });

describe('parseVillageExport', () => {
  it.each([
    ['chat text', `Here is my village :} {really}\n${TEXT}\nThanks!`],
    ['a code fence', `\`\`\`json\n${TEXT}\n\`\`\``],
    ['a byte order mark', `\uFEFF${TEXT}`],
    ['a closing brace after it', `${TEXT} :-}`],
  ])('fault 7: ignores %s around the export', (_name, input) => {
    expect(parseExportText(input)).toEqual(parseExportText(TEXT));
  });

  it.each([
    ['indentation and CRLF', JSON.stringify(JSON.parse(TEXT), null, 2).replaceAll('\n', '\r\n')],
    ['typographic quotes', TEXT.replace(/"([^"]*)"/g, '“$1”')],
    ['lines wrapped inside values', TEXT.replace(/(.{17})/g, '$1\n')],
    ['no-break spaces', TEXT.replaceAll(',', ',\u00A0')],
  ])('reads an export with %s', (_name, input) => {
    expect(parseExportText(input)).toEqual(parseExportText(TEXT));
  });

  it.each([
    ['empty', ' \n'],
    ['notAnExport', 'https://link.clashofclans.com/en?action=CopyArmy'],
    ['notAnExport', '{"name":"package"}'],
    ['truncated', TEXT.slice(0, -9)],
    ['truncated', TEXT.slice(40)],
    ['multipleExports', `${TEXT}\n${createExportText({ tag: '#2PP' })}`],
    ['invalidJson', TEXT.replace(',', ',,')],
    ['tooLarge', TEXT.padEnd(1_048_577)],
    ['unsupportedEncoding', Buffer.from(TEXT, 'utf16le').toString()],
  ])('reports %s (case %#)', (expectedCode, input) => {
    expect(parseVillageExport(input).problem?.code).toBe(expectedCode);
  });

  it.each([
    [
      'buildings[2].lvl should be a whole number',
      TEXT.replace('"lvl":12,"timer"', '"lvl":"max","timer"'),
    ],
    ['buildings[2].lvl is missing', TEXT.replace('"lvl":12,"timer"', '"timer"')],
    ['buildings[2].timer should be at least 0', TEXT.replace('3600', '-5')],
    ['tag is missing', TEXT.replace('"tag"', '"label"')],
    ['timestamp should be at most 4000000000', TEXT.replace(/("timestamp":\d+)/, '$1000')],
    ['buildings has no Town Hall', TEXT.replace('1000001', '1000000')],
  ])('names the bad field: %s', (expectedDetail, input) => {
    expect(parseVillageExport(input).problem).toMatchObject({
      code: 'invalidField',
      detail: expectedDetail,
    });
  });

  it('returns the structures of any exported village', () => {
    fc.assert(
      fc.property(villageStateArbitrary, (state) => {
        expect(parseExportText(exportState(state)).state.structures).toEqual(state.structures);
      }),
      { seed: 2, numRuns: 20 },
    );
  });
});
