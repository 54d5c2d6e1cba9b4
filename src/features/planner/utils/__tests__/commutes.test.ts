import {
  commuteFavouriteFixture,
  homeFavouriteFixture,
  journeyFavouriteFixture,
  scheduleFixture,
  workFavouriteFixture,
} from '../../../../../dev/fixtures/favourites';
import {
  buildBusItinerary,
  searchFixture,
} from '../../../../../dev/fixtures/itineraries';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import type { Schemas } from '../../../../api/types';
import { moment } from '../../../../i18n/moment';
import { toEndpoint } from '../../../../utils/endpoints';
import {
  buildJourneySearch,
  excludeHiredCars,
  findNextOccurrence,
  listOccurrences,
  selectNextItinerary,
} from '../commutes';
import { listRequestedModes } from '../tripOptions';

const contextFixture = {
  favourites: [
    commuteFavouriteFixture,
    homeFavouriteFixture,
    workFavouriteFixture,
  ],
  position: { lat: 45.69, lon: 5.912 },
  stepFreeDefault: false,
  nowMs: FIXTURE_NOW.getTime(),
};
const EVENING_MS = Date.parse('2027-01-11T19:00:00+01:00');

function buildCommute(schedule: Partial<Schemas['JourneySchedule']>) {
  return {
    ...commuteFavouriteFixture,
    schedule: { ...scheduleFixture, ...schedule },
  };
}

it.each<[string, Partial<Schemas['JourneySchedule']>, string]>([
  ['2027-01-11T03:00+01:00', {}, '2027-01-11T08:45+01:00'],
  ['2027-01-11T08:46+01:00', {}, '2027-01-12T08:45+01:00'],
  ['2027-01-15T09:00+01:00', {}, '2027-01-18T08:45+01:00'],
  ['2027-01-11T09:00+01:00', { weekdays: [1] }, '2027-01-18T08:45+01:00'],
  ['2027-03-27T12:00+01:00', { weekdays: [7] }, '2027-03-28T08:45+02:00'],
  ['2027-10-30T12:00+02:00', { weekdays: [7] }, '2027-10-31T08:45+01:00'],
  [
    '2027-01-16T00:10+01:00',
    { kind: 'departAt', time: '23:45' },
    '2027-01-15T23:45+01:00',
  ],
])(
  'at %s, the schedule %j next occurs at %s',
  (now, schedule, expectedTime) => {
    const [{ timeMs }] = listOccurrences(
      [buildCommute(schedule)],
      Date.parse(now),
    );

    expect(moment(timeMs).format('YYYY-MM-DDTHH:mmZ')).toBe(expectedTime);
  },
);

it('has no occurrence for a journey that was saved without a schedule', () => {
  expect(listOccurrences([journeyFavouriteFixture], EVENING_MS)).toEqual([]);
});

it('moves on to tomorrow once the user has arrived', () => {
  const occurrence = findNextOccurrence({
    ...contextFixture,
    position: workFavouriteFixture,
  });

  expect(occurrence?.timeMs).toBe(Date.parse('2027-01-12T08:45+01:00'));
});

describe('a commute from the current position', () => {
  it('starts there when it is imminent', () => {
    expect(
      buildJourneySearch(commuteFavouriteFixture, contextFixture),
    ).toMatchObject({
      origin: { kind: 'currentPosition' },
      time: { kind: 'arriveBy', dateTime: '2027-01-11T07:45:00.000Z' },
    });
  });

  it('starts at Home when it is tomorrow', () => {
    const { origin } = buildJourneySearch(commuteFavouriteFixture, {
      ...contextFixture,
      nowMs: EVENING_MS,
    });

    expect(origin).toMatchObject({ name: 'Home' });
  });

  it('starts at Work when it leads home later in the day', () => {
    const commute = buildCommute({ kind: 'departAt', time: '17:30' });
    const destination = toEndpoint({ ...homeFavouriteFixture, name: 'Home' });

    const { origin } = buildJourneySearch(
      { ...commute, journeyQuery: { ...commute.journeyQuery, destination } },
      contextFixture,
    );

    expect(origin).toMatchObject({ name: 'Work' });
  });
});

it('suggests no taxi or shared car', () => {
  expect(listRequestedModes(excludeHiredCars(searchFixture.options))).toEqual([
    'walk',
    'bus',
    'train',
    'bike',
    'ondemand',
    'carpool',
  ]);
});

it('keeps the taxi of a journey that was saved without bus and train', () => {
  const options = {
    ...searchFixture.options,
    modeChoices: { bus: false, train: false },
  };

  expect(listRequestedModes(excludeHiredCars(options))).toContain('taxi');
});

it('selects no cancelled itinerary', () => {
  expect(
    selectNextItinerary(
      [buildBusItinerary({ trip: { cancelled: true } })],
      FIXTURE_NOW,
    ),
  ).toBeUndefined();
});

it('selects no itinerary that is hours from the scheduled time', () => {
  const [occurrence] = listOccurrences(
    [buildCommute({ time: '14:00' })],
    FIXTURE_NOW.getTime(),
  );

  expect(
    selectNextItinerary([buildBusItinerary()], FIXTURE_NOW, occurrence),
  ).toBeUndefined();
});
