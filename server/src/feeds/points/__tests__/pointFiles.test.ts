import { describe, expect, it } from 'vitest';
import { writeTemporaryFile } from '../../../../test/temporaryFile.js';
import { CARPOOL_STOP_FORMAT } from '../carpoolStops.js';
import { readPointFile } from '../readPointFile.js';
import { TICKET_OUTLET_FORMAT } from '../ticketOutlets.js';

async function readContent(format, content) {
  return readPointFile(
    await writeTemporaryFile('points.csv', content),
    format,
    ({ lat }) => lat > 45 && lat < 46,
  );
}

describe('ticket outlets', () => {
  const expectedOutlet = {
    id: 'outlets.csv:1',
    name: 'Café du Port',
    lat: 45.69,
    lon: 5.912,
    address: null,
    openingHours: 'Mo-Fr 08:00-18:00',
  };

  it.each([
    [
      'a clean file',
      'id,name,lat,lon,opening_hours\n1,Café du Port,45.69,5.912,Mo-Fr 08:00-18:00\n',
    ],
    [
      'semicolons and decimal commas',
      'id;name;lat;lon;opening_hours\r\n1;Café du Port;45,69;5,912;Mo-Fr 08:00-18:00\r\n',
    ],
    [
      'a BOM',
      '\ufeffid,name,lat,lon,opening_hours\n1,Café du Port,45.69,5.912,Mo-Fr 08:00-18:00',
    ],
    [
      'other letter case',
      'ID,Name,LAT,Lon,Opening_Hours\n1,Café du Port,45.69,5.912,Mo-Fr 08:00-18:00',
    ],
    [
      'empty rows',
      'id,name,lat,lon,opening_hours\n\n1,Café du Port,45.69,5.912,Mo-Fr 08:00-18:00\n,,,,\n',
    ],
    [
      'a title row',
      'Points de vente;;;;\nid;name;lat;lon;opening_hours\n1;Café du Port;45,69;5,912;Mo-Fr 08:00-18:00',
    ],
  ])('reads %s', async (_name, content) => {
    expect(await readContent(TICKET_OUTLET_FORMAT, content)).toEqual({
      points: [expectedOutlet],
      skipped: [],
    });
  });

  it('reports the line of a row without a coordinate', async () => {
    const { skipped } = await readContent(
      TICKET_OUTLET_FORMAT,
      'name,lat,lon\nGare,45.69,5.9\nPort,,5.9',
    );

    expect(skipped).toEqual([
      {
        fileName: 'points.csv',
        reason: 'lat or lon is not a number',
        count: 1,
        firstLineNumbers: [3],
      },
    ]);
  });

  it.each([
    [
      'points.csv line 2: lat and lon are swapped',
      'name,lat,lon\nGare,5.9,45.69',
    ],
    [
      'points.csv line 2: more fields than the header',
      'name,lat,lon\nGare,45,69,5,9',
    ],
    ['points.csv has no rows', 'name,lat,lon\n'],
    ['points.csv has no rows', ''],
  ])('fails with "%s" for %j', async (expectedMessage, content) => {
    await expect(readContent(TICKET_OUTLET_FORMAT, content)).rejects.toThrow(
      expectedMessage,
    );
  });

  it('names a missing column', async () => {
    await expect(
      readContent(TICKET_OUTLET_FORMAT, 'name,lat\nGare,45.69'),
    ).rejects.toThrow('points.csv: missing required column lon');
  });
});

describe('carpool stops', () => {
  const HEADER = 'id_lieu,nom_lieu,ouvert,Xlong,Ylat\n';
  const OPEN_ROW = '73-C-2,Péage,true,5.8,45.6\n';

  it('reads the national schema by header', async () => {
    const { points } = await readContent(
      CARPOOL_STOP_FORMAT,
      `${HEADER}73-C-1,Pont Rouge,true,5.9,45.7`,
    );

    expect(points).toEqual([
      { id: 'carpool.csv:73-C-1', name: 'Pont Rouge', lat: 45.7, lon: 5.9 },
    ]);
  });

  it.each(['false', 'FAUX', '0'])(
    'drops a row whose ouvert is %s',
    async isOpen => {
      const { points } = await readContent(
        CARPOOL_STOP_FORMAT,
        `${HEADER}${OPEN_ROW}73-C-1,Pont Rouge,${isOpen},5.9,45.7`,
      );

      expect(points.map(point => point.name)).toEqual(['Péage']);
    },
  );

  it('drops a row outside the service area', async () => {
    const { points } = await readContent(
      CARPOOL_STOP_FORMAT,
      `${HEADER}${OPEN_ROW}29-C-1,Brest,true,-4.5,48.4`,
    );

    expect(points.map(point => point.name)).toEqual(['Péage']);
  });
});
