import { z } from 'zod';

const envSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LISTEN_HOST: z.string().optional(),
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@'),
  AUTH_SECRET: z.string().min(32),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  GAME_API_URL: z.url({ protocol: /^https?$/ }).default('https://api.clashofclans.com/v1'),
  GAME_API_TOKEN: z
    .string()
    .trim()
    .regex(/^[\x21-\x7E]+$/, 'must be one line without spaces')
    .optional(),
  GAME_API_TIMEOUT_MS: z.coerce.number().int().positive().default(4000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Env = z.infer<typeof envSchema>;

export class EnvError extends Error {}

/** A blank variable counts as unset. The error names each invalid variable, never its value. */
export function parseEnv(variables: NodeJS.ProcessEnv): Env {
  const nonBlankEntries = Object.entries(variables).filter(([, value]) => value?.trim());
  const result = envSchema.safeParse(Object.fromEntries(nonBlankEntries));
  if (!result.success) {
    throw new EnvError(`Invalid environment (see .env.example):\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
