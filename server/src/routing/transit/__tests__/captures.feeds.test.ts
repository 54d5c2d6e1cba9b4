import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { getFeedDataPath } from '../../../../dev/feedData.js';
import { applyEncodedUpdates } from '../../../../test/feedMessages.js';
import { readBoundaryFile } from '../../../feeds/boundary/readBoundaryFile.js';
import { readGtfsFeed } from '../../../feeds/gtfs/readGtfsFeed.js';
import { parseServiceDay } from '../../../model/serviceDay.js';
import { decodeTimestamp } from '../../../feeds/gtfs-realtime/feedMessage.js';
import {
  buildTerritoryData,
  createTerritory,
} from '../../territory/territory.js';
import { listDepartures } from '../departures/listDepartures.js';
import { listLineTimetables } from '../departures/listLineTimetables.js';
import { EMPTY_OVERLAY } from '../realtime/buildOverlay.js';
import { compileTimetable } from '../timetable/compileTimetable.js';

async function loadTimetable(gtfsPath, isInServiceArea = () => true) {
  return compileTimetable(
    [{ id: 'feed', gtfs: await readGtfsFeed(getFeedDataPath(gtfsPath)) }],
    { isInServiceArea },
  );
}

async function applyCapture(timetable, capturePath) {
  const bytes = await readFile(getFeedDataPath(capturePath));
  const { overlay, reports } = applyEncodedUpdates(
    timetable,
    [bytes],
    decodeTimestamp(bytes),
  );
  return { timetable, overlay, report: reports[0] };
}

function listStopDepartures(data, stopId, instant, limit) {
  return listDepartures(
    data,
    data.timetable.stopGroupIndexById.get(`feed:${stopId}`),
    Date.parse(instant) / 1000,
    limit,
  );
}

function listDayTimes(data, stopId, date) {
  return listLineTimetables(
    data,
    data.timetable.stopGroupIndexById.get(`feed:${stopId}`),
    parseServiceDay(date),
  )
    .flatMap(line => line.directions.flatMap(direction => direction.departures))
    .map(departure => departure.scheduledAt)
    .sort();
}

/** Times are UTC. */
function formatDeparture({ scheduledAt, expectedAt, headsign }) {
  return `${scheduledAt.slice(11, 16)} ${expectedAt?.slice(11, 19) ?? 'scheduled'} ${headsign}`;
}

describe('the national rail feed in Grand Lac', async () => {
  const aixLesBainsId = 'StopArea:OCE87741132';
  const territory = createTerritory(
    buildTerritoryData(
      await readBoundaryFile(
        getFeedDataPath('grand-lac/municipalities.geojson'),
      ),
    ),
  );
  const timetable = await loadTimetable(
    'grand-lac/sncf-gtfs.zip',
    territory.isInServiceArea,
  );
  const data = await applyCapture(timetable, 'grand-lac/sncf-trip-updates.pb');

  it('has the 6 stations and 2 coach stops of the municipalities', () => {
    const stations = timetable.stopGroups.filter(
      group => territory.findMunicipalityName(group) !== null,
    );

    expect(stations.map(station => station.name).sort()).toEqual([
      'Aix-les-Bains le Revard',
      'Albens',
      'Chindrieux',
      'Grésy-sur-Aix',
      'Grésy-sur-Aix Le Chevret Ondéa',
      'Le Bourget-du-Lac Technolac',
      'Vions - Chanaz',
      'Viviers-du-Lac',
    ]);
  });

  it('leaves out the lines that do not serve the territory', () => {
    expect(timetable.routes.map(route => route.line.longName)).not.toContain(
      'Nantes - Quimper',
    );
  });

  it('names destinations where trip_headsign is a train number', () => {
    expect(
      listStopDepartures(data, aixLesBainsId, '2026-11-16T14:58:00Z', 3).map(
        formatDeparture,
      ),
    ).toEqual([
      '14:59 scheduled Paris Gare de Lyon Hall 1 - 2',
      '15:06 scheduled Valence Ville',
      '15:02 15:07:00 Annecy',
    ]);
  });

  it('has the 105 departures of Aix-les-Bains on a Monday', () => {
    expect(listDayTimes(data, aixLesBainsId, '2026-11-16')).toHaveLength(105);
  });
});

describe('Grand Dole', async () => {
  const data = await applyCapture(
    await loadTimetable('grand-dole/gtfs.zip'),
    'grand-dole/trip-updates.pb',
  );

  it('matches all 24 updates, none of which has a start_date', () => {
    expect(data.report).toMatchObject({ matchedCount: 24, unmatchedCount: 0 });
  });

  it('stays aboard at Grandes Epenottes, where the way back differs', () => {
    const { continuations, trips } = data.timetable;

    expect(
      continuations.map(
        ({ fromTripIndex, toTripIndex }) =>
          `${trips[fromTripIndex].id} ${trips[toTripIndex].id}`,
      ),
    ).toContain('feed:10103 feed:10104');
  });

  it('shows the predictions at Dole Gare', () => {
    expect(
      listStopDepartures(data, 'DOLGARE1', '2026-10-07T12:55:00Z', 2).map(
        formatDeparture,
      ),
    ).toEqual([
      '12:57 13:00:05 Grandes Epenottes',
      '13:12 13:12:05 Grandes Epenottes',
    ]);
  });
});

describe('Caltrain', async () => {
  const data = await applyCapture(
    await loadTimetable('caltrain/gtfs.zip'),
    'caltrain/trip-updates.pb',
  );

  it('matches all 19 updates', () => {
    expect(data.report).toMatchObject({ matchedCount: 19, unmatchedCount: 0 });
  });

  it('merges the platforms of Palo Alto', () => {
    expect(
      listStopDepartures(data, 'palo_alto', '2023-11-08T01:06:00Z', 3).map(
        formatDeparture,
      ),
    ).toEqual([
      '01:09 01:09:00 San Francisco',
      '01:19 01:22:56 San Francisco',
      '01:14 01:24:36 Gilroy',
    ]);
  });

  it('ends the service day with the 25:04 train', () => {
    expect(listDayTimes(data, 'palo_alto', '2023-11-07').at(-1)).toBe(
      '2023-11-08T09:04:00.000Z',
    );
  });
});

describe('the sample feeds', async () => {
  const reference = {
    timetable: await loadTimetable('samples/google-sample-feed-1.zip'),
    overlay: EMPTY_OVERLAY,
  };
  const bullRunner = {
    timetable: await loadTimetable('samples/bullrunner-frequencies.zip'),
    overlay: EMPTY_OVERLAY,
  };

  it.each([
    ['2007-06-04', []],
    ['2007-06-05', ['2007-06-05T15:20:00.000Z', '2007-06-05T19:05:00.000Z']],
  ])('applies calendar_dates.txt at Bullfrog on %s', (date, expectedTimes) => {
    expect(listDayTimes(reference, 'BULLFROG', date)).toEqual(expectedTimes);
  });

  it('shows a Bull Runner line as one headway entry', () => {
    expect(
      listStopDepartures(bullRunner, '230', '2019-10-07T16:00:00Z', 5),
    ).toMatchObject([
      {
        lineId: 'feed:A',
        scheduledAt: '2019-10-07T11:01:04.000Z',
        headwayMin: 10,
      },
    ]);
  });
});
