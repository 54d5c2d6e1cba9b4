import { readFlexFeed } from '../feeds/gtfs-flex/readFlexFeed.js';
import type { FlexFeed } from '../feeds/gtfs-flex/types.js';
import { readGtfsFeed } from '../feeds/gtfs/readGtfsFeed.js';
import { InputError } from '../InputError.js';
import { readSource } from '../region/localSources.js';
import type { TransitFeedConfig } from '../region/regionSchema.js';
import { traceHop } from '../routing/street/traceHop.js';
import type { StreetRouter } from '../routing/street/types.js';
import type { Territory } from '../routing/territory/territory.js';
import { compileTimetable } from '../routing/transit/timetable/compileTimetable.js';
import type { SourceFeed } from '../routing/transit/timetable/feedCompiler.js';
import type { Timetable } from '../routing/transit/timetable/types.js';
import { computeTransfers } from '../routing/transit/transfers/computeTransfers.js';
import type { Dataset } from './dataset.js';
import {
  formatPercentage,
  type ImportProgressListener,
  type ImportReportSection,
} from './importReport.js';

interface ParsedFeed extends SourceFeed {
  flex: FlexFeed;
}

interface TransitContext {
  territory: Territory;
  streetRouter: StreetRouter;
  onProgress: ImportProgressListener;
}

interface CompiledTransit extends Pick<
  Dataset,
  'timetable' | 'transfers' | 'flexFeeds'
> {
  sections: ImportReportSection[];
}

async function readTransitFeed(
  {
    id,
    gtfsSource,
    requestHeaders,
    mode,
    includeSchoolRoutes,
  }: TransitFeedConfig,
  onProgress: ImportProgressListener,
): Promise<ParsedFeed> {
  const step = `Reading transit feed "${id}"`;
  onProgress(step);

  try {
    return await readSource(
      gtfsSource,
      async path => {
        const gtfs = await readGtfsFeed(path, {
          mode,
          includeSchoolRoutes,
          onProgress: ({ fileName, fraction }) =>
            onProgress(step, `${formatPercentage(fraction)} ${fileName}`),
        });
        return { id, gtfs, flex: await readFlexFeed(path, id, gtfs) };
      },
      requestHeaders,
    );
  } catch (error) {
    throw error instanceof InputError
      ? new InputError(`Transit feed "${id}": ${error.message}`)
      : error;
  }
}

function describeFeed(
  { id, gtfs, flex }: ParsedFeed,
  feedIndex: number,
  timetable: Timetable,
): ImportReportSection {
  const { tripCount, outsideTripCount, lastServiceDate } =
    timetable.feeds[feedIndex];

  return {
    title: `Transit feed "${id}"`,
    counts: {
      lines: timetable.routes.filter(route => route.feedIndex === feedIndex)
        .length,
      stops: timetable.stopGroups.filter(
        group => group.feedIndex === feedIndex && group.isInServiceArea,
      ).length,
      trips: tripCount,
      'on-demand trips': flex.trips.length,
    },
    notes: [
      ...(lastServiceDate ? [`Last service date: ${lastServiceDate}`] : []),
      ...(outsideTripCount > 0
        ? [
            `Skipped ${outsideTripCount} in trips.txt: no call in the service area`,
          ]
        : []),
    ],
    skipped: [...gtfs.report.skipped, ...flex.skipped],
  };
}

/** Activating a feed without trips would silently remove its lines from the app. */
function assertFeedHasTrips(
  { id, flex }: ParsedFeed,
  feedIndex: number,
  timetable: Timetable,
): void {
  const { tripCount, lastServiceDate } = timetable.feeds[feedIndex];

  if (tripCount + flex.trips.length === 0) {
    throw new InputError(
      `Transit feed "${id}": no usable trip calls in the service area; check gtfsSource and boundarySource`,
    );
  }
  if (lastServiceDate === null && flex.trips.length === 0) {
    throw new InputError(
      `Transit feed "${id}": no trip runs on any date; check calendar.txt and calendar_dates.txt`,
    );
  }
}

export async function compileTransit(
  configs: TransitFeedConfig[],
  { territory, streetRouter, onProgress }: TransitContext,
): Promise<CompiledTransit> {
  const feeds: ParsedFeed[] = [];
  for (const config of configs) {
    feeds.push(await readTransitFeed(config, onProgress));
  }

  onProgress('Compiling the timetable');
  const timetable = compileTimetable(feeds, {
    isInServiceArea: territory.isInServiceArea,
    drawHop: (from, to) => traceHop(streetRouter, from, to),
  });
  feeds.forEach((feed, feedIndex) =>
    assertFeedHasTrips(feed, feedIndex, timetable),
  );

  onProgress('Computing transfers');
  const transfers = computeTransfers(timetable, streetRouter);

  return {
    timetable,
    transfers,
    flexFeeds: feeds.map(feed => feed.flex),
    sections: feeds.map((feed, feedIndex) =>
      describeFeed(feed, feedIndex, timetable),
    ),
  };
}
