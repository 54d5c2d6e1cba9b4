import {
  addOtherRuns,
  buildBusItinerary,
  buildTransferItinerary,
} from '../../../../../dev/fixtures/itineraries';
import { toFixtureInstant } from '../../../../../dev/fixtures/legs';
import {
  carpoolItineraryFixture,
  taxiItineraryFixture,
} from '../../../../../dev/fixtures/multimodalItineraries';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import { groupResults, listRemainingRuns } from '../resultGroups';

const busItinerary = buildBusItinerary();

it('sorts bus itineraries by departure', () => {
  const laterItinerary = buildTransferItinerary();

  const { transitGroups } = groupResults(
    [laterItinerary, busItinerary],
    FIXTURE_NOW,
  );

  expect(transitGroups).toEqual([
    { dayOffset: 0, itineraries: [busItinerary, laterItinerary] },
  ]);
});

it('starts a new group at midnight', () => {
  const nightItinerary = {
    ...busItinerary,
    departAt: '2027-01-12T00:05:00+01:00',
  };

  const { transitGroups } = groupResults(
    [nightItinerary, busItinerary],
    FIXTURE_NOW,
  );

  expect(transitGroups.map(group => group.dayOffset)).toEqual([0, 1]);
});

it("keeps the planner's order for itineraries without bus or train", () => {
  const { otherGroups } = groupResults(
    [taxiItineraryFixture, busItinerary, carpoolItineraryFixture],
    FIXTURE_NOW,
  );

  expect(otherGroups[0].itineraries).toEqual([
    taxiItineraryFixture,
    carpoolItineraryFixture,
  ]);
});

it('omits a run that has left', () => {
  const runs = listRemainingRuns(
    addOtherRuns(busItinerary, [10, 20]),
    new Date(toFixtureInstant('08:27')),
  );

  expect(runs.map(run => run.id)).toEqual(['run20']);
});
