import { transit_realtime } from '#gtfs-realtime';
import { createFakeClock } from '../../../../test/fakeClock.js';
import { listItems } from '../../../../test/feedMessages.js';
import {
  parseTimetable,
  TEST_FEED_ID,
} from '../../../../test/textTimetable.js';
import { parseAlerts } from '../../../feeds/gtfs-realtime/alerts.js';
import { createAlertService } from '../../../runtime/alertService.js';
import { resolveAlerts } from '../../../routing/transit/alerts/resolveAlerts.js';

const { FeedMessage } = transit_realtime;

const timetable = parseTimetable(
  `
  L1  A 08:00  B 08:10  C 08:20
  L1  C 09:00  B 09:10  A 09:20
  L2  B 08:15  D 08:25
  TER E 08:00  F 08:30
  OUT X 08:00  Y 08:30
  `,
  {
    isInServiceArea: stop => !['X', 'Y'].includes(stop.id),
    routes: { TER: { mode: 'train', routeType: 2 } },
    trips: {
      'L1-2': { directionId: 1 },
      'OUT-1': { id: 'L2' },
      'TER-1': { id: 'OCESN6175F1187_F:TER' },
    },
  },
);

export function buildText(text: string) {
  return { translation: [{ text }] };
}

/** The service for a feed with one alert on line L1, at 07:00 on the timetable's day. */
export function createServiceWithAlert(overrides, flexFeeds = []) {
  return createServiceWithAlerts([overrides], flexFeeds);
}

/** The alerts have the ids t:a1, t:a2 and so on. */
export function createServiceWithAlerts(overridesByAlert, flexFeeds = []) {
  const message = FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: '2.0' },
    entity: overridesByAlert.map((overrides, index) => ({
      id: `a${index + 1}`,
      alert: {
        informedEntity: [{ routeId: 'L1' }],
        headerText: buildText('Roadworks'),
        ...overrides,
      },
    })),
  });
  const alerts = resolveAlerts(
    { timetable, flexFeeds },
    TEST_FEED_ID,
    listItems(parseAlerts(FeedMessage.encode(message).finish())),
  );

  return createAlertService(
    timetable,
    createFakeClock('2027-03-01T07:00:00Z'),
    () => alerts,
  );
}

export function findAlert(overrides, language: 'en' | 'fr' = 'en') {
  return createServiceWithAlert(overrides).listAlerts(language)[0];
}
