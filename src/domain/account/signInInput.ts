import { z } from 'zod';

export const CODE_LENGTH = 6;

const emailSchema = z.email().max(254);

/** The zero-width and direction marks that copying adds. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** Arabic and Persian keypads type these. In both ranges the low four bits are the digit. */
const EASTERN_ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const COMPLETE_CODE = /\b\d{3}[ -]?\d{3}\b/;

export type EmailResult = { ok: true; email: string } | { ok: false; message: string };

function normalizeText(input: string): string {
  return input.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Also accepts an address as mail apps copy it: `Name <address>` or `mailto:address`. */
export function parseEmail(input: string): EmailResult {
  const text = normalizeText(input).toLowerCase();
  const email = (/<([^<>]+)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/, '');
  if (email === '') {
    return { ok: false, message: 'Enter your email address.' };
  }
  if (/\s/.test(email)) {
    return { ok: false, message: 'An email address has no spaces.' };
  }
  if (/[^ -~]/.test(email)) {
    return { ok: false, message: 'Use an address with only the letters A to Z, without accents.' };
  }
  return emailSchema.safeParse(email).success
    ? { ok: true, email }
    : { ok: false, message: 'Enter a full email address, such as chief@example.com.' };
}

/** Returns the digits typed so far. A pasted code, or input after a complete code, starts over. */
export function extractCode(input: string, previousCode: string): string {
  const text = normalizeText(input).replace(EASTERN_ARABIC_DIGITS, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const typedText = previousCode.length === CODE_LENGTH ? addedText : text;
  return (COMPLETE_CODE.exec(addedText)?.[0] ?? typedText).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
