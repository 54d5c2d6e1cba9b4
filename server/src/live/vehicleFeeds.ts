import { getEpochSeconds } from '../clock.js';
import {
  MAX_POSITION_AGE_SECONDS,
  parseVehiclePositions,
  type VehiclePositionFeed,
} from '../feeds/gtfs-realtime/vehiclePositions.js';
import type { TransitFeedConfig } from '../region/regionSchema.js';
import { runSteps } from '../utils/steps.js';
import { createFeedDownloader } from './feedDownload.js';
import { FeedPoller, type PollerDependencies } from './feedPoller.js';

const POLL_INTERVAL_MS = 10_000;

/** By feed id, for the feeds that have a vehiclePositionsUrl. */
export function createVehiclePollers(
  feeds: TransitFeedConfig[],
  { clock, logger }: PollerDependencies,
): Map<string, FeedPoller<VehiclePositionFeed>> {
  const pollersByFeedId = new Map<string, FeedPoller<VehiclePositionFeed>>();

  for (const { id: feedId, vehiclePositionsUrl, requestHeaders } of feeds) {
    if (vehiclePositionsUrl) {
      const downloadFeed = createFeedDownloader(requestHeaders);
      const poller = new FeedPoller(
        async () => {
          const feed = await runSteps(
            parseVehiclePositions(
              await downloadFeed(vehiclePositionsUrl),
              getEpochSeconds(clock.getCurrentTime()),
            ),
          );
          return {
            value: feed,
            updatedAtMs: feed.timestampSeconds * 1000,
            maxAgeMs: MAX_POSITION_AGE_SECONDS * 1000,
            pollIntervalMs: POLL_INTERVAL_MS,
          };
        },
        { clock, logger: logger.child({ feedId, kind: 'vehiclePositions' }) },
      );
      pollersByFeedId.set(feedId, poller);
    }
  }
  return pollersByFeedId;
}
