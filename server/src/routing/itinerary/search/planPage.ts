import { SECONDS_PER_DAY } from '../../../model/serviceDay.js';
import type { LegMode } from '../../../model/leg.js';
import type { TripPlan } from '../../../model/itinerary.js';
import type { SearchContext } from '../context.js';
import { scheduleLegs, sumDurations } from '../legs.js';
import type { VehicleService } from '../modes/types.js';
import {
  type Candidate,
  clampToWindow,
  createCandidate,
} from '../ranking/candidate.js';
import { removeDominated } from '../ranking/dominance.js';
import { removePointless } from '../ranking/filters.js';
import { listTags, selectPage } from '../ranking/selectPage.js';
import { describeItinerary } from '../response/describeItinerary.js';
import { isFirstPage } from './cursor.js';
import { createPageCursors } from './pageCursors.js';
import { searchWindow, type WindowResult } from './searchWindow.js';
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
  context: SearchContext,
  { legs, window }: StreetRoute,
): Candidate {
  const { direction, boundarySeconds } = context.cursor;
  const timeSeconds =
    direction === 'later' ? boundarySeconds : boundarySeconds - 1;
  const startSeconds = context.isArriveBy
    ? timeSeconds - sumDurations(legs)
    : timeSeconds;

  return createCandidate(
    context,
    scheduleLegs(legs, clampToWindow(startSeconds, window)),
    window,
  );
}

function listDirectCandidates(
  context: SearchContext,
  routes: (StreetRoute | null)[],
): Candidate[] {
  const candidates = routes
    .filter(route => route !== null)
    .map(route => scheduleRoute(context, route))
    .filter(
      ({ offsetSeconds }) =>
        offsetSeconds >= 0 && offsetSeconds < SECONDS_PER_DAY,
    );

  return removePointless(context, candidates);
}

function getMaxWalkSeconds(
  { modes }: SearchContext,
  timetabled: Candidate[],
): number {
  if (modes.length === 0) {
    return Infinity;
  }

  const hasPromptService = timetabled.some(
    ({ offsetSeconds }) => offsetSeconds < PROMPT_SERVICE_SECONDS,
  );
  return hasPromptService
    ? USUAL_DIRECT_WALK_SECONDS
    : LONG_DIRECT_WALK_SECONDS;
}

/** Itineraries without a timetable are the same at any time, so only the first page has them. */
function listOfferedDirects(
  context: SearchContext,
  directs: Candidate[],
  transit: WindowResult,
): Candidate[] {
  if (!isFirstPage(context.cursor)) {
    return [];
  }

  const walk = findDirectWalk(
    context,
    getMaxWalkSeconds(context, transit.candidates),
  );
  const timelyDirects = directs.filter(
    ({ offsetSeconds }) =>
      transit.candidates.length === 0 || offsetSeconds < transit.windowSeconds,
  );
  return removeDominated(
    [...timelyDirects, ...listDirectCandidates(context, [walk])],
    [],
  );
}

function listUnavailableModes({
  modes,
  live: { rentals },
}: SearchContext): LegMode[] {
  return modes.filter(
    mode =>
      (mode === 'bike' && rentals.bikeState === 'unavailable') ||
      (mode === 'carshare' && rentals.carState === 'unavailable'),
  );
}

export function planPage(
  context: SearchContext,
  servicesByProvider: VehicleService[][],
): TripPlan {
  const directs = listDirectCandidates(context, [
    findDirectWalk(context, USUAL_DIRECT_WALK_SECONDS),
    ...servicesByProvider
      .flat()
      .flatMap(service => listDirectRoutes(context, service)),
  ]);
  const transit = searchWindow(context, servicesByProvider, directs);
  const page = selectPage(context, [
    ...transit.candidates,
    ...listOfferedDirects(context, directs, transit),
  ]);

  return {
    itineraries: page.candidates.map(candidate => ({
      ...describeItinerary(context, candidate.legs),
      tags: listTags(context, page, candidate),
    })),
    ...createPageCursors(context, page, transit),
    earliestArriveAt: null,
    unavailableModes: listUnavailableModes(context),
  };
}
