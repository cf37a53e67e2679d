import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Env } from '../env.js';
import { ApiError } from '../http/errors.js';
import type { MailContent } from './signInMessage.js';

/** Below the app's 10 s timeout, so that the player learns the cause. */
const SMTP_TIMEOUT_MS = 7000;

/** Enhanced status codes 5.1.1 to 5.1.3 mean a bad destination address (RFC 3463). */
const unknownRecipientSchema = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^5\d\d[ -]5\.1\.[123]\b/),
});

export interface Mailer {
  /** Throws `emailRejected` or `mailUnavailable` when the SMTP server does not accept the mail. */
  sendMail(address: string, content: MailContent): Promise<void>;
}

export function createMailer(env: Env, logger: Logger): Mailer {
  const transport = createTransport({
    url: env.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(address, content) {
      try {
        await transport.sendMail({ from: env.MAIL_FROM, to: { name: '', address }, ...content });
      } catch (error) {
        if (unknownRecipientSchema.safeParse(error).success) {
          throw new ApiError('emailRejected', 'The SMTP server rejected the recipient');
        }
        logger.error({ error }, 'mail not sent');
        throw new ApiError('mailUnavailable', 'The SMTP server did not accept the mail');
      }
    },
  };
}
