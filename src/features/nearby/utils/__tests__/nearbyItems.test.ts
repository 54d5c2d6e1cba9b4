import { DEFAULT_POSITION } from '../../../../../dev/fakes';
import { buildNearbyItems } from '../../../../../dev/fixtures/nearbyScreen';
import { buildRacks, poiFixtures } from '../../../../../dev/fixtures/pois';
import { regionFixture } from '../../../../../dev/fixtures/region';
import { busStopFixture } from '../../../../../dev/fixtures/stops';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import { offsetCoordinate } from '../../../../utils/geometry';
import { createClusterIndex, listClusters } from '../clustering';
import {
  collapseRacks,
  listNearbyItems,
  rankTransportFirst,
} from '../nearbyItems';
import { buildNearbySpeech } from '../nearbyLabels';
import { listOfferedTypes, NEARBY_TYPES } from '../nearbyTypes';
import { findLatestSnapshot } from '../searchArea';

const area = { center: DEFAULT_POSITION, radiusMeters: 500 };

describe('listNearbyItems', () => {
  const snapshots = {
    stops: {
      area,
      updatedAtMs: 0,
      data: { stops: [busStopFixture], isRealtimeUnavailable: false },
    },
    pois: undefined,
  };

  it('lists every type together, the nearest first', () => {
    const items = buildNearbyItems({
      pois: [poiFixtures.box, poiFixtures.bikeStation],
    });

    expect(items.map(({ type }) => type)).toEqual([
      'stop',
      'bikeStation',
      'stop',
      'box',
      'carpoolStop',
    ]);
  });

  it('measures from the present centre and not from that of the snapshot', () => {
    const center = offsetCoordinate(busStopFixture, -30, 40);

    const [item] = listNearbyItems(
      snapshots,
      { ...area, center },
      NEARBY_TYPES,
    );

    expect(item.distanceMeters).toBeCloseTo(50, 1);
  });

  it('drops a cached item that is outside the present radius', () => {
    expect(
      listNearbyItems(snapshots, { ...area, radiusMeters: 100 }, NEARBY_TYPES),
    ).toEqual([]);
  });
});

describe('findLatestSnapshot', () => {
  const snapshot = { area, data: 'older', updatedAtMs: 1000 };

  it('prefers the most recent snapshot that contains the coordinate', () => {
    const newerSnapshot = { area, data: 'newer', updatedAtMs: 2000 };

    expect(
      findLatestSnapshot(
        [snapshot, newerSnapshot],
        offsetCoordinate(area.center, 40, 0),
      )?.data,
    ).toBe('newer');
  });

  it('ignores the snapshot of another area', () => {
    expect(
      findLatestSnapshot([snapshot], offsetCoordinate(area.center, 600, 0)),
    ).toBeUndefined();
  });
});

describe('collapseRacks', () => {
  it('keeps the two nearest racks among other results', () => {
    const items = collapseRacks(
      buildNearbyItems({ stops: [busStopFixture], pois: buildRacks(10) }),
    );

    expect(items.map(({ point }) => point.id)).toEqual([
      'osm:rack-0',
      'osm:rack-1',
      'bus:thermes',
    ]);
  });

  it('keeps every rack when there is nothing else', () => {
    expect(
      collapseRacks(buildNearbyItems({ stops: [], pois: buildRacks(10) })),
    ).toHaveLength(10);
  });
});

describe('rankTransportFirst', () => {
  it('puts every stop and vehicle above a nearer rack', () => {
    const items = buildNearbyItems({
      stops: [busStopFixture],
      pois: [...buildRacks(1), poiFixtures.bikeStation],
    });

    expect(rankTransportFirst(items).map(({ type }) => type)).toEqual([
      'stop',
      'bikeStation',
      'rack',
    ]);
  });
});

describe('listClusters', () => {
  const index = createClusterIndex(
    buildNearbyItems({
      stops: [],
      pois: [...buildRacks(3), poiFixtures.emptyBikeStation],
    }),
  );

  it.each([
    [14, [1, 3]],
    [18, [1, 1, 1, 1]],
  ])('at zoom %i gives clusters of %j items', (zoom, expectedCounts) => {
    expect(
      listClusters(index, zoom)
        .map(({ items }) => items.length)
        .sort(),
    ).toEqual(expectedCounts);
  });

  it('puts a stop before the racks of its cluster', () => {
    const items = buildNearbyItems({
      stops: [busStopFixture],
      pois: buildRacks(2),
    });

    const [cluster] = listClusters(createClusterIndex(items), 12);

    expect(cluster.items.map(({ type }) => type)).toEqual([
      'stop',
      'rack',
      'rack',
    ]);
  });
});

describe('listOfferedTypes', () => {
  it('leaves out the types that the region lacks', () => {
    expect(
      listOfferedTypes({
        ...regionFixture,
        stopKinds: ['train'],
        poiTypes: ['outlet', 'rack'],
      }),
    ).toEqual(['stop', 'rack', 'outlet']);
  });
});

describe('buildNearbySpeech', () => {
  it('reads each item with its distance, and a stop with two departures', () => {
    const items = buildNearbyItems({
      stops: [busStopFixture],
      pois: [poiFixtures.bikeStation, poiFixtures.outlet],
    });

    expect(buildNearbySpeech(items, FIXTURE_NOW)).toEqual([
      'Thermes, bus stop, 2 minutes walk, 140 metres',
      'Line 2 to Grand Port, in 3 minutes',
      'Line 1 to Plage du Bourget, in 8 minutes',
      'Hôtel de Ville, Bike station, 3 minutes walk, 190 metres, 3 bikes, 9 free docks',
      'Agence Bus du Lac, Ticket outlet, 6 minutes walk, 360 metres, Open until 12:30',
    ]);
  });
});
