import { fireEvent, screen } from '@testing-library/react-native';
import { updateFakeDevice } from '../../../../dev/fakes';
import { buildPlace } from '../../../../dev/fixtures/places';
import {
  advanceTime,
  publicApiMock,
  renderWithProviders,
} from '../../../../dev/testing';
import { pressControl } from '../../../../dev/testing/pressControl';
import { PlaceSearchModal } from '../screens/PlaceSearchModal';

const PIN = { lat: 45.7, lon: 5.9 };

const mockOnSelect = jest.fn();

async function renderSearch(services = {}) {
  renderWithProviders(
    <PlaceSearchModal
      title="Destination"
      onSelect={mockOnSelect}
      onClose={jest.fn()}
    />,
    { services },
  );
  await advanceTime(100);
}

async function movePin() {
  await renderSearch();
  await pressControl('Choose on map');
  fireEvent(screen.getByTestId('map'), 'cameraMove', {
    center: PIN,
    isGesture: true,
  });
  await advanceTime(100);
}

function mockDescription(places, isInServiceArea = true) {
  publicApiMock
    .onGet('/places/reverse')
    .reply(200, { places, isInServiceArea });
}

it.each([
  [45.7002, '12 Rue Davat'],
  [45.702, 'Near 12 Rue Davat'],
])(
  "selects the pin's own coordinate, and names it after an address at latitude %f",
  async (lat, name) => {
    mockDescription([buildPlace({ ...PIN, lat, name: '12 Rue Davat' })]);
    await movePin();

    await pressControl('Choose this point');

    expect(mockOnSelect).toHaveBeenCalledWith(
      expect.objectContaining({ ...PIN, name }),
    );
  },
);

it('refuses a point outside the service area', async () => {
  mockDescription([], false);

  await movePin();

  expect(screen.getByText('Outside the service area')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Choose this point' }),
  ).toBeDisabled();
});

it('selects a point whose address could not be requested', async () => {
  publicApiMock.onGet('/places/reverse').networkError();
  await movePin();

  await pressControl('Choose this point');

  expect(mockOnSelect).toHaveBeenCalledWith(
    expect.objectContaining({ ...PIN, name: 'Point on the map' }),
  );
});

it('is not offered without a map', async () => {
  await renderSearch({ MapView: null });

  expect(screen.queryByRole('button', { name: 'Choose on map' })).toBeNull();
});

it('is not offered with a screen reader', async () => {
  updateFakeDevice({ isScreenReaderEnabled: true });

  await renderSearch();

  expect(screen.queryByRole('button', { name: 'Choose on map' })).toBeNull();
});
