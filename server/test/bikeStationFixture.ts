import type { RentalStation } from '../src/feeds/gbfs/types.js';

export function buildBikeStation(
  overrides: Partial<RentalStation> = {},
): RentalStation {
  return {
    id: 'bikes:port',
    feedId: 'bikes',
    name: 'Grand Port',
    lat: 45.7,
    lon: 5.89,
    operator: {
      name: 'Lake Bikes',
      phone: null,
      webUrl: 'https://bikes.example.org',
      iosUrl: null,
      androidUrl: null,
    },
    pricingPlan: null,
    updatedAtMs: Date.parse('2027-01-11T07:00:00Z'),
    vehiclesAvailable: 3,
    docksAvailable: 5,
    isRenting: true,
    isReturning: true,
    isElectric: false,
    ...overrides,
  };
}
