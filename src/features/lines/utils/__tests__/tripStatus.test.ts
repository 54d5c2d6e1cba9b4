import {
  buildDirection,
  buildSelectedTrip,
  buildTripDetail,
  buildVehicle,
  cancelStopTimes,
} from '../../../../../dev/fixtures/lines';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import type { Vehicle } from '../../types';
import { buildStatusLabel } from '../lineLabels';
import { listTripStops, type LoadedTrip } from '../routeStops';
import { getTripStatus } from '../tripStatus';

function describeStatus({
  vehicles = [],
  ...overrides
}: Partial<LoadedTrip> & { vehicles?: Vehicle[] }) {
  const trip = {
    detail: buildTripDetail(),
    selection: buildSelectedTrip(),
    updatedAtMs: FIXTURE_NOW.getTime(),
    ...overrides,
  };
  const stops = listTripStops(trip, vehicles, FIXTURE_NOW);
  const status = getTripStatus(stops, FIXTURE_NOW);
  return status && buildStatusLabel(status);
}

it.each([
  [buildVehicle('Liberté'), '3 stops before Cornin, in 6 minutes, live'],
  [
    buildVehicle('Cornin', { isAtStop: false }),
    'Approaching Cornin, in 6 minutes, live',
  ],
  [buildVehicle('Cornin'), 'At Cornin, in 6 minutes, live'],
  [buildVehicle('Les Bateliers'), 'Has left Cornin, live'],
])(
  'places the vehicle relative to the user’s stop (%#)',
  (vehicle, expected) => {
    expect(describeStatus({ vehicles: [vehicle] })).toBe(expected);
  },
);

it('says that a position is estimated', () => {
  const vehicles = [buildVehicle('Liberté', { isEstimated: true })];

  expect(describeStatus({ vehicles })).toMatch(/Estimated position$/);
});

it('does not count a skipped stop', () => {
  const detail = cancelStopTimes(buildTripDetail(), ['Lycée']);

  expect(
    describeStatus({ detail, vehicles: [buildVehicle('Liberté')] }),
  ).toMatch(/^2 stops before/);
});

it('ignores the vehicle of the same trip on another service date', () => {
  const vehicles = [buildVehicle('Liberté', { serviceDate: '2027-01-10' })];

  expect(describeStatus({ vehicles })).toMatch(/^Leaves Cornin · 08:18/);
});

it('falls back to the timetable once predictions are old', () => {
  expect(
    describeStatus({
      detail: buildTripDetail(5),
      updatedAtMs: Date.parse('2027-01-11T08:00+01:00'),
    }),
  ).toBe('Leaves Cornin · 08:18, in 6 minutes, scheduled');
});

it('does not claim that a trip without realtime has left', () => {
  expect(
    describeStatus({
      detail: buildTripDetail(null),
      selection: buildSelectedTrip('Thermes', '08:08'),
    }),
  ).toBe('Was due at Thermes · 08:08, scheduled');
});

it('takes the visit of a loop that the user chose', () => {
  const loop = buildDirection([
    'Thermes',
    'Casino',
    'Lycée',
    'Casino',
    'Thermes',
  ]);

  expect(
    describeStatus({
      detail: buildTripDetail(0, loop),
      selection: buildSelectedTrip('Casino', '08:14'),
    }),
  ).toBe('Leaves Casino · 08:14, in 2 minutes, live');
});

it.each([
  [undefined, 'This trip is cancelled'],
  [['Cornin'], 'This trip does not stop at Cornin'],
])('tells a cancelled trip from a skipped stop (%#)', (names, expected) => {
  expect(
    describeStatus({ detail: cancelStopTimes(buildTripDetail(), names) }),
  ).toBe(expected);
});

it('gives no time for a headway line', () => {
  expect(
    describeStatus({ detail: { ...buildTripDetail(null), headwayMin: 6 } }),
  ).toBeNull();
});
