import { SECONDS_PER_DAY } from '../../../model/serviceDay.js';
import type { LegMode } from '../../../model/leg.js';
import type { Itinerary, TripPlan } from '../../../model/itinerary.js';
import type { Network } from '../network.js';
import { PathFinder } from '../pathFinder.js';
import type { TripSearch } from '../tripSearch.js';
import { scheduleLegs, sumDurations } from '../legs.js';
import type { VehicleService } from '../modes/types.js';
import {
  type Candidate,
  clampToWindow,
  createCandidate,
} from '../ranking/candidate.js';
import { removeDominated } from '../ranking/dominance.js';
import { createCandidateFilter } from '../ranking/filters.js';
import type { RunGroup } from '../ranking/runGroups.js';
import { selectPage } from '../ranking/selectPage.js';
import { listTags } from '../ranking/tags.js';
import {
  describeItinerary,
  describeRun,
} from '../response/describeItinerary.js';
import type { LiveState } from '../types.js';
import { isFirstPage } from './cursor.js';
import { createPageCursors } from './pageCursors.js';
import {
  searchSlices,
  searchWindow,
  type WindowResult,
} from './searchWindow.js';
import {
  findDirectWalk,
  listDirectRoutes,
  type StreetRoute,
} from './streetRoutes.js';

const USUAL_DIRECT_WALK_SECONDS = 45 * 60;
/** Applies when no line runs within PROMPT_SERVICE_SECONDS. */
const LONG_DIRECT_WALK_SECONDS = 2 * 3600;
const PROMPT_SERVICE_SECONDS = 3600;

/** Starts `route` as near to the requested time as its window allows. */
function scheduleRoute(
  network: Network,
  search: TripSearch,
  { legs, window }: StreetRoute,
): Candidate {
  const { direction, boundarySeconds } = search.cursor;
  const timeSeconds =
    direction === 'later' ? boundarySeconds : boundarySeconds - 1;
  const startSeconds = search.isArriveBy
    ? timeSeconds - sumDurations(legs)
    : timeSeconds;

  return createCandidate(
    network,
    search,
    scheduleLegs(legs, clampToWindow(startSeconds, window)),
    window,
  );
}

function getMaxDirectWalkSeconds(
  { modes, maxWalkSeconds }: TripSearch,
  timetabled: Candidate[],
): number {
  if (modes.length === 0 || maxWalkSeconds < Infinity) {
    return maxWalkSeconds;
  }

  const hasPromptService = timetabled.some(
    ({ offsetSeconds }) => offsetSeconds < PROMPT_SERVICE_SECONDS,
  );
  return hasPromptService
    ? USUAL_DIRECT_WALK_SECONDS
    : LONG_DIRECT_WALK_SECONDS;
}

function listUnavailableModes(
  modes: LegMode[],
  { rentals }: LiveState,
): LegMode[] {
  return modes.filter(
    mode =>
      (mode === 'bike' && rentals.bikeState === 'unavailable') ||
      (mode === 'carshare' && rentals.carState === 'unavailable'),
  );
}

export function planPage(
  network: Network,
  live: LiveState,
  search: TripSearch,
  servicesByProvider: VehicleService[][],
): TripPlan {
  const paths = new PathFinder(network, search);
  const isViable = createCandidateFilter(network, live, paths, search);

  function listDirectCandidates(routes: (StreetRoute | null)[]): Candidate[] {
    return routes
      .filter(route => route !== null)
      .map(route => scheduleRoute(network, search, route))
      .filter(
        ({ offsetSeconds }) =>
          offsetSeconds >= 0 && offsetSeconds < SECONDS_PER_DAY,
      )
      .filter(isViable);
  }

  function listOfferedDirects(
    directs: Candidate[],
    transit: WindowResult,
  ): Candidate[] {
    const maxWalkSeconds = getMaxDirectWalkSeconds(search, transit.candidates);
    const walk = findDirectWalk(paths, search, maxWalkSeconds);
    const timelyDirects = directs.filter(
      ({ offsetSeconds }) =>
        transit.candidates.length === 0 ||
        offsetSeconds < transit.windowSeconds,
    );
    return removeDominated([...timelyDirects, ...listDirectCandidates([walk])]);
  }

  const directs = listDirectCandidates([
    findDirectWalk(paths, search, USUAL_DIRECT_WALK_SECONDS),
    ...servicesByProvider
      .flat()
      .flatMap(service => listDirectRoutes(network, paths, search, service)),
  ]);
  const slices = searchSlices(network, live, search, servicesByProvider);
  const transit = searchWindow(search, slices, directs, isViable);
  const page = selectPage(search, [
    ...transit.candidates,
    // Itineraries without a timetable are the same at any time, so only the first page has them.
    ...(isFirstPage(search.cursor) ? listOfferedDirects(directs, transit) : []),
  ]);

  function describeGroup(group: RunGroup): Itinerary {
    const itinerary = describeItinerary(network, live, paths, group.legs);
    itinerary.tags = listTags(search, page.groups, group);
    itinerary.otherRuns = group.otherRuns.map(run =>
      describeRun(network, search, run.legs),
    );
    return itinerary;
  }

  return {
    itineraries: page.groups.map(describeGroup),
    ...createPageCursors(search, page, transit),
    earliestArriveAt: null,
    unavailableModes: listUnavailableModes(search.modes, live),
  };
}
