import { z } from '@hono/zod-openapi';

function normalizeTag(input: string): string {
  const characters = input.normalize('NFKC').replace(/[\s#\p{Cf}]/gu, '');
  return `#${characters.toUpperCase().replaceAll('O', '0')}`;
}

/** Accepts more than the game's tag alphabet, because a tag can come from the game's own data. */
export const tagParamsSchema = z.object({
  tag: z
    .string()
    .overwrite(normalizeTag)
    .regex(/^#?[0-9A-Z]{3,12}$/, 'must be 3 to 12 letters and digits')
    .describe('Any case, with or without a URL-encoded #.'),
});
