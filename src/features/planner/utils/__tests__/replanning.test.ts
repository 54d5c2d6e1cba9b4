import {
  buildBusItinerary,
  buildTransferItinerary,
  searchFixture,
} from '../../../../../dev/fixtures/itineraries';
import { toFixtureInstant } from '../../../../../dev/fixtures/legs';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import { CURRENT_POSITION } from '../../../../utils/endpoints';
import type { TripSearch } from '../../types';
import { buildReplanningSearch } from '../replanning';
import type { TripProgress } from '../tripProgress';

const NOT_STARTED: TripProgress = { kind: 'notStarted' };
const ON_FIRST_BUS: TripProgress = { kind: 'aboard', legIndex: 1 };
const DEADLINE = {
  kind: 'arriveBy',
  dateTime: toFixtureInstant('09:00'),
} as const;

function buildSearch(
  progress: TripProgress,
  search: Partial<TripSearch> = {},
  { itinerary = buildTransferItinerary(), now = FIXTURE_NOW } = {},
) {
  return buildReplanningSearch(
    { ...searchFixture, ...search },
    itinerary,
    progress,
    now,
  );
}

describe('before the trip', () => {
  it('plans an imminent trip again for now', () => {
    expect(buildSearch(NOT_STARTED)).toEqual(searchFixture);
  });

  it('plans a later trip again for its own departure time', () => {
    const now = new Date(toFixtureInstant('06:00'));

    expect(buildSearch(NOT_STARTED, {}, { now }).time).toEqual({
      kind: 'departAt',
      dateTime: toFixtureInstant('08:24'),
    });
  });

  it('keeps a chosen departure time that is still ahead', () => {
    const time = {
      kind: 'departAt',
      dateTime: toFixtureInstant('08:20'),
    } as const;

    expect(buildSearch(NOT_STARTED, { time }).time).toEqual(time);
  });

  it('keeps the deadline', () => {
    expect(buildSearch(NOT_STARTED, { time: DEADLINE }).time).toEqual(DEADLINE);
  });
});

describe('on board', () => {
  it('leaves from the alighting stop, two minutes after the arrival there', () => {
    expect(buildSearch(ON_FIRST_BUS)).toMatchObject({
      origin: { name: 'Viviers', lat: 45.649, lon: 5.903 },
      time: { kind: 'departAt', dateTime: '2027-01-11T07:37:00.000Z' },
    });
  });

  it("allows the user's own transfer time", () => {
    const options = {
      ...searchFixture.options,
      preferences: { transferSlackMin: 10 },
    };

    expect(buildSearch(ON_FIRST_BUS, { options }).time.dateTime).toBe(
      '2027-01-11T07:45:00.000Z',
    );
  });

  it('keeps the deadline, without trips that leave before the alighting', () => {
    expect(buildSearch(ON_FIRST_BUS, { time: DEADLINE }).time).toEqual({
      ...DEADLINE,
      earliestDepartAt: '2027-01-11T07:37:00.000Z',
    });
  });

  it('keeps the options', () => {
    const options = {
      modeChoices: { taxi: false },
      stepFree: true,
      hasOwnBike: false,
      preferences: { maxWalkMin: 10 },
    };

    expect(buildSearch(ON_FIRST_BUS, { options }).options).toEqual(options);
  });

  it('does not get off where the vehicle continues as the next leg', () => {
    const itinerary = buildTransferItinerary({ trip: { staysAboard: true } });

    expect(buildSearch(ON_FIRST_BUS, {}, { itinerary }).origin).toMatchObject({
      name: 'Technolac',
    });
  });
});

describe('on foot', () => {
  it('leaves from the current position instead of the typed origin', () => {
    const search = { origin: searchFixture.destination };

    expect(buildSearch({ kind: 'atPosition' }, search).origin).toEqual(
      CURRENT_POSITION,
    );
  });

  it('leaves from the start of the present leg without location', () => {
    expect(
      buildSearch({ kind: 'atLegStart', legIndex: 2 }).origin,
    ).toMatchObject({
      name: 'Viviers',
    });
  });

  it('leaves now once the deadline has passed', () => {
    const now = new Date(toFixtureInstant('09:05'));

    expect(
      buildSearch({ kind: 'atPosition' }, { time: DEADLINE }, { now }).time,
    ).toEqual({ kind: 'now' });
  });

  it('still goes to where "Current position" was at the search', () => {
    const { destination } = buildSearch(
      { kind: 'atPosition' },
      { destination: CURRENT_POSITION },
      { itinerary: buildBusItinerary() },
    );

    expect(destination).toMatchObject({ lat: 45.642, lon: 5.8665 });
  });
});
