import { z } from '@hono/zod-openapi';
import { planSchema } from '../plan/plan.js';

const MAX_EMAIL_LENGTH = 254;

/** Undoes full-width input and drops the invisible marks that copying adds. */
function normalizeTypedText(text: string): string {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}

const emailSchema = z
  .string()
  .overwrite(normalizeTypedText)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  // The default pattern refuses real addresses, such as those with a Punycode top-level domain.
  .check(z.email({ pattern: z.regexes.html5Email }))
  .refine((email) => /@.+\./.test(email), 'The domain must contain a dot')
  .describe('Case and surrounding whitespace are ignored.');

const codeSchema = z
  .string()
  .overwrite((code) => normalizeTypedText(code).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'must be 6 digits')
  .describe('Spaces and hyphens are ignored.');

export const codeRequestSchema = z.object({ email: emailSchema }).openapi('CodeRequest');

export const codeReceiptSchema = z.object({ expiresAt: z.int() }).openapi('CodeReceipt');

export const verificationSchema = z
  .object({ email: emailSchema, code: codeSchema })
  .openapi('Verification');

export const sessionSchema = z
  .object({
    token: z.string().describe('Expires after 90 days without use.'),
    email: z.string(),
    plan: planSchema,
  })
  .openapi('Session');
