import { screen } from '@testing-library/react-native';
import { buildBusItinerary } from '../../../../dev/fixtures/itineraries';
import { advanceTime, renderWithProviders } from '../../../../dev/testing';
import { MINUTE_MS } from '../../../constants/time';
import { ItineraryCard } from '../components/results/ItineraryCard';

beforeEach(() => {
  renderWithProviders(
    <ItineraryCard itinerary={buildBusItinerary()} onPress={jest.fn()} />,
  );
});

it('counts down on the card and in its label', async () => {
  await advanceTime(MINUTE_MS);

  expect(
    screen.getByRole('button', { name: /Leave in 3 minutes/ }),
  ).toHaveTextContent(/Leave in 3 min/);
});

// Every render gives an element a new props object.
it.each(['08:16 – 08:43', 'Direct · 7 min walk', '€1.50'])(
  'does not re-render "%s" on a countdown tick',
  async text => {
    const initialProps = screen.getByText(text).props;

    await advanceTime(MINUTE_MS);

    expect(screen.getByText(text).props).toBe(initialProps);
  },
);
