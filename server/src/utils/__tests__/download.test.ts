import { text } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { startHttpServer } from '../../../test/httpServer.js';
import { streamDownload } from '../download.js';

const LIMITS = { timeoutMs: 60_000, maxBytes: 10 };

it('streams a body within the limits', async () => {
  const url = await startHttpServer((_request, response) =>
    response.end('0123456789'),
  );

  expect(await text(streamDownload(url, LIMITS))).toBe('0123456789');
});

it('rejects a body larger than maxBytes before it ends', async () => {
  const url = await startHttpServer((_request, response) =>
    response.write('0123456789A'),
  );

  await expect(text(streamDownload(url, LIMITS))).rejects.toThrow(
    'response exceeds the limit of 10 bytes',
  );
});

it('rejects a body that does not end within timeoutMs', async () => {
  const url = await startHttpServer((_request, response) =>
    response.write('0'),
  );

  await expect(
    text(streamDownload(url, { ...LIMITS, timeoutMs: 50 })),
  ).rejects.toThrow('no complete response within 50 ms');
});

it('reports an error status without the URL', async () => {
  const url = await startHttpServer((_request, response) =>
    response.writeHead(503).end(),
  );

  await expect(
    text(streamDownload(`${url}/?key=secret`, LIMITS)),
  ).rejects.toThrow(/^HTTP status 503$/);
});

it.each(['http://user:secret@127.0.0.1/feed', 'feed?key=secret'])(
  'refuses %s without quoting it',
  async url => {
    await expect(text(streamDownload(url, LIMITS))).rejects.toThrow(
      /^the URL must be absolute, without a user name or password$/,
    );
  },
);
