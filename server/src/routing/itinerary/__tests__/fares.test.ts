import { describe, expect, it } from 'vitest';
import { createGridPlanner } from '../../../../test/gridPlanner.js';
import {
  buildCar,
  buildStation,
  buildZoneFeed,
  SINGLE_TICKET_REGION,
  TAXI,
  WESTBOUND_LINE,
} from './modeFixtures.js';

function buildPricingPlan(overrides) {
  return {
    currency: 'EUR',
    baseCents: 100,
    perMinute: [],
    perKm: [],
    ...overrides,
  };
}

function findBestItinerary(timetableText, options, query = {}) {
  return createGridPlanner(timetableText, options).planTrip(query)
    .itineraries[0];
}

describe('network tickets', () => {
  const options = { region: SINGLE_TICKET_REGION };

  it('cover a transfer within their validity', () => {
    const itinerary = findBestItinerary(
      `L1  A 08:00  B 08:10
       L2  B 08:59  C 09:10`,
      options,
    );

    expect(itinerary).toMatchObject({
      fareEstimateCents: 150,
      tickets: [
        { productId: 'single', qty: 1, totalCents: 150, legIndexes: [0, 1] },
      ],
    });
  });

  it('are bought again for a boarding after their validity', () => {
    const itinerary = findBestItinerary(
      `L1  A 08:00  B 08:10
       L2  B 09:01  C 09:10`,
      options,
    );

    expect(itinerary).toMatchObject({
      fareEstimateCents: 300,
      tickets: [{ qty: 2, totalCents: 300 }],
    });
  });

  it('cover an on-demand leg of the same network', () => {
    const itinerary = findBestItinerary('L1  B 08:30  C 08:40', {
      ...options,
      flexFeeds: [buildZoneFeed()],
    });

    expect(itinerary.legs.map(leg => leg.fare.cents)).toEqual([150, 0]);
  });
});

describe('fareEstimateCents', () => {
  it('is null when a feed has no fare', () => {
    expect(findBestItinerary('L1  A 08:00  C 08:20', {})).toMatchObject({
      fareEstimateCents: null,
      tickets: [],
    });
  });

  it('is null when one leg has no price, and the ticket still names its legs', () => {
    const bikeStations = [buildStation('West', 0), buildStation('East', 5000)];

    const itinerary = findBestItinerary(
      'L1  B 08:30  D 08:40',
      { region: SINGLE_TICKET_REGION, rentals: { bikeStations } },
      { to: 15_000 },
    );

    expect(itinerary).toMatchObject({
      fareEstimateCents: null,
      tickets: [{ legIndexes: [1] }],
    });
  });

  it("applies a feed's distance tariff", () => {
    const region = {
      transitFeeds: [{ id: 't', fare: { baseCents: 120, centsPerKm: 20 } }],
    };

    expect(
      findBestItinerary('T1  A 08:00  C 08:10', { region }).fareEstimateCents,
    ).toBe(320);
  });

  it('applies the taxi tariff', () => {
    expect(
      findBestItinerary(WESTBOUND_LINE, { region: { taxi: TAXI } })
        .fareEstimateCents,
    ).toBe(2300);
  });

  it.each([
    [
      'a free first half hour',
      { perMinute: [{ start: 30, end: null, interval: 30, rateCents: 200 }] },
      100,
    ],
    [
      'each interval begun',
      { perMinute: [{ start: 0, end: null, interval: 15, rateCents: 50 }] },
      200,
    ],
    [
      'a segment that ends',
      { perMinute: [{ start: 0, end: 10, interval: 1, rateCents: 5 }] },
      150,
    ],
    [
      'a rate charged once',
      { perKm: [{ start: 2, end: null, interval: 0, rateCents: 70 }] },
      170,
    ],
    ['another currency', { currency: 'CHF' }, null],
  ])(
    'prices a 20 min, 5 km bike leg under a plan with %s',
    (_, planOverrides, expectedCents) => {
      const bikeStations = [
        buildStation('West', 0, {
          pricingPlan: buildPricingPlan(planOverrides),
        }),
        buildStation('East', 5000),
      ];

      const itinerary = findBestItinerary(
        WESTBOUND_LINE,
        { rentals: { bikeStations } },
        { to: 5000 },
      );

      expect(itinerary.fareEstimateCents).toBe(expectedCents);
    },
  );

  it('includes the drive back of a round-trip car', () => {
    const pricingPlan = buildPricingPlan({
      perKm: [{ start: 0, end: null, interval: 1, rateCents: 40 }],
    });
    const cars = [buildCar('roundtrip_station', 0, { pricingPlan })];

    expect(
      findBestItinerary(WESTBOUND_LINE, { rentals: { cars } })
        .fareEstimateCents,
    ).toBe(900);
  });
});
