import { regionFixture } from '../../../../../dev/fixtures/region';
import type { TripOptions } from '../../types';
import {
  describeModes,
  isModeEnabled,
  listOfferedModes,
  listRequestedModes,
  setModeEnabled,
} from '../tripOptions';

function buildOptions(overrides: Partial<TripOptions> = {}): TripOptions {
  return { modeChoices: {}, stepFree: false, hasOwnBike: false, ...overrides };
}

it("leaves the modes to the planner's default until one is switched", () => {
  expect(listRequestedModes(buildOptions({ stepFree: true }))).toBeNull();
});

it('keeps bike, shared car and carpool off in a step-free search with another mode excluded', () => {
  const options = buildOptions({
    stepFree: true,
    modeChoices: { taxi: false },
  });

  expect(listRequestedModes(options)).toEqual([
    'walk',
    'bus',
    'train',
    'ondemand',
  ]);
});

it('requests a mode that the user selects in a step-free search', () => {
  const options = buildOptions({
    stepFree: true,
    modeChoices: { carpool: true },
  });

  expect(listRequestedModes(options)).toContain('carpool');
});

it("requests the bike mode for the user's own bike", () => {
  expect(
    listRequestedModes(
      buildOptions({ hasOwnBike: true, modeChoices: { bike: false } }),
    ),
  ).toContain('bike');
});

it("switches the user's own bike off with the bike mode", () => {
  expect(
    setModeEnabled(buildOptions({ hasOwnBike: true }), 'bike', false)
      .hasOwnBike,
  ).toBe(false);
});

it('offers no bike step-free after Bike was switched off and on again', () => {
  const withoutBike = setModeEnabled(buildOptions(), 'bike', false);

  const options = setModeEnabled(withoutBike, 'bike', true);

  expect(isModeEnabled('bike', { ...options, stepFree: true })).toBe(false);
});

it('offers an unavailable mode but not an absent one', () => {
  const modes = {
    ...regionFixture.modes,
    bike: 'unavailable',
    taxi: 'absent',
    carshare: 'absent',
  } as const;

  expect(listOfferedModes({ ...regionFixture, modes })).toEqual([
    'bus',
    'train',
    'bike',
    'ondemand',
    'carpool',
  ]);
});

it.each([
  ['All modes', { bus: true }],
  ['2 modes', { taxi: false }],
  ['Bus', { taxi: false, train: false }],
  ['Walk only', { taxi: false, train: false, bus: false }],
])('labels the mode chip "%s"', (expectedLabel, modeChoices) => {
  expect(
    describeModes(buildOptions({ modeChoices }), ['bus', 'train', 'taxi']),
  ).toBe(expectedLabel);
});
