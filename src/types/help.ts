/** An identifier that the operator's `find-user` command accepts. */
export interface SupportReference {
  type: 'order' | 'payment' | 'ticket' | 'email';
  value: string;
}

/** The problem that led the user to Help. */
export interface HelpRequest {
  topic: 'payment' | 'order' | 'transferLimit' | 'ticket' | 'signIn';
  /** Defaults to the signed-in user's e-mail address. */
  reference?: SupportReference;
}
