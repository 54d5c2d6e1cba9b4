import { expect, it } from 'vitest';
import { writeTemporaryFile } from '../../../test/temporaryFile.js';
import { readRegionFile } from '../readRegionFile.js';

const REGION = {
  name: 'Lac Léman',
  timeZone: 'Europe/Paris',
  currency: 'EUR',
  boundarySource: 'https://example.org/municipalities.geojson',
  osmSource: 'https://example.org/streets.osm.pbf',
  transitFeeds: [{ id: 'bus', gtfsSource: 'https://example.org/bus.zip' }],
};

async function readRegion(overrides, encoding: BufferEncoding = 'utf8') {
  const content = Buffer.from(
    JSON.stringify({ ...REGION, ...overrides }),
    encoding,
  );
  return readRegionFile(await writeTemporaryFile('region.json', content));
}

it('refuses a file that is not UTF-8', async () => {
  await expect(readRegion({}, 'latin1')).rejects.toThrow(
    'region.json: the text is not valid UTF-8',
  );
});

it('names the key of a local source that does not exist', async () => {
  await expect(
    readRegion({ ticketOutletsSource: 'absent.csv' }),
  ).rejects.toThrow(/^ticketOutletsSource: .*absent\.csv does not exist$/);
});

it('names the key of a malformed URL', async () => {
  await expect(readRegion({ osmSource: 'https://' })).rejects.toThrow(
    'osmSource: "https://" is not a valid http(s) URL',
  );
});

it('describes the two forms of a fare', async () => {
  const transitFeeds = [
    { ...REGION.transitFeeds[0], fare: { baseCents: '1,50' } },
  ];

  await expect(readRegion({ transitFeeds })).rejects.toThrow(
    'transitFeeds.0.fare: must have either productId, or baseCents',
  );
});

it.each([
  [{}, 'support: must have at least one of phone, email and url'],
  [{ phone: '04 65 71 00 00 (free)' }, 'support.phone: must be one telephone'],
  [{ email: 'help@example.org?bcc=a' }, 'support.email: must be an e-mail'],
  [{ url: 'ftp://example.org' }, 'support.url: '],
])('refuses the support contacts %j', async (support, expectedMessage) => {
  await expect(readRegion({ support })).rejects.toThrow(expectedMessage);
});

it.each(['+33 (0)4 65 71 00 00', '04.65.71.00.00', '(555) 555-0100'])(
  'accepts the support number %s',
  async phone => {
    await expect(readRegion({ support: { phone } })).resolves.toMatchObject({
      support: { phone },
    });
  },
);
