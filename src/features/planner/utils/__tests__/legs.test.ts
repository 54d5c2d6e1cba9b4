import { journeyFixture } from '../../../../../dev/fixtures/itineraries';
import {
  carshareItineraryFixture,
  onDemandItineraryFixture,
  ownBikeItineraryFixture,
  sharedBikeItineraryFixture,
  trainItineraryFixture,
} from '../../../../../dev/fixtures/multimodalItineraries';
import type { Leg } from '../../types';
import { listLegNotes } from '../legNotes';
import { listNamedLegs, listSegmentLegs } from '../legs';
import { describeStep } from '../legText';
import { VISIBLE } from '../translate';

const trainLeg = trainItineraryFixture.legs[1];

function listNoteTexts(leg: Leg, isStepFreeRequested = false) {
  return listLegNotes(leg, undefined, isStepFreeRequested, VISIBLE).map(
    note => note.text,
  );
}

it('omits the transfer walks from the bar of a long itinerary', () => {
  const modes = listSegmentLegs(onDemandItineraryFixture.legs).map(
    leg => leg.mode,
  );

  expect(modes).toEqual(['walk', 'ondemand', 'train', 'bus', 'walk']);
});

it('names the origin and an unnamed bike box', () => {
  const [bikeLeg] = listNamedLegs(ownBikeItineraryFixture, journeyFixture);

  expect(bikeLeg).toMatchObject({
    fromName: 'Current position',
    toName: 'Secure bike box',
  });
});

it('says that a named way has steps', () => {
  expect(
    describeStep({
      direction: 'left',
      streetName: 'Montée du Parc',
      wayKind: 'steps',
      distanceMeters: 30,
    }),
  ).toBe('Turn left: Montée du Parc (steps)');
});

it('states what is known about the stops and the vehicle in a step-free search', () => {
  expect(listNoteTexts(trainLeg, true)).toEqual([
    'Platform B',
    'We do not know if Viviers is step-free',
    'The vehicle and Gare are step-free',
  ]);
});

it('states a known obstacle in any search', () => {
  const leg: Leg = {
    ...trainLeg,
    to: { ...trainLeg.to, wheelchairBoarding: 'no' },
  };

  expect(listNoteTexts(leg)).toContain('Viviers is not step-free');
});

it('gives the bikes and the docks of a shared bike leg', () => {
  expect(listNoteTexts(sharedBikeItineraryFixture.legs[2])).toEqual([
    '5 bikes available',
    '9 free docks at Technolac',
  ]);
});

it('names the station that a round-trip car returns to', () => {
  expect(listNoteTexts(carshareItineraryFixture.legs[1])).toEqual([
    'Round trip: return the car to Casino',
    'Price for the drive there and back, excluding your stay',
  ]);
});
