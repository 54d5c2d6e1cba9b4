import type { SearchContext } from '../context.js';
import { ANY_TIME, ANYWHERE, type VehicleService } from './types.js';

export function listTaxiServices({
  network,
  modes,
  live,
}: SearchContext): VehicleService[] {
  const { taxi } = network.region;
  if (!taxi || !modes.includes('taxi')) {
    return [];
  }

  const window = {
    ...ANY_TIME,
    earliestStartSeconds: live.nowSeconds + taxi.pickupDelayMin * 60,
  };
  return [
    {
      profile: 'car',
      pickupArea: ANYWHERE,
      dropOffArea: ANYWHERE,
      uses: ['direct', 'access', 'egress'],
      listLegOptions: span => [{ leg: { kind: 'taxi', ...span }, window }],
    },
  ];
}
