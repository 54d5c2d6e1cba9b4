import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { getFeedDataPath } from '../../../../dev/feedData.js';
import { listItems } from '../../../../test/feedMessages.js';
import { createFakeClock } from '../../../../test/fakeClock.js';
import { parseAlerts } from '../../../feeds/gtfs-realtime/alerts.js';
import { readGtfsFeed } from '../../../feeds/gtfs/readGtfsFeed.js';
import { getDistanceMeters } from '../../../geometry/coordinate.js';
import { compileTimetable } from '../../../routing/transit/timetable/compileTimetable.js';
import { createAlertService } from '../../../runtime/alertService.js';
import { resolveAlerts } from '../../../routing/transit/alerts/resolveAlerts.js';

const AIX_LES_BAINS_STATION = { lat: 45.688, lon: 5.909 };

async function readCapture(path: string) {
  return listItems(parseAlerts(await readFile(getFeedDataPath(path))));
}

it("reads Brest's 12 alerts", async () => {
  const alerts = await readCapture('brest/alerts.pb');

  expect(alerts).toHaveLength(12);
  expect(alerts[2]).toMatchObject({
    selectors: [{ routeId: '14' }],
    title: { en: 'L14 direction Strasbourg [Déviation]' },
    impactPeriods: [{ startSeconds: 1_640_073_600, endSeconds: 1_640_196_000 }],
    effect: 'detour',
    severity: 'warning',
  });
});

it("keeps the one of SNCF's 110 alerts whose train calls at Aix-les-Bains", async () => {
  const gtfs = await readGtfsFeed(getFeedDataPath('grand-lac/sncf-gtfs.zip'));
  const timetable = compileTimetable([{ id: 'rail', gtfs }], {
    isInServiceArea: stop =>
      getDistanceMeters(stop, AIX_LES_BAINS_STATION) < 500,
  });
  const alerts = resolveAlerts(
    { timetable, flexFeeds: [] },
    'rail',
    await readCapture('grand-lac/sncf-alerts.pb'),
  );
  const service = createAlertService(
    timetable,
    createFakeClock('2026-11-16T14:58:00Z'),
    () => alerts,
  );

  expect(service.listAlerts('fr')).toMatchObject([
    {
      lineIds: ['rail:FR:Line::60faff89-b743-4b4b-a86b-3c0537769bfa:'],
      title: 'Le trafic est ralenti.',
      body: "Cause : panne d'un autre train sur la ligne affectant la circulation\u00a0à YERRES.",
      activeTo: '2026-11-16T15:06:00.000Z',
    },
  ]);
});
