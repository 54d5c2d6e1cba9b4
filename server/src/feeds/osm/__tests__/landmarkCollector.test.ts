import { expect, it } from 'vitest';
import { createGeometryStore } from '../geometryStore.js';
import { createLandmarkCollector } from '../landmarkCollector.js';

const HOSPITAL_TAGS = { amenity: 'hospital', name: 'Hôpital' };
const AERODROME_TAGS = { aeroway: 'aerodrome', name: 'Savoie' };

function collectLandmarks(...elements) {
  const geometry = createGeometryStore();
  const collector = createLandmarkCollector(geometry);
  for (const element of elements) {
    geometry.addElement(element);
    collector.addElement(element, element.tags);
  }
  return collector.listLandmarks();
}

function buildNode(id, lat, lon, tags = {}) {
  return { type: 'node', id, lat, lon, tags };
}

/** A diamond around 0, 0, whose corners are north, east, south and west. */
function buildArea(tags, radiusDegrees, cornerTags = []) {
  return [
    buildNode(1, radiusDegrees, 0, cornerTags[0]),
    buildNode(2, 0, radiusDegrees, cornerTags[1]),
    buildNode(3, -radiusDegrees, 0, cornerTags[2]),
    buildNode(4, 0, -radiusDegrees, cornerTags[3]),
    { type: 'way', id: 1, refs: [1, 2, 3, 4, 1], tags },
  ];
}

it('locates a large place at its main entrance', () => {
  const area = buildArea(HOSPITAL_TAGS, 0.002, [
    { barrier: 'gate' },
    { entrance: 'main' },
  ]);

  expect(collectLandmarks(...area)).toMatchObject([{ lat: 0, lon: 0.002 }]);
});

it('ignores a private gate and an emergency exit', () => {
  const area = buildArea(HOSPITAL_TAGS, 0.002, [
    { barrier: 'gate', access: 'private' },
    { entrance: 'emergency' },
  ]);

  expect(collectLandmarks(...area)).toMatchObject([{ lat: 0, lon: 0 }]);
});

it('locates a small place at its centroid', () => {
  const area = buildArea(HOSPITAL_TAGS, 0.0002, [{ entrance: 'main' }]);

  expect(collectLandmarks(...area)).toMatchObject([{ lat: 0, lon: 0 }]);
});

it('locates an airport at its terminal', () => {
  const landmarks = collectLandmarks(
    buildNode(5, 0.008, 0, { aeroway: 'terminal' }),
    ...buildArea(AERODROME_TAGS, 0.01),
  );

  expect(landmarks).toMatchObject([
    { category: 'airport', lat: 0.008, lon: 0 },
  ]);
});

it('does not call an aerodrome without a terminal an airport', () => {
  expect(collectLandmarks(...buildArea(AERODROME_TAGS, 0.01))).toMatchObject([
    { category: 'other', types: [] },
  ]);
});

it('reads the other names and the address', () => {
  const node = buildNode(1, 0, 0, {
    ...HOSPITAL_TAGS,
    'name:en': 'Hospital',
    old_name: 'Hospice',
    'name:etymology': 'Hôte',
    'addr:housenumber': '49',
    'addr:street': 'Avenue du Port',
  });

  expect(collectLandmarks(node)).toMatchObject([
    { aliases: ['Hospital', 'Hospice'], address: '49 Avenue du Port' },
  ]);
});
