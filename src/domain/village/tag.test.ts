import fc from 'fast-check';
import { normalizeTag, parseTag } from './tag';

describe('parseTag', () => {
  it.each([
    '#2PQ8LYV90',
    '2pq8lyv90',
    ' #2PQ 8LY V90\n',
    '#2PQ8LYV9O',
    '##2pq8lyv9o',
    '\u200E＃２PQ8LYV90',
  ])('accepts %j', (input) => {
    expect(parseTag(input)).toEqual({ ok: true, tag: '#2PQ8LYV90' });
  });

  it.each([
    ['#', 'Enter a tag'],
    ['#2PX', 'never contain “X”'],
    ['#2P', '3 to 12 characters'],
    ['#2222222222222', '3 to 12 characters'],
  ])('refuses %j and names the cause', (input, expectedCause) => {
    expect(parseTag(input)).toEqual({ ok: false, message: expect.stringContaining(expectedCause) });
  });

  it('leaves a normalized tag unchanged', () => {
    fc.assert(
      fc.property(fc.string(), (input) => {
        expect(normalizeTag(normalizeTag(input))).toBe(normalizeTag(input));
      }),
      { seed: 1 },
    );
  });
});
