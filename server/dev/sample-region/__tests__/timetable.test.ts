import { expect, it } from 'vitest';
import { buildMainRoads } from '../town/mainRoutes.js';
import { buildPatterns } from '../transit/patterns.js';
import { listTrips } from '../transit/trips.js';

const patterns = Object.values(buildPatterns()).flat();

it('gives every bus stop its own name', () => {
  const names = buildMainRoads().stopSites.map(site => site.name);

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual(
    [],
  );
});

it('calls at no stop twice in one trip', () => {
  const loopingPatterns = patterns.filter(
    ({ stops }) => new Set(stops.map(stop => stop.site)).size < stops.length,
  );

  expect(loopingPatterns.map(pattern => pattern.id)).toEqual([]);
});

it.each(['1-0', '1-1', '2-0', '2-1'])(
  'runs pattern %s in every hour of every day',
  patternId => {
    const trips = listTrips(patterns.find(({ id }) => id === patternId));

    const hours = trips
      .filter(trip => trip.serviceId === 'daily')
      .map(trip => Math.floor(trip.startMin / 60) % 24);

    expect(new Set(hours).size).toBe(24);
  },
);
