import { isBookable } from '../../../feeds/gtfs-flex/bookingPeriod.js';
import type { LineMode } from '../../../model/transit.js';
import type { Journey } from '../../transit/search/types.js';
import { getBookingTimeSeconds, getTimetabledPickup } from '../booking.js';
import type { SearchContext } from '../context.js';
import type { VehicleService } from '../modes/types.js';
import { type Candidate, createCandidate } from '../ranking/candidate.js';
import { isRegularMode, TRANSFER_SLACK_SECONDS } from '../ranking/cost.js';
import { getBoundaryAtOffset } from './cursor.js';
import { type Feeder, listWalkFeeders } from './feeders.js';
import { listJourneyLegs } from './journeyLegs.js';
import { listVehicleFeeders } from './vehicleFeeders.js';

const MAX_RIDE_COUNT = 5;

interface TransitSearch {
  accesses: Feeder[];
  egresses: Feeder[];
  modes: LineMode[];
}

/** Part of a page's time window, as page offsets. The end is exclusive. */
interface Slice {
  startOffsetSeconds: number;
  endOffsetSeconds: number;
}

export interface SliceResult {
  candidates: Candidate[];
  /** The next departures after the slice or, in an arrive-by search, the last arrivals before it. */
  candidatesBeyond: Candidate[];
}

export function createWalkingSearch(
  context: SearchContext,
  walkSeconds: number,
): TransitSearch {
  return {
    accesses: listWalkFeeders(context, 'access', walkSeconds),
    egresses: listWalkFeeders(context, 'egress', walkSeconds),
    modes: context.lineModes,
  };
}

function excludeTaxis(feeders: Feeder[]): Feeder[] {
  return feeders.filter(feeder =>
    feeder.legs.every(leg => leg.kind !== 'taxi'),
  );
}

/**
 * The searches that complement `walking`: one for each other way to reach and leave transit. In a
 * single search the fastest way, such as a taxi or a carpool line, would hide the others.
 */
export function listOtherSearches(
  context: SearchContext,
  walking: TransitSearch,
  servicesByProvider: VehicleService[][],
): TransitSearch[] {
  const modes = context.lineModes;

  const vehicleAccesses = servicesByProvider.map(services =>
    listVehicleFeeders(context, services, 'access'),
  );
  const vehicleEgresses = servicesByProvider.map(services =>
    listVehicleFeeders(context, services, 'egress'),
  );

  const searches = [
    ...vehicleAccesses.map(accesses => ({ ...walking, accesses })),
    ...vehicleEgresses.map(egresses => ({ ...walking, egresses })),
    {
      accesses: excludeTaxis(vehicleAccesses.flat()),
      egresses: excludeTaxis(vehicleEgresses.flat()),
      modes,
    },
  ];
  if (modes.some(isRegularMode) && !modes.every(isRegularMode)) {
    searches.push({ ...walking, modes: modes.filter(isRegularMode) });
  }

  return searches;
}

function runSearch(
  context: SearchContext,
  search: TransitSearch,
  slice: Slice,
): SliceResult {
  const { network, live, cursor, isArriveBy, isStepFree } = context;
  const boundaries = [slice.startOffsetSeconds, slice.endOffsetSeconds].map(
    offset => getBoundaryAtOffset(cursor, offset),
  );

  const { journeys, journeysBeyondWindow } = network.transitRouter.findJourneys(
    {
      ...search,
      timeSeconds: isArriveBy
        ? Math.max(...boundaries) - 1
        : Math.min(...boundaries),
      isArriveBy,
      windowSeconds: slice.endOffsetSeconds - slice.startOffsetSeconds,
      transferSlackSeconds: TRANSFER_SLACK_SECONDS,
      maxBoardingCount: MAX_RIDE_COUNT,
      isStepFree,
      overlay: live.overlay,
      isBookable: boarding =>
        isBookable(
          getTimetabledPickup(network, boarding),
          getBookingTimeSeconds(live),
        ),
    },
  );

  function convertJourney(journey: Journey): Candidate {
    const access = search.accesses[journey.accessIndex];
    const egress = search.egresses[journey.egressIndex];
    return createCandidate(
      context,
      listJourneyLegs(context, journey, access.legs, egress.legs),
      null,
    );
  }

  return {
    candidates: journeys.map(convertJourney),
    candidatesBeyond: journeysBeyondWindow.map(convertJourney),
  };
}

export function mergeResults(results: SliceResult[]): SliceResult {
  return {
    candidates: results.flatMap(result => result.candidates),
    candidatesBeyond: results.flatMap(result => result.candidatesBeyond),
  };
}

export function searchSlice(
  context: SearchContext,
  searches: TransitSearch[],
  slice: Slice,
): SliceResult {
  return mergeResults(
    searches
      .filter(
        ({ accesses, egresses }) => accesses.length > 0 && egresses.length > 0,
      )
      .map(search => runSearch(context, search, slice)),
  );
}
