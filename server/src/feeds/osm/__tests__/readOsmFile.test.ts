import { describe, expect, it } from 'vitest';
import { writeTemporaryFile } from '../../../../test/temporaryFile.js';
import { readOsmFile } from '../readOsmFile.js';

const NODES = [
  { type: 'node', id: 1, lat: 45, lon: 5 },
  { type: 'node', id: 2, lat: 45, lon: 6 },
  { type: 'node', id: 3, lat: 46, lon: 6 },
  { type: 'node', id: 4, lat: 46, lon: 5 },
];
const STREET = {
  type: 'way',
  id: 10,
  nodes: [1, 2],
  tags: { highway: 'residential' },
};
const AREA = { type: 'way', id: 11, nodes: [1, 2, 3, 4, 1] };

function buildNode(tags) {
  return { type: 'node', id: 5, lat: 45.1, lon: 5.1, tags };
}

async function readElements(elements, options) {
  return readOsmFile(
    await writeTemporaryFile('streets.osm.json', JSON.stringify({ elements })),
    options,
  );
}

function readWithStreet(...elements) {
  return readElements([...NODES, STREET, ...elements]);
}

function listNodeIds({ ways }) {
  return ways.map(({ nodes }) => nodes.map(({ id }) => id));
}

describe('ways', () => {
  it('resolves nodes that are listed after their way', async () => {
    expect(listNodeIds(await readElements([STREET, ...NODES]))).toEqual([
      [1, 2],
    ]);
  });

  it('reads the inline coordinates of `out geom`', async () => {
    const geometry = [
      { lat: 45, lon: 5 },
      { lat: 45, lon: 6 },
    ];

    const { ways } = await readElements([{ ...STREET, geometry }]);

    expect(ways[0].nodes).toEqual([
      { id: 1, lat: 45, lon: 5 },
      { id: 2, lat: 45, lon: 6 },
    ]);
  });

  it('splits a way at a missing node', async () => {
    const osmData = await readElements([
      ...NODES,
      { ...STREET, nodes: [1, 2, 99, 3, 4] },
    ]);

    expect(listNodeIds(osmData)).toEqual([
      [1, 2],
      [3, 4],
    ]);
  });

  it('clips a way to the bounds', async () => {
    const bounds = { minLat: 44, minLon: 5.5, maxLat: 47, maxLon: 7 };

    const osmData = await readElements(
      [...NODES, { ...STREET, nodes: [1, 2, 3, 4] }],
      { bounds },
    );

    expect(listNodeIds(osmData)).toEqual([[2, 3]]);
  });

  it('keeps only the towns among the places beyond the bounds', async () => {
    const bounds = { minLat: 44, minLon: 5.5, maxLat: 47, maxLon: 7 };
    const places = [
      { place: 'city', name: 'Lyon' },
      { place: 'suburb', name: 'Perrache' },
    ].map((tags, index) => ({
      type: 'node',
      id: 10 + index,
      lat: 45.76,
      lon: 4.83,
      tags,
    }));

    const osmData = await readElements(
      [...NODES, ...places, { ...STREET, nodes: [2, 3] }],
      { bounds },
    );

    expect(osmData).toMatchObject({
      landmarks: [],
      distantTowns: [{ name: 'Lyon', lat: 45.76, lon: 4.83 }],
    });
  });

  it('keeps the tags of a barrier that is repeated without them', async () => {
    const osmData = await readWithStreet(
      buildNode({ kerb: 'raised' }),
      buildNode(undefined),
    );

    expect(osmData.barrierTagsByNodeId).toEqual(
      new Map([[5, { kerb: 'raised' }]]),
    );
  });

  it('counts the elements', async () => {
    expect((await readWithStreet(AREA)).elementCounts).toEqual({
      node: 4,
      way: 2,
      relation: 0,
    });
  });

  it('rejects a file without streets', async () => {
    await expect(readElements([...NODES, AREA])).rejects.toThrow(
      'streets.osm.json: no street in the service area among 1 ways and 4 nodes',
    );
  });
});

describe('addresses and landmarks', () => {
  it("locates a building's address at its centroid", async () => {
    const tags = {
      'addr:housenumber': '12 bis',
      'addr:street': 'Avenue du Lac',
    };

    const { addresses } = await readWithStreet({ ...AREA, tags });

    expect(addresses).toEqual([
      {
        houseNumber: '12 bis',
        streetName: 'Avenue du Lac',
        lat: 45.5,
        lon: 5.5,
      },
    ]);
  });

  it('takes the street name from an associatedStreet relation', async () => {
    const { addresses } = await readWithStreet(
      buildNode({ 'addr:housenumber': '3' }),
      {
        type: 'relation',
        id: 20,
        members: [{ type: 'node', ref: 5, role: 'house' }],
        tags: { type: 'associatedStreet', name: 'Rue du Port' },
      },
    );

    expect(addresses).toEqual([
      { houseNumber: '3', streetName: 'Rue du Port', lat: 45.1, lon: 5.1 },
    ]);
  });

  it('reads a landmark that is mapped as a multipolygon', async () => {
    const { landmarks } = await readWithStreet(AREA, {
      type: 'relation',
      id: 20,
      members: [{ type: 'way', ref: 11, role: 'outer' }],
      tags: {
        amenity: 'hospital',
        name: 'Centre hospitalier',
        alt_name: 'Hôpital; CH',
      },
    });

    expect(landmarks).toEqual([
      {
        id: 'osm:r20',
        name: 'Centre hospitalier',
        aliases: ['Hôpital', 'CH'],
        category: 'health',
        types: ['amenity=hospital'],
        address: null,
        lat: 45.5,
        lon: 5.5,
      },
    ]);
  });

  it('skips a named feature that is no destination', async () => {
    const { landmarks } = await readWithStreet(
      buildNode({ amenity: 'atm', name: 'Banque du Lac' }),
    );

    expect(landmarks).toEqual([]);
  });
});

describe('POIs', () => {
  it.each([
    ['lockers', 'box'],
    ['building', 'box'],
    ['shed', 'box'],
    ['stands', 'rack'],
    [undefined, 'rack'],
  ])('reads bicycle_parking=%s as a %s', async (value, expectedType) => {
    const { bikeParkings } = await readWithStreet(
      buildNode({ amenity: 'bicycle_parking', bicycle_parking: value }),
    );

    expect(bikeParkings).toMatchObject([
      { type: expectedType, capacity: null },
    ]);
  });

  it('locates a bike parking area at its centroid', async () => {
    const { bikeParkings } = await readWithStreet({
      ...AREA,
      tags: { amenity: 'bicycle_parking', capacity: '24' },
    });

    expect(bikeParkings).toEqual([
      {
        id: 'osm:w11',
        type: 'rack',
        name: null,
        capacity: 24,
        lat: 45.5,
        lon: 5.5,
      },
    ]);
  });

  it('drops private bike parking', async () => {
    const { bikeParkings } = await readWithStreet(
      buildNode({ amenity: 'bicycle_parking', access: 'private' }),
    );

    expect(bikeParkings).toEqual([]);
  });

  it('reads a machine that sells transport tickets among other things', async () => {
    const { ticketOutlets } = await readWithStreet(
      buildNode({
        vending: 'parking_tickets;public_transport_tickets',
        name: 'Gare',
        opening_hours: '24/7',
      }),
    );

    expect(ticketOutlets).toEqual([
      { id: 'osm:n5', name: 'Gare', openingHours: '24/7', lat: 45.1, lon: 5.1 },
    ]);
  });
});
