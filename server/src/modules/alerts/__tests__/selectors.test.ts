import { describe, expect, it } from 'vitest';
import { parseClockTime } from '../../../../test/textTimetable.js';
import {
  createServiceWithAlert,
  createServiceWithAlerts,
  findAlert,
} from './alertFixtures.js';

function listLineIds(...informedEntity) {
  return findAlert({ informedEntity })?.lineIds;
}

describe('informed_entity', () => {
  it('expands an agency to all its lines', () => {
    expect(listLineIds({ agencyId: 'agency' })).toEqual([
      't:L1',
      't:L2',
      't:TER',
    ]);
  });

  it('expands a route type to its lines', () => {
    expect(listLineIds({ routeType: 2 })).toEqual(['t:TER']);
  });

  it('expands a stop to the lines that call there', () => {
    expect(findAlert({ informedEntity: [{ stopId: 'B' }] })).toMatchObject({
      lineIds: ['t:L1', 't:L2'],
      stopIds: ['t:B'],
    });
  });

  it('requires every field of one selector', () => {
    expect(listLineIds({ routeId: 'L2', stopId: 'A' })).toBeUndefined();
  });

  it('accepts any of several selectors', () => {
    expect(listLineIds({ routeId: 'L2' }, { stopId: 'E' })).toEqual([
      't:L2',
      't:TER',
    ]);
  });

  it('matches a trip by a prefix of its id', () => {
    expect(listLineIds({ trip: { tripId: 'OCESN6175F' } })).toEqual(['t:TER']);
  });

  it('does not match a prefix that ends inside a number', () => {
    expect(listLineIds({ trip: { tripId: 'OCESN617' } })).toBeUndefined();
  });

  it('does not take the id of a trip outside the service area for a prefix', () => {
    expect(listLineIds({ trip: { tripId: 'L2' } })).toBeUndefined();
  });

  it('ignores an empty selector', () => {
    expect(listLineIds({})).toBeUndefined();
  });
});

it('filters the list by lineIds', () => {
  expect(createServiceWithAlert({}).listAlerts('en', ['t:L2'])).toEqual([]);
});

describe('alerts of a leg', () => {
  const leg = {
    lineId: 't:L1',
    tripId: 't:L1-1',
    serviceDate: '2027-03-01',
    stopIds: ['t:A', 't:C'],
    startAt: new Date('2027-03-01T08:00:00Z'),
    endAt: new Date('2027-03-01T08:20:00Z'),
  };

  it.each([
    ['its line', { informedEntity: [{ routeId: 'L1' }] }],
    ['its trip', { informedEntity: [{ trip: { tripId: 'L1-1' } }] }],
    [
      'its run',
      { informedEntity: [{ trip: { tripId: 'L1-1', startDate: '20270301' } }] },
    ],
    ['its alighting stop', { informedEntity: [{ stopId: 'C' }] }],
  ])('includes an alert on %s', (_name, alert) => {
    expect(createServiceWithAlert(alert).listLegAlerts('en', leg)).toHaveLength(
      1,
    );
  });

  it.each([
    ['another trip', { informedEntity: [{ trip: { tripId: 'L1-2' } }] }],
    [
      'the other direction',
      { informedEntity: [{ routeId: 'L1', directionId: 1 }] },
    ],
    [
      'its trip on another date',
      { informedEntity: [{ trip: { tripId: 'L1-1', startDate: '20270302' } }] },
    ],
    ['a stop that it passes', { informedEntity: [{ stopId: 'B' }] }],
    ['a later period', { activePeriod: [{ start: parseClockTime('08:30') }] }],
  ])('omits an alert on %s', (_name, alert) => {
    expect(createServiceWithAlert(alert).listLegAlerts('en', leg)).toEqual([]);
  });

  it('summarizes an alert once, however many of its selectors match', () => {
    const service = createServiceWithAlert({
      informedEntity: [{ routeId: 'L1' }, { stopId: 'A' }],
    });

    expect(service.listLegAlerts('en', leg)).toEqual([
      { id: 't:a1', title: 'Roadworks', severity: 'info' },
    ]);
  });

  it('orders alerts by severity, then by how few lines they name', () => {
    const network = [{ agencyId: 'agency' }];
    const service = createServiceWithAlerts([
      { severityLevel: 'INFO' },
      { severityLevel: 'WARNING', informedEntity: network },
      { severityLevel: 'WARNING' },
      { severityLevel: 'SEVERE', informedEntity: network },
    ]);

    expect(service.listLegAlerts('en', leg).map(({ id }) => id)).toEqual([
      't:a4',
      't:a3',
      't:a2',
      't:a1',
    ]);
  });
});

describe('an alert on a GTFS-Flex route', () => {
  const flexTrip = {
    id: 't:Z-1',
    agency: { id: 'agency' },
    line: { id: 't:Z' },
  };
  const service = createServiceWithAlert(
    { informedEntity: [{ routeId: 'Z' }] },
    [{ id: 't', trips: [flexTrip] }],
  );

  it('names its line', () => {
    expect(service.listAlerts('en')).toMatchObject([{ lineIds: ['t:Z'] }]);
  });

  it('is attached to its legs', () => {
    const alerts = service.listLegAlerts('en', {
      lineId: 't:Z',
      tripId: 't:Z-1',
      serviceDate: '2027-03-01',
      stopIds: [],
      startAt: new Date('2027-03-01T08:00:00Z'),
      endAt: new Date('2027-03-01T08:20:00Z'),
    });

    expect(alerts).toHaveLength(1);
  });
});
