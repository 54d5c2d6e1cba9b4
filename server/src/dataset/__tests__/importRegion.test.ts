import { cp, readFile, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import express from 'express';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { generateSampleRegion } from '../../../dev/sample-region/generateSampleRegion.js';
import { createFakeClock } from '../../../test/fakeClock.js';
import { writeGtfsDirectory, writeGtfsZip } from '../../../test/gtfsFiles.js';
import { startHttpServer } from '../../../test/httpServer.js';
import { createTemporaryDirectory } from '../../../test/temporaryDirectory.js';
import { createTestDatabase } from '../../../test/testDatabase.js';
import { datasets } from '../../db/schema/datasets.js';
import { loadNewDataset } from '../datasetStorage.js';
import { importRegion } from '../importRegion.js';
import { formatImportReport } from '../importReport.js';

const clock = createFakeClock();
const { database } = await createTestDatabase();
const sampleDirectory = createTemporaryDirectory(afterAll);
const sampleFilePath = await generateSampleRegion({
  outputDirectory: sampleDirectory,
  today: clock.getCurrentTime(),
  feedBaseUrl: 'http://127.0.0.1',
});
const sampleRegion = JSON.parse(await readFile(sampleFilePath, 'utf8'));
const firstReport = await importRegion({
  database,
  clock,
  regionFilePath: sampleFilePath,
});

/** Imports a copy of the sample region with `overrides` in its region file, after `editFiles`. */
async function importCopy(
  overrides: object,
  editFiles?: (directory: string) => Promise<void>,
) {
  const directory = createTemporaryDirectory();
  const regionFilePath = join(directory, 'region.json');
  await cp(sampleDirectory, directory, { recursive: true });
  await writeFile(
    regionFilePath,
    JSON.stringify({ ...sampleRegion, ...overrides }),
  );
  await editFiles?.(directory);
  return importRegion({ database, clock, regionFilePath });
}

it("reports each feed's last service date", () => {
  expect(formatImportReport(firstReport)).toMatch(
    /Transit feed "bus": lines 12;.*\n +Last service date: 2027-05-11/,
  );
});

it('downloads a source that is a URL', async () => {
  const baseUrl = await startHttpServer(
    express().use(express.static(sampleDirectory)),
  );

  const report = await importCopy({
    osmSource: `${baseUrl}/${sampleRegion.osmSource}`,
  });

  expect(report.sections).toEqual(firstReport.sections);
});

it('keeps only the active dataset and its three predecessors', async () => {
  const predecessors = [
    await importCopy({}),
    await importCopy({}),
    await importCopy({}),
  ];
  const latest = await importCopy({});

  expect(
    await database.select().from(datasets).orderBy(datasets.id),
  ).toMatchObject([
    ...predecessors.map(({ datasetId }) => ({
      id: datasetId,
      isActive: false,
    })),
    { id: latest.datasetId, isActive: true },
  ]);
});

describe('a feed whose last service date has passed', () => {
  async function importFeed(id: string, serviceDate: string) {
    const gtfsSource = await writeGtfsDirectory({
      'calendar.txt': '',
      'calendar_dates.txt': `service_id,date,exception_type\nS,${serviceDate},1`,
    });
    return importCopy({ transitFeeds: [{ id, gtfsSource }] });
  }

  it('does not replace a timetable that still runs', async () => {
    const { datasetId } = await importFeed('bus', '20270501');

    await expect(importFeed('bus', '20261231')).rejects.toThrow(
      'Transit feed "bus": its last service date, 2026-12-31, has passed, but the active timetable runs until 2027-05-01',
    );
    expect((await loadNewDataset(database)).id).toBe(datasetId);
  });

  it('replaces a timetable that has ended too', async () => {
    await importFeed('summer', '20260830');

    const { datasetId } = await importFeed('summer', '20260831');

    expect((await loadNewDataset(database)).id).toBe(datasetId);
  });
});

it("sends a feed's header to its source, and stores no secret", async () => {
  vi.stubEnv('BUS_API_KEY', 'secret-value');
  const zipPath = await writeGtfsZip();
  const origin = await startHttpServer(
    express().use((request, response) =>
      request.get('X-Api-Key') === 'secret-value'
        ? response.sendFile(zipPath)
        : response.sendStatus(401),
    ),
  );

  await importCopy({
    transitFeeds: [
      {
        id: 'bus',
        gtfsSource: `${origin}/bus.zip`,
        requestHeaders: [
          { origin, name: 'X-Api-Key', valueVariable: 'BUS_API_KEY' },
        ],
      },
    ],
  });

  const storedBytes = Buffer.concat((await loadNewDataset(database)).parts);
  expect(storedBytes.includes('BUS_API_KEY')).toBe(true);
  expect(storedBytes.includes('secret-value')).toBe(false);
});

describe('invalid input', () => {
  it.each([
    [{ timeZone: 'Paris' }, 'region.json: timeZone: must be an IANA time zone'],
    [{ taxis: {} }, 'region.json: Unrecognized key: "taxis"'],
    [{ products: [] }, 'no product has the id "single"'],
    [{ boundarySource: 'absent.geojson' }, 'absent.geojson'],
    [
      { transitFeeds: [{ id: 'bus', gtfsSource: 'absent.zip' }] },
      /Transit feed "bus": .*absent\.zip/,
    ],
  ])('names the cause of %j', async (overrides, expectedMessage) => {
    await expect(importCopy(overrides)).rejects.toThrow(expectedMessage);
  });

  it('names a URL that answers 404, without its query string', async () => {
    const baseUrl = await startHttpServer(express());

    await expect(
      importCopy({ boundarySource: `${baseUrl}/boundary?key=secret` }),
    ).rejects.toThrow(`${baseUrl}/boundary: HTTP status 404`);
  });

  it('refuses a feed whose trips never run', async () => {
    const gtfsSource = await writeGtfsDirectory({
      'calendar.txt': '',
      'calendar_dates.txt': 'service_id,date,exception_type\nS,20270501,2',
    });

    await expect(
      importCopy({ transitFeeds: [{ id: 'bus', gtfsSource }] }),
    ).rejects.toThrow('Transit feed "bus": no trip runs on any date');
  });

  it('leaves the active dataset in place', async () => {
    const { id: activeId } = await loadNewDataset(database);

    await expect(
      importCopy({}, directory =>
        truncate(join(directory, sampleRegion.osmSource), 1000),
      ),
    ).rejects.toThrow(sampleRegion.osmSource);

    expect((await loadNewDataset(database)).id).toBe(activeId);
  });
});
