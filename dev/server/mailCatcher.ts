import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { MailMessage } from '@pawmanac/server/mail/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface MailCatcher {
  smtpUrl: string;
  /** Newest first. */
  messages: MailMessage[];
  findCode(email: string): string | undefined;
  close(): Promise<void>;
}

/** A loopback SMTP server that keeps what it receives. */
export async function startMailCatcher(
  onMessage?: (message: MailMessage) => void,
  port = 0,
): Promise<MailCatcher> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of session.envelope.rcptTo) {
            const message = { to: address, subject, text };
            messages.unshift(message);
            onMessage?.(message);
          }
          callback();
        }, callback);
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    findCode: (email) => messages.find(({ to }) => to === email)?.text.match(/\b\d{8}\b/)?.[0],
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
