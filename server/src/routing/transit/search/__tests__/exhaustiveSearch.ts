// A reference search that shares no code with the router. Times are minutes.

function listRides(trips) {
  return trips.flatMap(calls =>
    calls.flatMap((board, position) =>
      calls
        .slice(position + 1)
        .filter(alight => !board.isSkipped && !alight.isSkipped)
        .map(alight => ({ board, alight })),
    ),
  );
}

function isDominated(journey, journeys) {
  return journeys.some(
    other =>
      other.departure >= journey.departure &&
      other.arrival <= journey.arrival &&
      other.rideCount <= journey.rideCount &&
      formatCriteria(other) !== formatCriteria(journey),
  );
}

export function formatCriteria({ departure, arrival, rideCount }) {
  return `${departure}-${arrival} in ${rideCount}`;
}

/** The Pareto set on departure, arrival and rides, by trying every sequence of rides. */
export function findParetoJourneys({
  trips,
  footpaths,
  accesses,
  egresses,
  slack,
  maxRideCount,
}) {
  const rides = listRides(trips);
  const journeys = new Map();

  function canTransfer(alight, board) {
    const walk =
      alight.stopId === board.stopId
        ? 0
        : footpaths[`${alight.stopId} ${board.stopId}`];
    return (
      walk !== undefined && alight.arrival + walk + slack <= board.departure
    );
  }

  for (const firstRide of rides.filter(
    ({ board }) => board.stopId in accesses,
  )) {
    const departure =
      firstRide.board.departure - accesses[firstRide.board.stopId];
    let lastRides = [firstRide];

    for (let rideCount = 1; rideCount <= maxRideCount; rideCount++) {
      const alights = [...new Set(lastRides.map(ride => ride.alight))];
      for (const alight of alights.filter(({ stopId }) => stopId in egresses)) {
        const journey = {
          departure,
          arrival: alight.arrival + egresses[alight.stopId],
          rideCount,
        };
        journeys.set(formatCriteria(journey), journey);
      }
      lastRides = rides.filter(({ board }) =>
        alights.some(alight => canTransfer(alight, board)),
      );
    }
  }

  const candidates = [...journeys.values()];
  return candidates.filter(journey => !isDominated(journey, candidates));
}
