import express from 'express';
import { afterEach, expect, it, vi } from 'vitest';
import { startHttpServer } from '../../../test/httpServer.js';
import { createFeedDownloader } from '../feedDownload.js';

afterEach(() => {
  vi.unstubAllEnvs();
});

function createKeyedDownloader(origin: string, value = 'secret') {
  vi.stubEnv('BUS_API_KEY', value);
  return createFeedDownloader([
    { origin, name: 'X-Api-Key', valueVariable: 'BUS_API_KEY' },
  ]);
}

/** Answers with the X-Api-Key header that it received, and redirects /redirect?to=. */
function startEchoServer() {
  return startHttpServer(
    express()
      .get('/redirect', (request, response) =>
        response.redirect(request.query.to),
      )
      .use((request, response) =>
        response.end(request.get('X-Api-Key') ?? 'no key'),
      ),
  );
}

it('sends a header whose value is in the environment', async () => {
  const origin = await startEchoServer();

  expect(String(await createKeyedDownloader(origin)(origin))).toBe('secret');
});

it('keeps the header across a redirect within its origin', async () => {
  const origin = await startEchoServer();

  const bytes = await createKeyedDownloader(origin)(`${origin}/redirect?to=/`);

  expect(String(bytes)).toBe('secret');
});

it('drops the header at a redirect to another origin', async () => {
  const origin = await startEchoServer();
  const url = `${origin}/redirect?to=${await startEchoServer()}`;

  expect(String(await createKeyedDownloader(origin)(url))).toBe('no key');
});

it('sends no header to a file on another origin', async () => {
  const downloadFeed = createKeyedDownloader(await startEchoServer());

  expect(String(await downloadFeed(await startEchoServer()))).toBe('no key');
});

it.each(['', 'secret\nsecret'])(
  'names the variable, and not its value %j, when the value is unusable',
  async value => {
    const origin = await startEchoServer();

    await expect(createKeyedDownloader(origin, value)(origin)).rejects.toThrow(
      /^the environment variable BUS_API_KEY must hold the X-Api-Key header, as one line of ASCII text$/,
    );
  },
);

it('transfers a file again only when its ETag has changed', async () => {
  const contents = ['first', 'first', 'second'];
  const statuses = [];
  const url = await startHttpServer(
    express().use((_request, response) => {
      statuses.push(response.send(contents.shift()).statusCode);
    }),
  );
  const downloadFeed = createFeedDownloader();

  const files = [
    await downloadFeed(url),
    await downloadFeed(url),
    await downloadFeed(url),
  ];

  expect(files.map(String)).toEqual(['first', 'first', 'second']);
  expect(statuses).toEqual([200, 304, 200]);
});
