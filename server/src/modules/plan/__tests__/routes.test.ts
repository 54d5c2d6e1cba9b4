import { describe, expect, it, vi } from 'vitest';
import {
  createGridPlanner,
  formatItinerary,
  formatPlan,
  toCoordinate,
} from '../../../../test/gridPlanner.js';
import { createTestClient } from '../../../../test/testClient.js';
import { encodePlanResponse } from '../../../runtime/planResponse.js';
import { createPlanRouter } from '../routes.js';

const { planner } = createGridPlanner(`
  L1  A 07:40  C 08:00
  L1  A 18:10  C 18:30
`);
const alertFixture = { id: 't:works', title: 'Roadworks', severity: 'info' };
const mockListLegAlerts = vi.fn(() => [alertFixture]);
const alerts = { listLegAlerts: mockListLegAlerts };
const plannerPool = {
  planTrip: (query, format) =>
    encodePlanResponse(planner.planTrip(query), alerts, format),
  refreshItinerary: (id, format) =>
    encodePlanResponse(planner.refreshItinerary(id), alerts, format),
};
const client = createTestClient(createPlanRouter(() => plannerPool));

function requestPlan({ from = 0, to = 10_000, ...parameters } = {}) {
  const { lat: fromLat, lon: fromLon } = toCoordinate(from);
  const { lat: toLat, lon: toLon } = toCoordinate(to);
  return client
    .get('/plan')
    .query({ fromLat, fromLon, toLat, toLon, ...parameters });
}

describe('GET /plan', () => {
  it('departs now by default', async () => {
    const response = await requestPlan();

    expect(formatPlan(response.body)).toEqual(['A 07:40 L1 C 08:00']);
  });

  it.each([
    ['gzip, br', 'gzip'],
    ['br', 'br'],
    ['gzip;q=0', undefined],
  ])(
    'answers Accept-Encoding %s with Content-Encoding %s',
    async (acceptEncoding, expectedEncoding) => {
      const response = await requestPlan().set(
        'Accept-Encoding',
        acceptEncoding,
      );

      expect(response.headers['content-encoding']).toBe(expectedEncoding);
      expect(formatPlan(response.body)).toEqual(['A 07:40 L1 C 08:00']);
    },
  );

  it('reads dateTime with its offset, and arriveBy', async () => {
    const response = await requestPlan({
      dateTime: '2027-03-01T19:30:00+01:00',
      arriveBy: true,
    });

    expect(formatPlan(response.body)).toEqual(['A 18:10 L1 C 18:30']);
  });

  it("attaches each leg's alerts in the requested language", async () => {
    const response = await requestPlan({ from: 100 }).set(
      'Accept-Language',
      'fr',
    );

    expect(response.body.itineraries[0].legs.map(leg => leg.alerts)).toEqual([
      [],
      [alertFixture],
    ]);
    expect(mockListLegAlerts).toHaveBeenLastCalledWith('fr', {
      lineId: 't:L1',
      tripId: 't:L1-1',
      serviceDate: '2027-03-01',
      stopIds: ['t:A', 't:C'],
      startAt: new Date('2027-03-01T07:40:00Z'),
      endAt: new Date('2027-03-01T08:00:00Z'),
    });
  });

  it('attaches the first two of 1,000 alerts and counts the others', async () => {
    mockListLegAlerts.mockReturnValueOnce(
      Array.from({ length: 1000 }, (_, index) => ({
        ...alertFixture,
        id: `t:${index}`,
      })),
    );

    const response = await requestPlan();

    expect(response.body.itineraries[0].legs[0]).toMatchObject({
      alerts: [{ id: 't:0' }, { id: 't:1' }],
      otherAlertCount: 998,
    });
  });

  it("cuts an alert's title at 120 characters", async () => {
    mockListLegAlerts.mockReturnValueOnce([
      { ...alertFixture, title: '🚧'.repeat(500) },
    ]);

    const response = await requestPlan();

    expect(response.body.itineraries[0].legs[0].alerts[0].title).toBe(
      `${'🚧'.repeat(119)}…`,
    );
  });

  it.each([
    ['origin', { from: -5100 }],
    ['destination', { to: 40_000 }],
  ])('refuses an out-of-area %s', async (field, parameters) => {
    const response = await requestPlan(parameters);

    expect(response.body).toMatchObject({
      status: 422,
      code: 'outside_service_area',
      field,
    });
  });

  it('accepts a destination less than 5 km outside the territory', async () => {
    const response = await requestPlan({ to: 24_900 });

    expect(response.status).toBe(200);
  });

  it.each([
    { fromLat: '' },
    { toLon: 181 },
    { modes: 'bus,boat' },
    { dateTime: 'tomorrow' },
    { stepFree: 'maybe' },
  ])('refuses %o and names the parameter', async parameters => {
    const response = await requestPlan(parameters);

    expect(response.status).toBe(400);
    expect(response.body.detail).toContain(Object.keys(parameters)[0]);
  });

  it('refuses a malformed cursor', async () => {
    const response = await requestPlan({ cursor: 'later.soon' });

    expect(response.body).toMatchObject({
      status: 400,
      code: 'invalid_cursor',
    });
  });
});

describe('GET /itineraries/:id', () => {
  it('returns the itinerary with its alerts', async () => {
    const [{ id }] = (await requestPlan()).body.itineraries;

    const response = await client.get(`/itineraries/${id}`);

    expect(formatItinerary(response.body)).toBe('A 07:40 L1 C 08:00');
    expect(response.body.legs[0].alerts).toEqual([alertFixture]);
  });

  it('refuses a malformed id', async () => {
    const response = await client.get('/itineraries/unknown');

    expect(response.body).toMatchObject({
      status: 400,
      code: 'invalid_itinerary_id',
    });
  });

  it('does not find an itinerary of another dataset', async () => {
    const [{ id }] = createGridPlanner('L9  A 08:10  C 08:30').planTrip()
      .itineraries;

    const response = await client.get(`/itineraries/${id}`);

    expect(response.body).toMatchObject({
      status: 404,
      code: 'itinerary_not_found',
    });
  });
});
