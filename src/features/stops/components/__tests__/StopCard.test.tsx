import { screen } from '@testing-library/react-native';
import { buildBoard } from '../../../../../dev/fixtures/boards';
import { advanceTime, renderWithProviders } from '../../../../../dev/testing';
import { MINUTE_MS } from '../../../../constants/time';
import { StopCard } from '../StopCard';

beforeEach(() => {
  renderWithProviders(<StopCard board={buildBoard()} onPress={jest.fn()} />);
});

it('names the following departure', () => {
  expect(screen.getByText('then 18')).toBeOnTheScreen();
});

it('counts down on the card and in its label', async () => {
  await advanceTime(MINUTE_MS);

  expect(
    screen.getByRole('button', { name: /Grand Port, in 2 minutes/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('2 min')).toBeOnTheScreen();
});

// Every render gives an element a new props object.
it.each(['Thermes', 'Grand Port', '12'])(
  'does not re-render "%s" on a countdown tick',
  async text => {
    const initialProps = screen.getByText(text).props;

    await advanceTime(MINUTE_MS);

    expect(screen.getByText(text).props).toBe(initialProps);
  },
);
