import { createImportProblem, type ImportProblem } from './importProblem';

export const MAX_EXPORT_BYTES = 1_048_576;

export type JsonResult = { ok: true; value: unknown } | { ok: false; problem: ImportProblem };

function createFailure(code: ImportProblem['code'], detail?: string): JsonResult {
  return { ok: false, problem: createImportProblem(code, detail) };
}

/**
 * Reverts what notes, mail and chat apps do to pasted text: typographic quotes, wrapped lines and
 * invisible spaces. The tag is the export's only string value, so no whitespace carries meaning.
 */
function normalizeText(text: string): string {
  return text.replace(/[\s\u200B-\u200F\u2060]/g, '').replace(/[“”„]/g, '"');
}

/** Returns the index after the brace that closes the object at `startIndex`, or -1. */
function findObjectEnd(text: string, startIndex: number): number {
  const bracePattern = /[{}]/g;
  bracePattern.lastIndex = startIndex;
  let depth = 0;
  while (bracePattern.test(text)) {
    depth += text[bracePattern.lastIndex - 1] === '{' ? 1 : -1;
    if (depth === 0) {
      return bracePattern.lastIndex;
    }
  }
  return -1;
}

/** Parses the JSON object in `input`, ignoring the text around it. */
export function extractJson(input: string): JsonResult {
  if (input.length > MAX_EXPORT_BYTES) {
    return createFailure('tooLarge');
  }
  if (input.includes('\0')) {
    return createFailure('unsupportedEncoding');
  }
  const text = normalizeText(input);
  if (text === '') {
    return createFailure('empty');
  }
  const startIndex = text.indexOf('{"');
  if (startIndex === -1) {
    return createFailure('notAnExport');
  }
  const endIndex = findObjectEnd(text, startIndex);
  // Text that lost its beginning starts with one of the export's rows.
  if (endIndex === -1 || text.startsWith('{"data":', startIndex)) {
    return createFailure('truncated');
  }
  if (text.includes('"buildings":', endIndex) && text.includes('"tag":', endIndex)) {
    return createFailure('multipleExports');
  }
  try {
    return { ok: true, value: JSON.parse(text.slice(startIndex, endIndex)) };
  } catch (error) {
    return createFailure('invalidJson', error instanceof Error ? error.message : undefined);
  }
}
