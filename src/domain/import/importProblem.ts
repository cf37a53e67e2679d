import type { z } from 'zod';

const MESSAGES = {
  empty:
    'There is nothing to import. Copy the export in the game first, and allow pasting if your phone asks.',
  tooLarge:
    'That is over 1 MB, far more than a village export. Check that you picked the right one.',
  notAnExport:
    'That is not a village export. In the game, open Settings, More Settings, and copy the Data Export.',
  truncated: 'The export was cut off. Copy it again, or save it as a file and choose that file.',
  multipleExports: 'That text holds more than one export. Import them one at a time.',
  invalidJson:
    'The export was changed on its way here and can’t be read. Copy it again in the game.',
  invalidField: 'Part of the export can’t be read. Copy it again in the game.',
  unsupportedEncoding:
    'That file is not saved as plain UTF-8 text. Save it again as UTF-8, or paste the export.',
  unreadable: 'Buildkeep could not read that. Try again, or use another way to import.',
  otherVillage: 'This export belongs to another village. Nothing was changed.',
} as const;

export interface ImportProblem {
  code: keyof typeof MESSAGES;
  message: string;
  /** Names the field or value at fault. */
  detail?: string;
}

export function createImportProblem(code: ImportProblem['code'], detail?: string): ImportProblem {
  return { code, message: MESSAGES[code], detail };
}

const TYPE_DESCRIPTIONS: Record<string, string> = {
  number: 'a whole number',
  int: 'a whole number',
  string: 'text',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};

/** Describes an issue parsed with `reportInput`, as the predicate that follows the field's path. */
export function describeIssue(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return issue.input === undefined
        ? 'is missing'
        : `should be ${TYPE_DESCRIPTIONS[issue.expected] ?? issue.expected}`;
    case 'too_small':
      return `should be at least ${issue.minimum}`;
    case 'too_big':
      return `should be at most ${issue.maximum}`;
    case 'custom':
      return issue.message;
    default:
      return 'is not valid';
  }
}
