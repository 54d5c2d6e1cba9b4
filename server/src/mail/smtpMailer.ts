import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import type { Mailer } from './mailer.js';

// Below the app's 10 s request timeout, so that it learns of an unreachable server before it retries.
const CONNECTION_TIMEOUT_MS = 8000;
const SOCKET_TIMEOUT_MS = 30_000;

interface SmtpMailerOptions {
  smtpUrl: string;
  from: string;
  logger: Logger;
}

export function createSmtpMailer({
  smtpUrl,
  from,
  logger,
}: SmtpMailerOptions): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({
          ...mail,
          from,
          // RFC 3834: suppresses out-of-office replies.
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (error) {
        // Only the code is logged: an SMTP reply often quotes the recipient.
        const errorCode =
          error instanceof Error && 'code' in error ? error.code : undefined;
        logger.error({ errorCode }, 'mail delivery failed');
        throw error;
      }
    },
  };
}
