import { createTransport, type NodemailerError } from 'nodemailer';
import type { Logger } from 'pino';
import { UnconfirmedMailError, type Mailer } from './mailer.js';

// Below the app's 10 s request timeout, so that it learns of an unreachable server before it retries.
const CONNECTION_TIMEOUT_MS = 8000;
const SOCKET_TIMEOUT_MS = 30_000;

interface SmtpMailerOptions {
  smtpUrl: string;
  from: string;
  logger: Logger;
}

/** True if an open connection timed out or broke without an SMTP reply. */
function isInterruptedExchange(error: NodemailerError): boolean {
  return (
    error.responseCode === undefined &&
    (error.timeoutType === 'SOCKET_TIMEOUT' ||
      error.code === 'ECONNECTION' ||
      error.syscall === 'read')
  );
}

export function createSmtpMailer({
  smtpUrl,
  from,
  logger,
}: SmtpMailerOptions): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // Without it, an smtp:// server that offers no STARTTLS receives the password in clear text.
    requireTLS: new URL(smtpUrl).username !== '',
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

  const senderDomain = from.match(/@([\w.-]+)>?$/)?.[1] ?? 'localhost';

  return {
    async sendMail({ id, ...mail }) {
      await transport
        .sendMail({
          ...mail,
          from,
          messageId: id && `<${id}@${senderDomain}>`,
          // RFC 3834: suppresses out-of-office replies.
          headers: { 'Auto-Submitted': 'auto-generated' },
        })
        .catch((error: NodemailerError) => {
          // Only the code is logged: an SMTP reply often quotes the recipient.
          logger.error({ errorCode: error.code }, 'mail delivery failed');
          throw isInterruptedExchange(error)
            ? new UnconfirmedMailError(error.message)
            : error;
        });
    },
  };
}
