import { buildBusItinerary } from '../../../../../dev/fixtures/itineraries';
import {
  carpoolItineraryFixture,
  carshareItineraryFixture,
  ownBikeItineraryFixture,
  taxiItineraryFixture,
  walkItineraryFixture,
} from '../../../../../dev/fixtures/multimodalItineraries';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import {
  describeBoarding,
  describeBookingDeadline,
  describeWhenToLeave,
  findBoardingLeg,
} from '../departureText';
import { VISIBLE } from '../translate';

describe('describeWhenToLeave, for a walk at 08:16 to a bus at 08:20', () => {
  it.each([
    ['2027-01-10T20:00:00', 'Tomorrow'],
    ['2027-01-11T07:16:00', null],
    ['2027-01-11T07:16:01', 'Leave in 59 min'],
    ['2027-01-11T08:12:30', 'Leave in 3 min'],
    ['2027-01-11T08:15:30', 'Leave now'],
    ['2027-01-11T08:20:01', 'Departed'],
  ])('at %s returns %s', (localTime, expectedText) => {
    const now = new Date(`${localTime}+01:00`);

    expect(describeWhenToLeave(buildBusItinerary(), now, VISIBLE)).toBe(
      expectedText,
    );
  });
});

it('gives no countdown for a carpool line', () => {
  expect(
    describeWhenToLeave(carpoolItineraryFixture, FIXTURE_NOW, VISIBLE),
  ).toBeNull();
});

it.each([
  ['08:20 from Thermes', buildBusItinerary()],
  [
    'About every 10 min from Thermes',
    buildBusItinerary({ trip: { headwayMin: 10 } }),
  ],
  ['08:56 from Gare', ownBikeItineraryFixture],
  ['Usual wait about 6 min at Pont Rouge', carpoolItineraryFixture],
  ['Car from Casino', carshareItineraryFixture],
  ['Pickup at 08:22', taxiItineraryFixture],
  ['1.5 km on foot', walkItineraryFixture],
])('describes boarding as "%s"', (expectedText, itinerary) => {
  expect(describeBoarding(findBoardingLeg(itinerary), VISIBLE)).toBe(
    expectedText,
  );
});

it.each([
  [null, 'Booking required'],
  ['2027-01-11T08:12:00+01:00', 'Book by 08:12'],
  ['2027-01-12T17:00:00+01:00', 'Book by tomorrow, 17:00'],
  ['2027-01-11T08:11:00+01:00', 'Booking closed: 08:11'],
])('describes the booking deadline %s as "%s"', (deadlineAt, expectedText) => {
  const booking = {
    deadlineAt,
    opensAt: null,
    phone: null,
    url: null,
    message: null,
  };

  expect(describeBookingDeadline(booking, FIXTURE_NOW, VISIBLE)).toBe(
    expectedText,
  );
});
