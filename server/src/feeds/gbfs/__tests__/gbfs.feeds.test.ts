import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { getFeedDataPath } from '../../../../dev/feedData.js';
import { startHttpServer } from '../../../../test/httpServer.js';
import { createFeedDownloader } from '../../../live/feedDownload.js';
import { readRentalSystem } from '../readRentalSystem.js';

/** Serves a capture on loopback, with the discovery file's URLs rewritten to that server. */
async function readCapture(name: string) {
  const baseUrl = await startHttpServer((request, response) => {
    const content = JSON.parse(
      readFileSync(getFeedDataPath(`gbfs/${name}${request.url}`), 'utf8'),
    );
    const rewriteUrls = (key, value) =>
      key === 'feeds'
        ? value.map(feed => ({ ...feed, url: `${baseUrl}/${feed.name}.json` }))
        : value;
    response.end(JSON.stringify(content, rewriteUrls));
  });

  const downloadFeed = createFeedDownloader();

  return readRentalSystem(
    {
      feedId: name,
      discoveryUrl: `${baseUrl}/gbfs.json`,
      operatorUrlSchemes: [],
    },
    async url => JSON.parse(String(await downloadFeed(url))),
  );
}

it('reads the bike stations of Lillestrøm (2.2)', async () => {
  const { bikeStations } = await readCapture('lillestrom');

  expect(bikeStations).toHaveLength(6);
  expect(bikeStations[1]).toMatchObject({
    name: 'LILLESTRØM STASJON',
    vehiclesAvailable: 8,
    docksAvailable: 12,
  });
});

it('reads the station cars of Citiz (3.0) and hides its two disabled vehicles', async () => {
  const { cars } = await readCapture('citiz-v3.0');

  expect(
    cars.map(car => [car.name, car.stationName, car.returnConstraint]),
  ).toEqual([
    [
      expect.stringContaining('Dacia Sandero'),
      'BUXEROLLES MAIRIE',
      'roundtrip_station',
    ],
    ['Dacia Jogger', 'GARE TOUMAÏ', 'roundtrip_station'],
    ['Renault Clio Hybride', 'GARE TOUMAÏ', 'roundtrip_station'],
  ]);
});

it("reads Entur's system (3.0), in which no station has both information and status", async () => {
  const system = await readCapture('entur-v3');

  expect(system).toMatchObject({
    bikeStations: [],
    updatedAtMs: Date.parse('2021-12-30T17:59:23Z'),
    pollIntervalSeconds: 15,
  });
  expect(system.vehicleKinds).toEqual(['bike', 'car']);
});
