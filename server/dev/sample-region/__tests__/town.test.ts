import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { expect, it } from 'vitest';
import { LANDMARKS, TICKET_OUTLETS } from '../description/places.js';
import { BIKE_STATIONS, CAR_STATIONS } from '../description/rentals.js';
import { buildTown } from '../town/buildTown.js';
import { buildRailway } from '../town/mainRoutes.js';
import { buildAdjacency } from '../transit/shortestPath.js';

const { ways } = buildTown();
const streets = ways.filter(way => way.tags.highway);
const lake = ways.find(way => way.tags.name === 'Lac du Bourget');

function isInLake(point) {
  return booleanPointInPolygon(point, {
    type: 'Polygon',
    coordinates: [lake.nodes],
  });
}

function countUnreachableNodes(network) {
  const adjacency = buildAdjacency(network.map(way => way.nodes));
  const reachedNodes = new Set([network[0].nodes[0]]);
  for (const node of reachedNodes) {
    adjacency.get(node).forEach(neighbour => reachedNodes.add(neighbour));
  }
  return adjacency.size - reachedNodes.size;
}

it('puts the lake west of the town', () => {
  expect(isInLake([-2500, 0])).toBe(true);
});

it.each(['highway', 'railway', 'building'])(
  'keeps every %s out of the lake',
  key => {
    const nodes = ways.filter(way => way.tags[key]).flatMap(way => way.nodes);

    expect(nodes.length).toBeGreaterThan(500);
    expect(nodes.filter(isInLake)).toEqual([]);
  },
);

it('keeps stations, outlets and landmarks out of the lake', () => {
  const points = [
    ...[...BIKE_STATIONS, ...CAR_STATIONS, ...TICKET_OUTLETS].map(
      ([, point]) => point,
    ),
    ...LANDMARKS.map(([, , , point]) => point),
  ];

  expect(points.filter(isInLake)).toEqual([]);
});

it('connects every street to every other', () => {
  expect(countUnreachableNodes(streets)).toBe(0);
});

it.each(buildRailway().stopSites)(
  'has a path to the station $name',
  ({ node }) => {
    expect(streets.map(way => way.nodes.at(-1))).toContainEqual(node);
  },
);

it('has a step-free detour for two flights of steps', () => {
  const stepFreeStreets = streets.filter(way => way.tags.highway !== 'steps');
  const stepFreeNodes = new Set(stepFreeStreets.flatMap(way => way.nodes));
  const bypassedSteps = streets.filter(
    ({ tags, nodes }) =>
      tags.highway === 'steps' &&
      [nodes[0], nodes.at(-1)].every(node => stepFreeNodes.has(node)),
  );

  expect(bypassedSteps).toHaveLength(2);
  expect(countUnreachableNodes(stepFreeStreets)).toBe(0);
});
