import { transit_realtime } from '#gtfs-realtime';
import { parseAlerts } from '../src/feeds/gtfs-realtime/alerts.js';
import { applyClosures } from '../src/routing/transit/alerts/applyClosures.js';
import { resolveAlerts } from '../src/routing/transit/alerts/resolveAlerts.js';
import { listItems } from './feedMessages.js';
import { parseClockTime, TEST_FEED_ID } from './textTimetable.js';

const { FeedMessage } = transit_realtime;

export function buildNoServiceAlert(selector, start = '00:00', end = '24:00') {
  return {
    effect: 'NO_SERVICE',
    informedEntity: [selector],
    activePeriod: [{ start: parseClockTime(start), end: parseClockTime(end) }],
  };
}

/** Applies Alert messages, given in their JSON form, to `data` by way of their encoded form. */
export function applyAlerts(data, messages, flexFeeds = []) {
  const feedMessage = FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: '2.0' },
    entity: messages.map((alert, index) => ({ id: String(index), alert })),
  });
  const alerts = resolveAlerts(
    { timetable: data.timetable, flexFeeds },
    TEST_FEED_ID,
    listItems(parseAlerts(FeedMessage.encode(feedMessage).finish())),
  );

  return { overlay: applyClosures(data, alerts), alerts };
}
