import {
  buildBusItinerary,
  buildTransferItinerary,
} from '../../../../../dev/fixtures/itineraries';
import { hillItineraryFixture } from '../../../../../dev/fixtures/multimodalItineraries';
import { buildProfilePath, describeProfile } from '../elevation';
import { omitNegligibleWalks } from '../legs';
import { describeLegLength, describeTransfer } from '../legText';
import { SPOKEN, VISIBLE } from '../translate';

const [walkLeg, busLeg] = buildBusItinerary().legs;
const [bikeLeg] = hillItineraryFixture.legs;

describe('a walk of 10 m', () => {
  const shortWalk = { ...walkLeg, distanceMeters: 10 };

  it('is omitted at both ends of a trip', () => {
    expect(omitNegligibleWalks([shortWalk, busLeg, shortWalk])).toEqual([
      busLeg,
    ]);
  });

  it('is kept when it has an obstacle', () => {
    const steps = {
      ...shortWalk,
      obstacles: [{ kind: 'steps', lengthMeters: 5 }],
    };

    expect(omitNegligibleWalks([steps, busLeg])).toHaveLength(2);
  });

  it('is kept between two different stops', () => {
    expect(omitNegligibleWalks([busLeg, shortWalk, busLeg])).toHaveLength(3);
  });
});

it('says that a transfer is at the same stop', () => {
  const [, firstLeg, secondLeg] = buildTransferItinerary().legs;

  expect(describeTransfer(firstLeg, secondLeg, VISIBLE)).toBe(
    'Get off at Viviers, same stop · 4 min wait',
  );
});

it("gives a leg's ascent and descent", () => {
  expect(describeLegLength(bikeLeg, SPOKEN)).toMatch(
    /, 135 metres climb, 60 metres descent$/,
  );
});

it('omits an ascent under 10 m', () => {
  expect(describeLegLength({ ...walkLeg, ascentMeters: 9 }, VISIBLE)).toBe(
    'Walk 4 min · 280 m',
  );
});

it('describes a profile by its ends and its summit', () => {
  expect(describeProfile(bikeLeg.elevationProfile, SPOKEN)).toBe(
    'Altitude from 250 metres to 325 metres, highest 385 metres',
  );
});

it('draws a difference of 2 m almost flat', () => {
  expect(buildProfilePath([230, 232], 100, 40)).toBe('M0.0 40.0 L100.0 38.0');
});
