import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Clock } from '../src/clock.js';
import { bindServer } from '../src/http/bindServer.js';
import { LOOPBACK_HOST } from './httpListener.js';

interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export interface MailInbox {
  smtpUrl: string;
  /** Newest first. Without `recipient`, every message. */
  listMessages(recipient?: string): InboxMessage[];
  close(): Promise<void>;
}

/** An SMTP server on a free loopback port that keeps every message in memory and relays none. */
export async function startMailInbox(
  clock: Clock,
  onMessage: (message: InboxMessage) => void,
): Promise<MailInbox> {
  const messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const receivedAt = clock.getCurrentTime().toISOString();
        for (const { address } of envelope.rcptTo) {
          const message = {
            to: address.toLowerCase(),
            subject,
            text,
            receivedAt,
          };
          messages.unshift(message);
          onMessage(message);
        }
        callback();
      }, callback);
    },
  });
  // A client that drops its connection emits 'error', which would otherwise end the process.
  smtpServer.on('error', error => console.warn(`SMTP inbox: ${error.message}`));
  const port = await bindServer(smtpServer.server, 0, LOOPBACK_HOST);

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${port}`,
    listMessages: recipient =>
      messages.filter(({ to }) => !recipient || to === recipient.toLowerCase()),
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
