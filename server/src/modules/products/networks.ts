import type { Dataset } from '../../dataset/dataset.js';
import type { Line } from '../../model/transit.js';

/** The lines that one operator runs in one feed. */
export interface Network {
  name: string;
  /** The feed's `fare.productId`. Null if the feed has its own tariff or an unknown one. */
  fareProductId: string | null;
  lines: Line[];
}

export function listNetworks({
  region,
  timetable,
  flexFeeds,
}: Pick<Dataset, 'region' | 'timetable' | 'flexFeeds'>): Network[] {
  const operatedLines = [
    ...timetable.routes.map(({ line, agency, feedIndex }) => ({
      line,
      agency,
      feedId: timetable.feeds[feedIndex].id,
    })),
    ...flexFeeds.flatMap(feed => feed.trips),
  ];
  const uniqueLines = [
    ...new Map(operatedLines.map(entry => [entry.line.id, entry])).values(),
  ];

  return region.transitFeeds.flatMap(({ id, fare }) => {
    const feedLines = uniqueLines.filter(({ feedId }) => feedId === id);
    const agencyNames = new Set(feedLines.map(({ agency }) => agency.name));

    return [...agencyNames].map(name => ({
      name,
      fareProductId: fare && 'productId' in fare ? fare.productId : null,
      lines: feedLines
        .filter(({ agency }) => agency.name === name)
        .map(({ line }) => line),
    }));
  });
}

/**
 * A product that feeds name as their fare covers those feeds, as in the planner's prices.
 * Any other product, such as a pass, covers every feed whose fare is a product.
 */
export function listCoveredNetworks(
  networks: Network[],
  productId: string,
): Network[] {
  const namingNetworks = networks.filter(
    ({ fareProductId }) => fareProductId === productId,
  );

  return namingNetworks.length > 0
    ? namingNetworks
    : networks.filter(({ fareProductId }) => fareProductId !== null);
}

/** The name on a validated ticket: the operator of most of the covered lines, else `regionName`. */
export function getNetworkName(
  networks: Network[],
  productId: string,
  regionName: string,
): string {
  const lineOperators = listCoveredNetworks(networks, productId).flatMap(
    ({ name, lines }) => lines.map(() => name),
  );
  const isMajority = (name: string): boolean =>
    lineOperators.filter(operator => operator === name).length >
    lineOperators.length / 2;

  return [...new Set(lineOperators)].find(isMajority) ?? regionName;
}
