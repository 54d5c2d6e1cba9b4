import type { Region } from '../../../region/regionSchema.js';
import { ANY_TIME, ANYWHERE, type VehicleService } from './types.js';

export function listTaxiServices(
  taxi: Region['taxi'],
  nowSeconds: number,
): VehicleService[] {
  if (!taxi) {
    return [];
  }

  const window = {
    ...ANY_TIME,
    earliestStartSeconds: nowSeconds + taxi.pickupDelayMin * 60,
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
