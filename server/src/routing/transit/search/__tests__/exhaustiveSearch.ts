// A reference search that shares no code with the router. Times are minutes.

function listLegs(trips) {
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
      other.boardingCount <= journey.boardingCount &&
      formatCriteria(other) !== formatCriteria(journey),
  );
}

export function formatCriteria({ departure, arrival, boardingCount }) {
  return `${departure}-${arrival} in ${boardingCount}`;
}

/** The Pareto set on departure, arrival and legs, by trying every sequence of legs. */
export function findParetoJourneys({
  trips,
  footpaths,
  accesses,
  egresses,
  slack,
  maxBoardingCount,
}) {
  const legs = listLegs(trips);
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

  for (const firstLeg of legs.filter(({ board }) => board.stopId in accesses)) {
    const departure =
      firstLeg.board.departure - accesses[firstLeg.board.stopId];
    let lastLegs = [firstLeg];

    for (
      let boardingCount = 1;
      boardingCount <= maxBoardingCount;
      boardingCount++
    ) {
      const alights = [...new Set(lastLegs.map(leg => leg.alight))];
      for (const alight of alights.filter(({ stopId }) => stopId in egresses)) {
        const journey = {
          departure,
          arrival: alight.arrival + egresses[alight.stopId],
          boardingCount,
        };
        journeys.set(formatCriteria(journey), journey);
      }
      lastLegs = legs.filter(({ board }) =>
        alights.some(alight => canTransfer(alight, board)),
      );
    }
  }

  const candidates = [...journeys.values()];
  return candidates.filter(journey => !isDominated(journey, candidates));
}
