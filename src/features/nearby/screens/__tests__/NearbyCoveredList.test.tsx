import { screen } from '@testing-library/react-native';
import { listDeviceEvents, updateFakeDevice } from '../../../../../dev/fakes';
import { buildRacks } from '../../../../../dev/fixtures/pois';
import { advanceTime, publicApiMock } from '../../../../../dev/testing';
import {
  mockNearbyApi,
  openNearby,
} from '../../../../../dev/testing/nearbyDriver';
import { pressControl } from '../../../../../dev/testing/pressControl';

const STOP_CARD = { name: /^Thermes, bus stop/ };

beforeEach(mockNearbyApi);

describe.each([
  ['in a sheet', false],
  ['on a page', true],
])('the list %s', (_layout, isScreenReaderEnabled) => {
  beforeEach(() => updateFakeDevice({ isScreenReaderEnabled }));

  it('stays mounted under a detail, which keeps its scroll offset', async () => {
    await openNearby();
    const card = screen.getByRole('button', STOP_CARD);

    await pressControl(STOP_CARD.name);
    await pressControl('Close');

    expect(card).toBeOnTheScreen();
  });

  it('is hidden under a detail', async () => {
    await openNearby();

    await pressControl(STOP_CARD.name);

    expect(screen.queryByRole('button', STOP_CARD)).toBeNull();
  });
});

it('stops speaking when a detail opens', async () => {
  const { services } = await openNearby();
  await pressControl('Speak what is nearby');
  const mockStop = jest.spyOn(services.speech, 'stopSpeech');

  await pressControl(STOP_CARD.name);

  expect(mockStop).toHaveBeenCalledTimes(1);
});

it('announces no result count under a detail', async () => {
  await openNearby();
  await pressControl(/^Hôtel de Ville,/);
  const expectedAnnouncements = listDeviceEvents('announcement');

  publicApiMock
    .onGet('/pois')
    .reply(200, { pois: buildRacks(1), unavailableTypes: [] });
  await advanceTime(60_000);

  expect(listDeviceEvents('announcement')).toEqual(expectedAnnouncements);
});

it.each([/^Thermes,/, /^Hôtel de Ville,/])(
  "returns the screen reader's focus to the card %s",
  async name => {
    updateFakeDevice({ isScreenReaderEnabled: true });
    const { services } = await openNearby();
    const mockFocus = jest.spyOn(services.screenReader, 'focusView');
    await pressControl(name);

    await pressControl('Close');
    await advanceTime(1000);

    expect(mockFocus.mock.lastCall?.[0].props.accessibilityLabel).toMatch(name);
  },
);
