import { extractCode, parseEmail } from './signInInput';

describe('parseEmail', () => {
  it.each([
    ' Chief@Example.COM ',
    '\u200Echief@example.com\u200B',
    'chief＠example．com',
    'The Chief <chief@example.com>',
    'mailto:chief@example.com',
  ])('normalizes %j', (input) => {
    expect(parseEmail(input)).toEqual({ ok: true, email: 'chief@example.com' });
  });

  it.each([
    ['', 'Enter your email'],
    ['chief@example', 'Enter a full email'],
    ['chief @example.com', 'no spaces'],
    ['chief@example.com\nbcc:other@example.com', 'no spaces'],
    ['josé@example.com', 'without accents'],
  ])('refuses %j and names the cause', (input, expectedMessage) => {
    expect(parseEmail(input).message).toContain(expectedMessage);
  });
});

describe('extractCode', () => {
  it.each([
    ['a grouped code', '042 517', '', '042517'],
    ['a pasted message', 'Valid for 10 minutes. Your code: 042517.', '', '042517'],
    ['full-width digits', '０４２５１７', '', '042517'],
    ['Arabic digits', '٠٤٢٥١٧', '', '042517'],
    ['a code pasted after a wrong one', '111111042517', '111111', '042517'],
    ['a digit typed after a wrong code', '1111110', '111111', '0'],
    ['a pasted code that starts like the typed digits', '042517', '04', '042517'],
    ['a deleted digit', '04251', '042517', '04251'],
  ])('reads %s', (_variant, input, previousCode, expectedCode) => {
    expect(extractCode(input, previousCode)).toBe(expectedCode);
  });
});
