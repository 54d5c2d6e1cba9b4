import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { pino } from 'pino';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { UnconfirmedMailError } from '../mailer.js';
import { createSmtpMailer } from '../smtpMailer.js';

const mailFixture = {
  to: 'rider@example.org',
  subject: 'Code à usage unique',
  text: 'Saisissez ce code dans l’application.',
  html: '<p>Saisissez ce code dans l’application.</p>',
};

/** A mailer connected to a loopback SMTP server that runs until the current test ends. */
async function createConnectedMailer(
  options: SMTPServerOptions,
  credentials = '',
) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());

  const logLines: string[] = [];
  const mailer = createSmtpMailer({
    smtpUrl: `smtp://${credentials}127.0.0.1:${(listener.address() as AddressInfo).port}`,
    from: 'Rivelac <no-reply@example.org>',
    logger: pino({}, { write: line => logLines.push(line) }),
  });
  return { mailer, listener, logLines };
}

describe('createSmtpMailer', () => {
  it('delivers the text and HTML parts over SMTP', async () => {
    const receivedMails: ParsedMail[] = [];
    const { mailer } = await createConnectedMailer({
      async onData(stream, _session, callback) {
        receivedMails.push(await simpleParser(stream));
        callback();
      },
    });

    await mailer.sendMail(mailFixture);

    expect(receivedMails).toMatchObject([
      {
        ...mailFixture,
        from: { value: [{ name: 'Rivelac', address: 'no-reply@example.org' }] },
        to: { text: 'rider@example.org' },
      },
    ]);
  });

  it("builds the Message-ID from the mail's id and the sender's domain", async () => {
    const messageIds: unknown[] = [];
    const { mailer } = await createConnectedMailer({
      async onData(stream, _session, callback) {
        messageIds.push((await simpleParser(stream)).messageId);
        callback();
      },
    });

    await mailer.sendMail({ ...mailFixture, id: 'receipt-1' });

    expect(messageIds).toEqual(['<receipt-1@example.org>']);
  });

  it('rejects when the server is down', async () => {
    const { mailer, listener } = await createConnectedMailer({});

    await once(listener.close(), 'close');

    await expect(mailer.sendMail(mailFixture)).rejects.toThrow('ECONNREFUSED');
  });

  it('sends no password to a server without STARTTLS', async () => {
    const mockOnAuth = vi.fn((_auth, _session, callback) =>
      callback(null, { user: 'user' }),
    );
    const { mailer } = await createConnectedMailer(
      {
        disabledCommands: ['STARTTLS'],
        allowInsecureAuth: true,
        onAuth: mockOnAuth,
      },
      'user:password@',
    );

    await expect(mailer.sendMail(mailFixture)).rejects.toThrow('STARTTLS');

    expect(mockOnAuth).not.toHaveBeenCalled();
  });

  it('reports a mail as unconfirmed when the connection closes after its content', async () => {
    const { mailer, listener } = await createConnectedMailer({
      onData: stream => stream.resume().on('end', () => socket.destroy()),
    });
    const delivery = mailer.sendMail(mailFixture);
    const [socket] = await once(listener, 'connection');

    await expect(delivery).rejects.toBeInstanceOf(UnconfirmedMailError);
  });

  it("logs a refusal without the recipient's address", async () => {
    const { mailer, logLines } = await createConnectedMailer({
      onRcptTo: ({ address }, _session, callback) =>
        callback(new Error(`No mailbox for ${address}`)),
    });

    await expect(mailer.sendMail(mailFixture)).rejects.toThrow('No mailbox');

    expect(logLines.join()).toContain('"errorCode":"EENVELOPE"');
    expect(logLines.join()).not.toContain('rider@example.org');
  });
});
