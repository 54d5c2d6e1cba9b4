import type { Schemas } from '../../../api/types';

export type NetworkLines = Pick<Schemas['Network'], 'name' | 'lines'>;

/** One entry for each operator. An operator with lines on both sides is in both. */
export interface Coverage {
  covered: NetworkLines[];
  uncovered: NetworkLines[];
}

function mergeByName(networks: NetworkLines[]): NetworkLines[] {
  const names = new Set(networks.map(({ name }) => name));

  return [...names].map(name => ({
    name,
    lines: networks
      .filter(network => network.name === name)
      .flatMap(({ lines }) => lines),
  }));
}

export function getCoverage(
  networks: Schemas['Network'][],
  productId: string,
): Coverage {
  const isCovered = ({ productIds }: Schemas['Network']): boolean =>
    productIds.includes(productId);

  return {
    covered: mergeByName(networks.filter(isCovered)),
    uncovered: mergeByName(networks.filter(network => !isCovered(network))),
  };
}
