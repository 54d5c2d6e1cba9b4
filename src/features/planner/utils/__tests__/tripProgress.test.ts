import {
  buildBusItinerary,
  buildTransferItinerary,
} from '../../../../../dev/fixtures/itineraries';
import {
  buildLegEndpoint,
  toFixtureInstant,
} from '../../../../../dev/fixtures/legs';
import { estimateProgress } from '../tripProgress';

function toDate(clockTime: string) {
  return new Date(toFixtureInstant(clockTime));
}

it('has not started before the departure', () => {
  expect(estimateProgress(buildBusItinerary(), toDate('08:15'), null)).toEqual({
    kind: 'notStarted',
  });
});

it.each([
  ['Marlioz', 'on its route', { kind: 'aboard', legIndex: 1 }],
  ['Thermes', 'its boarding stop', { kind: 'atPosition' }],
  ['Pont Rouge', 'away from its route', { kind: 'atPosition' }],
] as const)(
  'during a leg, places a user at %s, %s, as %o',
  (pointName, _description, expectedProgress) => {
    const position = buildLegEndpoint(pointName);

    expect(
      estimateProgress(buildBusItinerary(), toDate('08:26'), position),
    ).toEqual(expectedProgress);
  },
);

describe('without location', () => {
  const missedItinerary = buildTransferItinerary({
    connection: { state: 'missed', waitMin: -1 },
  });

  it('takes the first leg as missed when nothing else is wrong', () => {
    expect(
      estimateProgress(buildTransferItinerary(), toDate('08:30'), null),
    ).toEqual({ kind: 'atLegStart', legIndex: 1 });
  });

  it('is on board when the next connection will be missed', () => {
    expect(estimateProgress(missedItinerary, toDate('08:30'), null)).toEqual({
      kind: 'aboard',
      legIndex: 1,
    });
  });

  it('does not advance past a missed connection', () => {
    expect(estimateProgress(missedItinerary, toDate('08:57'), null)).toEqual({
      kind: 'atLegStart',
      legIndex: 2,
    });
  });
});
