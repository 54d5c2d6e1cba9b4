import { describe, expect, it } from 'vitest';
import { parseTimetable } from '../../../../../test/textTimetable.js';

const TRIPS = `
  L1  B 08:00  X 08:10
  L2  A 08:00  X 08:10
`;

function findGroup(timetable, id) {
  return timetable.stopGroups[timetable.stopGroupIndexById.get(id)];
}

describe('stop groups', () => {
  const closeStops = {
    A: { name: 'Mairie', lat: 45 },
    B: { name: 'Mairie', lat: 45.001 },
  };

  it('groups the platforms of a station under its id and name', () => {
    const station = { id: 'gare', name: 'Gare' };
    const timetable = parseTimetable(TRIPS, {
      stops: { A: { station }, B: { station } },
    });

    expect(findGroup(timetable, 't:A')).toMatchObject({
      id: 't:gare',
      name: 'Gare',
      stopIndexes: [0, 2],
    });
  });

  it('groups same-name stops 110 m apart under the lowest id', () => {
    expect(
      findGroup(parseTimetable(TRIPS, { stops: closeStops }), 't:B').id,
    ).toBe('t:A');
  });

  it('keeps same-name stops 220 m apart separate', () => {
    const stops = { ...closeStops, B: { name: 'Mairie', lat: 45.002 } };

    expect(findGroup(parseTimetable(TRIPS, { stops }), 't:B').id).toBe('t:B');
  });

  it('keeps a train stop and a bus stop separate', () => {
    const timetable = parseTimetable(TRIPS, {
      stops: closeStops,
      routes: { L1: { mode: 'train' } },
    });

    expect([
      findGroup(timetable, 't:A').kind,
      findGroup(timetable, 't:B').kind,
    ]).toEqual(['bus', 'train']);
  });

  it('is not called accessible when one of its platforms is not', () => {
    const stops = {
      A: { ...closeStops.A, wheelchairBoarding: 'no' },
      B: { ...closeStops.B, wheelchairBoarding: 'yes' },
    };

    expect(
      findGroup(parseTimetable(TRIPS, { stops }), 't:A').wheelchairBoarding,
    ).toBe('unknown');
  });
});
