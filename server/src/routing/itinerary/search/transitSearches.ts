import { isBookable } from '../../../feeds/gtfs-flex/bookingPeriod.js';
import type { LineMode } from '../../../model/transit.js';
import { getOrCreate } from '../../../utils/collections.js';
import type {
  Journey,
  JourneyLeg,
  TransitResult,
} from '../../transit/search/types.js';
import { getTripRun, type TripRun } from '../../transit/timetable/tripRun.js';
import { getBookingTimeSeconds, getTimetabledPickup } from '../booking.js';
import { getTransferSlackSeconds, getWalkTimeFactor } from '../mobility.js';
import type { Network } from '../network.js';
import type { TripSearch } from '../tripSearch.js';
import type { VehicleService } from '../modes/types.js';
import { type Candidate, createCandidate } from '../ranking/candidate.js';
import { isRegularMode } from '../ranking/cost.js';
import type { LiveState } from '../types.js';
import { getBoundaryAtOffset } from './cursor.js';
import { type Feeder, listWalkFeeders } from './feeders.js';
import { listJourneyLegs } from './journeyLegs.js';
import { listVehicleFeeders } from './vehicleFeeders.js';

const MAX_BOARDING_COUNT = 5;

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
  network: Network,
  search: TripSearch,
  walkSeconds: number,
): TransitSearch {
  return {
    accesses: listWalkFeeders(network, search, 'access', walkSeconds),
    egresses: listWalkFeeders(network, search, 'egress', walkSeconds),
    modes: search.lineModes,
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
  network: Network,
  search: TripSearch,
  walking: TransitSearch,
  servicesByProvider: VehicleService[][],
): TransitSearch[] {
  const modes = search.lineModes;

  const vehicleAccesses = servicesByProvider.map(services =>
    listVehicleFeeders(network, search, services, 'access'),
  );
  const vehicleEgresses = servicesByProvider.map(services =>
    listVehicleFeeders(network, search, services, 'egress'),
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

function findJourneys(
  network: Network,
  live: LiveState,
  search: TripSearch,
  transitSearch: TransitSearch,
  slice: Slice,
): TransitResult {
  const { cursor, isArriveBy, isStepFree, maxWalkSeconds } = search;
  const boundaries = [slice.startOffsetSeconds, slice.endOffsetSeconds].map(
    offset => getBoundaryAtOffset(cursor, offset),
  );

  return network.transitRouter.findJourneys({
    ...transitSearch,
    timeSeconds: isArriveBy
      ? Math.max(...boundaries) - 1
      : Math.min(...boundaries),
    isArriveBy,
    windowSeconds: slice.endOffsetSeconds - slice.startOffsetSeconds,
    transferSlackSeconds: getTransferSlackSeconds(search),
    walkTimeFactor: getWalkTimeFactor(search),
    maxWalkSeconds,
    maxBoardingCount: MAX_BOARDING_COUNT,
    isStepFree,
    overlay: live.overlay,
    isBookable: boarding =>
      isBookable(
        getTimetabledPickup(network, boarding),
        getBookingTimeSeconds(live),
      ),
  });
}

/** The returned function reads each run once, because the journeys of one search share many. */
export function createSliceSearcher(
  network: Network,
  live: LiveState,
  search: TripSearch,
): (transitSearch: TransitSearch, slice: Slice) => SliceResult {
  const data = { timetable: network.timetable, overlay: live.overlay };
  const runsByKey = new Map<string, TripRun>();
  const getRun = ({ tripIndex, serviceDay }: JourneyLeg): TripRun =>
    getOrCreate(runsByKey, `${tripIndex},${serviceDay}`, () =>
      getTripRun(data, tripIndex, serviceDay),
    );

  return (transitSearch, slice) => {
    const { accesses, egresses } = transitSearch;
    if (accesses.length === 0 || egresses.length === 0) {
      return { candidates: [], candidatesBeyond: [] };
    }

    function convertJourney(journey: Journey): Candidate {
      const access = accesses[journey.accessIndex].legs;
      const egress = egresses[journey.egressIndex].legs;
      const legs = listJourneyLegs(network, getRun, journey, access, egress);
      return createCandidate(network, search, legs, null);
    }

    const found = findJourneys(network, live, search, transitSearch, slice);
    return {
      candidates: found.journeys.map(convertJourney),
      candidatesBeyond: found.journeysBeyondWindow.map(convertJourney),
    };
  };
}
