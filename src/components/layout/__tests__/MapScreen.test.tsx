import { screen } from '@testing-library/react-native';
import { DEFAULT_POSITION, updateFakeDevice } from '../../../../dev/fakes';
import { PHONE_INSETS } from '../../../../dev/fakes/FixedSafeAreaProvider';
import { renderWithProviders } from '../../../../dev/testing';
import { Text } from '../../ui';
import { MapScreen } from '../MapScreen';
import { MapTopBar } from '../MapTopBar';
import { SheetScrollView } from '../SheetScrollables';

const mapScreen = (
  <MapScreen map={{ coordinates: [DEFAULT_POSITION] }}>
    <SheetScrollView>
      <Text>Thermes</Text>
    </SheetScrollView>
  </MapScreen>
);

it('shows the content over a map', () => {
  renderWithProviders(mapScreen);

  expect(screen.getByTestId('map')).toBeOnTheScreen();
  expect(screen.getByText('Thermes')).toBeOnTheScreen();
});

it('is a page without a map when a screen reader is on', () => {
  updateFakeDevice({ isScreenReaderEnabled: true });

  renderWithProviders(mapScreen);

  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.getByText('Thermes')).toBeOnTheScreen();
});

it('is a page without a sheet when the device has no map', () => {
  renderWithProviders(mapScreen, { services: { MapView: null } });

  expect(
    screen.queryByRole('button', { name: 'Expand or collapse the panel' }),
  ).toBeNull();
  expect(screen.getByText('Thermes')).toBeOnTheScreen();
});

it('fits the map between the buttons of a top bar', () => {
  renderWithProviders(
    <MapScreen
      map={{ coordinates: [DEFAULT_POSITION] }}
      topBar={<MapTopBar onBack={jest.fn()} />}
      isMapBetweenButtons
    >
      <Text>Thermes</Text>
    </MapScreen>,
  );

  expect(screen.getByTestId('map').props.viewport.padding).toMatchObject({
    top: PHONE_INSETS.top + 32,
    left: 92,
    right: 92,
  });
});
