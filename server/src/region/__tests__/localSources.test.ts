import { expect, it } from 'vitest';
import { startHttpServer } from '../../../test/httpServer.js';
import { readGtfsFeed } from '../../feeds/gtfs/readGtfsFeed.js';
import { readSource } from '../localSources.js';

it('names the URL of a download whose content is invalid', async () => {
  const baseUrl = await startHttpServer((_request, response) =>
    response.end('<!DOCTYPE html>'),
  );

  await expect(
    readSource(`${baseUrl}/bus.zip?key=secret`, readGtfsFeed),
  ).rejects.toThrow(`${baseUrl}/bus.zip is not a readable zip file`);
});
