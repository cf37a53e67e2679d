import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { getListeningPort } from '../src/http/listen.js';

const MAX_MESSAGE_COUNT = 200;

export interface InboxMessage {
  to: string;
  code: string;
  receivedAt: number;
}

export interface SmtpInbox {
  url: string;
  /** Newest first. */
  messages: InboxMessage[];
  close(): Promise<void>;
}

/** Starts a loopback SMTP server that keeps sign-in codes. It rejects `.invalid` recipients. */
export async function startSmtpInbox(
  onMessage?: (message: InboxMessage) => void,
): Promise<SmtpInbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith('.invalid') ? new Error('5.1.1 No such mailbox') : null);
    },
    onData(stream, session, callback) {
      const to = session.envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream).then(({ text }) => {
        const message = { to, code: text?.match(/\b\d{6}\b/)?.[0] ?? '', receivedAt: Date.now() };
        messages.unshift(message);
        messages.splice(MAX_MESSAGE_COUNT);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${getListeningPort(server)}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
