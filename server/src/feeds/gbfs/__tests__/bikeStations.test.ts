import { describe, expect, it } from 'vitest';
import {
  buildStation,
  buildStationStatus,
  readSystemFixture,
} from './gbfsFixtures.js';

function buildFiles({ station = {}, status = {} } = {}) {
  return {
    station_information: { stations: [buildStation(station)] },
    station_status: { stations: [buildStationStatus(status)] },
  };
}

async function readBikeStation(overrides, options?) {
  const system = await readSystemFixture(buildFiles(overrides), options);
  return system.bikeStations[0];
}

describe('GBFS versions', () => {
  it('reads a language-keyed discovery file', async () => {
    expect(await readBikeStation({}, { isLanguageKeyed: true })).toMatchObject({
      id: 'rental:s1',
      vehiclesAvailable: 5,
      docksAvailable: 7,
    });
  });

  it.each([1_800_000_000, '2027-01-15T09:00:00+01:00'])(
    'reads last_updated %s',
    async lastUpdated => {
      const system = await readSystemFixture(buildFiles(), {
        envelope: { last_updated: lastUpdated },
      });

      expect(system.updatedAtMs).toBe(1_800_000_000_000);
    },
  );

  it('reads a localised name', async () => {
    const station = await readBikeStation({
      station: { name: [{ text: 'Thermes', language: 'fr' }] },
    });

    expect(station.name).toBe('Thermes');
  });

  it('reads num_vehicles_available', async () => {
    const station = await readBikeStation({
      status: { num_bikes_available: undefined, num_vehicles_available: 3 },
    });

    expect(station.vehiclesAvailable).toBe(3);
  });

  it('reads flags written as 0 and 1', async () => {
    const station = await readBikeStation({
      status: { is_installed: 1, is_renting: 1, is_returning: 0 },
    });

    expect(station).toMatchObject({ isRenting: true, isReturning: false });
  });
});

describe('station status', () => {
  it('offers no bike when is_renting is false', async () => {
    expect(
      (await readBikeStation({ status: { is_renting: false } }))
        .vehiclesAvailable,
    ).toBe(0);
  });

  it('offers no dock when is_returning is false', async () => {
    expect(
      (await readBikeStation({ status: { is_returning: false } }))
        .docksAvailable,
    ).toBe(0);
  });

  it('omits a station that is not installed', async () => {
    expect(
      await readBikeStation({ status: { is_installed: false } }),
    ).toBeUndefined();
  });

  it('treats a missing num_docks_available as unlimited', async () => {
    expect(
      (await readBikeStation({ status: { num_docks_available: undefined } }))
        .docksAvailable,
    ).toBeNull();
  });

  it('does not count scooters as bikes', async () => {
    const system = await readSystemFixture({
      ...buildFiles({
        status: {
          vehicle_types_available: [
            { vehicle_type_id: 'b', count: 2 },
            { vehicle_type_id: 's', count: 3 },
          ],
        },
      }),
      vehicle_types: {
        vehicle_types: [
          { vehicle_type_id: 'b', form_factor: 'bicycle' },
          { vehicle_type_id: 's', form_factor: 'scooter_standing' },
        ],
      },
    });

    expect(system.bikeStations[0].vehiclesAvailable).toBe(2);
  });

  it('keeps the valid stations when one row is invalid', async () => {
    const system = await readSystemFixture({
      ...buildFiles(),
      station_information: { stations: [{ name: 'No id' }, buildStation()] },
    });

    expect(system.bikeStations.map(station => station.name)).toEqual(['Gare']);
  });
});

describe('rental_uris', () => {
  it("falls back to the operator's URL", async () => {
    expect((await readBikeStation({})).operator.webUrl).toBe(
      'https://example.org/',
    );
  });

  it('drops a scheme that is not configured', async () => {
    const station = await readBikeStation({
      station: { rental_uris: { ios: 'velolac://s1' } },
    });

    expect(station.operator.iosUrl).toBeNull();
  });

  it('keeps a configured scheme', async () => {
    const station = await readBikeStation(
      { station: { rental_uris: { ios: 'velolac://s1' } } },
      { operatorUrlSchemes: ['velolac'] },
    );

    expect(station.operator.iosUrl).toBe('velolac://s1');
  });
});

it.each([
  [0, 15],
  [60, 60],
  [3600, 300],
])(
  'polls a feed with a ttl of %i s every %i s',
  async (ttl, expectedSeconds) => {
    const system = await readSystemFixture(buildFiles(), { envelope: { ttl } });

    expect(system.pollIntervalSeconds).toBe(expectedSeconds);
  },
);

it('names the file whose list is missing', async () => {
  await expect(
    readSystemFixture({ ...buildFiles(), station_status: {} }),
  ).rejects.toThrow('station_status.json: data.stations');
});

it('names the file in which no row is valid', async () => {
  await expect(
    readBikeStation({ status: { is_renting: 'yes' } }),
  ).rejects.toThrow(
    'station_status.json: data.stations: no row is valid (is_renting:',
  );
});

it('keeps the stations when the pricing plans are unreadable', async () => {
  const system = await readSystemFixture({
    ...buildFiles(),
    system_pricing_plans: {},
  });

  expect(system.bikeStations).toMatchObject([
    { name: 'Gare', pricingPlan: null },
  ]);
});

it.each([
  [['electric_assist'], true],
  [['electric_assist', 'human'], false],
  [[], false],
])(
  'marks a fleet of %j as electric: %s',
  async (propulsionTypes, isElectric) => {
    const system = await readSystemFixture({
      ...buildFiles(),
      vehicle_types: {
        vehicle_types: propulsionTypes.map(type => ({
          vehicle_type_id: type,
          form_factor: 'bicycle',
          propulsion_type: type,
        })),
      },
    });

    expect(system.bikeStations[0].isElectric).toBe(isElectric);
  },
);
