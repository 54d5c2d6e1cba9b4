import { describe, expect, it } from 'vitest';
import { createFixtureGeocoder } from '../../../../test/geocoderFixture.js';
import { getGridCoordinate } from '../../../../test/streetFixtures.js';
import { createTestClient } from '../../../../test/testClient.js';
import { createPlacesRouter } from '../routes.js';

const geocoder = createFixtureGeocoder();
const client = createTestClient(createPlacesRouter(() => geocoder));

describe('GET /places', () => {
  it('returns the matching places', async () => {
    const response = await client.get('/places').query({ query: 'simond' });

    expect(response.body).toEqual({
      places: [
        {
          id: 'stop:bus:1',
          kind: 'stop',
          category: 'busStop',
          name: 'St-Simond',
          address: null,
          locality: 'Aix-les-Bains',
          ...getGridCoordinate(3000, 3000),
          stopId: 'bus:1',
          isInServiceArea: true,
        },
      ],
    });
  });

  it('applies lat, lon and limit', async () => {
    const response = await client
      .get('/places')
      .query({ query: 'eglise', limit: 1, ...getGridCoordinate(9000, 0) });

    expect(response.body.places).toMatchObject([
      { locality: 'Brison-Saint-Innocent' },
    ]);
  });

  it.each([
    ['a blank query', { query: '  ' }],
    ['a query of 101 characters', { query: 'a'.repeat(101) }],
    ['lat without lon', { query: 'lac', lat: 45.7 }],
    ['a limit above 20', { query: 'lac', limit: 21 }],
  ])('rejects %s', async (_description, parameters) => {
    const response = await client.get('/places').query(parameters);

    expect(response.body).toMatchObject({
      status: 400,
      code: 'invalid_request',
    });
  });
});

describe('GET /places/reverse', () => {
  it('returns the nearest address first', async () => {
    const response = await client
      .get('/places/reverse')
      .query(getGridCoordinate(1100, 1015));

    expect(response.body.places[0]).toMatchObject({
      kind: 'address',
      name: '12 Avenue du Lac',
    });
  });

  it('says that a coordinate with no place near it is outside the service area', async () => {
    const response = await client
      .get('/places/reverse')
      .query({ lat: 48, lon: 2 });

    expect(response.body).toEqual({ places: [], isInServiceArea: false });
  });

  it('rejects a latitude above 90', async () => {
    const response = await client
      .get('/places/reverse')
      .query({ lat: 91, lon: 5.9 });

    expect(response.body).toMatchObject({
      status: 400,
      code: 'invalid_request',
    });
  });
});
