export interface Mail {
  /** The local part of the Message-ID, by which a mailbox recognizes a repeated mail. Random by default. */
  id?: string;
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** The SMTP exchange ended without an answer, so the mail may still be delivered. */
export class UnconfirmedMailError extends Error {}

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`. Any rejection but an UnconfirmedMailError means that it was not sent. */
  sendMail(mail: Mail): Promise<void>;
}
