import { describe, expect, it } from 'vitest';
import { parseClockTime } from '../../../../test/textTimetable.js';
import {
  buildAddedTripUpdate,
  buildDelayUpdate,
} from '../../../../test/tripUpdateFixtures.js';
import {
  buildPosition,
  createTestService,
  HEADWAY_TRIP,
} from './lineFixtures.js';

const TIMETABLE = 'L1  A 08:00  B 08:10  C 08:20';

function listVehicles(options, timetable = TIMETABLE) {
  return createTestService(timetable, options).listVehicles('t:L1').vehicles;
}

describe('a reported position', () => {
  it('gives the vehicle, its next stop and its occupancy', () => {
    const position = buildPosition('L1-1', 45.715, {
      occupancyStatus: 'FEW_SEATS_AVAILABLE',
    });

    expect(listVehicles({ now: '08:15', positions: [position] })).toMatchObject(
      [
        {
          tripId: 't:L1-1',
          serviceDate: '2027-03-01',
          lat: 45.715,
          isEstimated: false,
          occupancy: 'fewSeats',
          stopId: 't:C',
          isAtStop: false,
        },
      ],
    );
  });

  it('has no occupancy when the feed gives none', () => {
    const [vehicle] = listVehicles({
      positions: [buildPosition('L1-1', 45.7)],
    });

    expect(vehicle.occupancy).toBeNull();
  });

  it('is at the stop that the feed names', () => {
    const position = buildPosition('L1-1', 45.711, {
      currentStopSequence: 2,
      currentStatus: 'STOPPED_AT',
    });

    expect(listVehicles({ now: '08:10', positions: [position] })).toMatchObject(
      [{ stopId: 't:B', isAtStop: true }],
    );
  });

  it.each([
    ['08:05', 1],
    ['08:15', 2],
  ])('is, at %s on a loop, before the stop at index %i', (now, stopIndex) => {
    const vehicles = listVehicles(
      { now, positions: [buildPosition('L1-1', 45.705)] },
      'L1  A 08:00  B 08:10  A 08:20',
    );

    expect(vehicles).toMatchObject([{ stopIndex }]);
  });

  it('has passed no stop before its trip starts', () => {
    const positions = [buildPosition('L1-1', 45.715)];

    expect(listVehicles({ now: '07:50', positions })).toMatchObject([
      { stopIndex: 0, isAtStop: false },
    ]);
  });

  it('belongs to the previous service date past midnight', () => {
    const vehicles = listVehicles(
      { now: '24:05', positions: [buildPosition('L1-1', 45.705)] },
      'L1  A 23:55  B 24:15',
    );

    expect(vehicles).toMatchObject([{ serviceDate: '2027-03-01' }]);
  });

  it('is one of several on a headway line', () => {
    const vehicles = listVehicles({
      trips: { 'L1-1': HEADWAY_TRIP },
      positions: [buildPosition('L1-1', 45.705), buildPosition('L1-1', 45.715)],
    });

    expect(vehicles.map(vehicle => vehicle.stopId)).toEqual(['t:B', 't:C']);
  });

  it('can be that of an added trip', () => {
    const vehicles = listVehicles({
      now: '09:05',
      tripUpdates: [buildAddedTripUpdate('L1', { A: '09:00', B: '09:10' })],
      positions: [buildPosition('extra', 45.702)],
    });

    expect(vehicles).toMatchObject([{ tripId: 't:extra', isEstimated: false }]);
  });

  it('is ignored for an unknown trip', () => {
    expect(listVehicles({ positions: [buildPosition('X', 45.7)] })).toEqual([]);
  });

  it('is ignored at 0, 0', () => {
    const position = buildPosition('L1-1', 0, {
      position: { latitude: 0, longitude: 0 },
    });

    expect(listVehicles({ positions: [position] })).toEqual([]);
  });

  it('is ignored for a cancelled trip', () => {
    const vehicles = listVehicles({
      tripUpdates: [
        { trip: { tripId: 'L1-1', scheduleRelationship: 'CANCELED' } },
      ],
      positions: [buildPosition('L1-1', 45.7)],
    });

    expect(vehicles).toEqual([]);
  });

  it.each([
    ['08:03:01', false],
    ['08:03:00', true],
  ])('from %s gives, at 08:05, isEstimated %s', (time, isEstimated) => {
    const vehicles = listVehicles({
      now: '08:05',
      tripUpdates: [buildDelayUpdate('L1-1', 0)],
      positions: [
        buildPosition('L1-1', 45.701, { timestamp: parseClockTime(time) }),
      ],
    });

    expect(vehicles).toMatchObject([{ isEstimated }]);
  });
});

describe('an estimate', () => {
  const tripUpdates = [buildDelayUpdate('L1-1', 300)];

  it('follows the predicted times', () => {
    expect(listVehicles({ now: '08:20', tripUpdates })).toMatchObject([
      { lat: 45.715, lon: 5.9, isEstimated: true, stopId: 't:C' },
    ]);
  });

  it('takes the scheduled running time when the feed has dropped the previous stop', () => {
    const update = {
      trip: { tripId: 'L1-1' },
      stopTimeUpdate: [{ stopSequence: 3, arrival: { delay: 600 } }],
    };

    expect(listVehicles({ now: '08:25', tripUpdates: [update] })).toMatchObject(
      [{ lat: 45.715 }],
    );
  });

  it.each(['08:04', '08:26'])('does not exist at %s, outside the run', now => {
    expect(listVehicles({ now, tripUpdates })).toEqual([]);
  });

  it('does not exist without a prediction', () => {
    expect(listVehicles({ now: '08:05' })).toEqual([]);
  });
});

it("gives a trip its own vehicle and not another trip's", () => {
  const service = createTestService(`${TIMETABLE}\nL1  A 08:05  B 08:15`, {
    now: '08:06',
    positions: [buildPosition('L1-1', 45.706), buildPosition('L1-2', 45.701)],
  });

  expect(service.getTrip('t:L1-2', '2027-03-01').vehicle.lat).toBe(45.701);
});
