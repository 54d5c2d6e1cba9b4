import { describe, expect, it } from 'vitest';
import {
  getNetworkName,
  listCoveredNetworks,
  listNetworks,
} from '../networks.js';

function buildNetwork(name, fareProductId, lineCount = 1) {
  return { name, fareProductId, lines: Array(lineCount).fill({}) };
}

describe('listNetworks', () => {
  const buildRoute = (id, name, feedIndex) => ({
    line: { id },
    agency: { name },
    feedIndex,
  });
  const flexTrip = {
    line: { id: 'zone' },
    agency: { name: 'Shuttle' },
    feedId: 'flex',
  };
  const networks = listNetworks({
    region: {
      transitFeeds: [
        { id: 'bus', fare: { productId: 'single' } },
        { id: 'rail', fare: { baseCents: 200, centsPerKm: 10 } },
        { id: 'flex' },
      ],
    },
    timetable: {
      feeds: [{ id: 'rail' }, { id: 'bus' }],
      routes: [
        buildRoute('r1', 'Rail', 0),
        buildRoute('b1', 'City', 1),
        buildRoute('b2', 'Suburb', 1),
        buildRoute('b3', 'City', 1),
      ],
    },
    flexFeeds: [{ trips: [flexTrip, flexTrip] }],
  });

  it("lists each operator's lines once, with its feed's product", () => {
    expect(networks).toEqual([
      {
        name: 'City',
        fareProductId: 'single',
        lines: [{ id: 'b1' }, { id: 'b3' }],
      },
      { name: 'Suburb', fareProductId: 'single', lines: [{ id: 'b2' }] },
      { name: 'Rail', fareProductId: null, lines: [{ id: 'r1' }] },
      { name: 'Shuttle', fareProductId: null, lines: [{ id: 'zone' }] },
    ]);
  });
});

describe('listCoveredNetworks', () => {
  const networks = [
    buildNetwork('City', 'single'),
    buildNetwork('Ferry', 'crossing'),
    buildNetwork('Rail', null),
  ];

  it.each([
    ['single', ['City']],
    ['crossing', ['Ferry']],
    ['day', ['City', 'Ferry']],
  ])('covers with %s the networks %j', (productId, expectedNames) => {
    expect(
      listCoveredNetworks(networks, productId).map(({ name }) => name),
    ).toEqual(expectedNames);
  });
});

describe('getNetworkName', () => {
  it('names the operator of most of the covered lines', () => {
    const networks = [
      buildNetwork('Shuttle', 'single', 2),
      buildNetwork('City', 'single', 3),
      buildNetwork('Rail', null, 20),
    ];

    expect(getNetworkName(networks, 'single', 'Lakeside')).toBe('City');
  });

  it('names the region when no operator has a majority', () => {
    const networks = [
      buildNetwork('North', 'single'),
      buildNetwork('South', 'single'),
    ];

    expect(getNetworkName(networks, 'single', 'Lakeside')).toBe('Lakeside');
  });
});
