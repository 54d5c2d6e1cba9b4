import { act, screen } from '@testing-library/react-native';
import { updateFakeDevice } from '../../../../dev/fakes';
import {
  buildBusItinerary,
  buildTransferItinerary,
  buildTripPlan,
  journeyFixture,
} from '../../../../dev/fixtures/itineraries';
import { toFixtureInstant } from '../../../../dev/fixtures/legs';
import { onDemandItineraryFixture } from '../../../../dev/fixtures/multimodalItineraries';
import { advanceTime, publicApiMock } from '../../../../dev/testing';
import { pressControl } from '../../../../dev/testing/pressControl';
import { renderApp } from '../../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../../constants/time';
import { updatePlanForm } from '../store/planForm';
import { addOpenedTrip } from '../store/searchHistory';
import type { Itinerary } from '../types';
import {
  getLastPlanParameters,
  openItinerary,
  resetPlanner,
  searchTrips,
} from './plannerDriver';

const cancelledItinerary = buildBusItinerary({ trip: { cancelled: true } });
const missedItinerary = buildTransferItinerary({
  connection: { state: 'missed', waitMin: -1 },
});

function mockItinerary(itinerary: Itinerary) {
  publicApiMock.onGet('/plan').reply(200, buildTripPlan([itinerary]));
  publicApiMock.onGet(/^\/itineraries/).reply(200, itinerary);
}

async function advanceTo(clockTime: string) {
  jest.setSystemTime(new Date(toFixtureInstant(clockTime)));
  await advanceTime(MINUTE_MS);
}

beforeEach(resetPlanner);

describe('Plan again', () => {
  it('starts from the first page and the new position', async () => {
    mockItinerary(cancelledItinerary);
    await renderApp();
    await searchTrips();
    await pressControl('Later');
    await pressControl(/Leave at/);
    act(() => updateFakeDevice({ position: { lat: 45.67, lon: 5.9 } }));
    await advanceTo('08:17');

    await pressControl('Plan again');
    await advanceTime(1);

    expect(getLastPlanParameters().cursor).toBeUndefined();
    expect(getLastPlanParameters().fromLat).toBe(45.67);
  });

  it("keeps the itinerary's deadline and options after the form has changed", async () => {
    const dateTime = toFixtureInstant('09:00');
    mockItinerary(cancelledItinerary);
    updatePlanForm({ time: { kind: 'arriveBy', dateTime } });
    await renderApp();
    await pressControl('Step-free', 'switch');
    await openItinerary();
    await pressControl('Back');
    await pressControl('Back');
    await pressControl('Step-free', 'switch');
    act(() => updatePlanForm({ time: { kind: 'now' } }));
    await pressControl(/^Trip to Technolac/);

    await pressControl('Plan again');
    await advanceTime(1);

    expect(getLastPlanParameters()).toMatchObject({
      arriveBy: true,
      dateTime,
      stepFree: true,
    });
  });

  it('starts where a user on board gets off', async () => {
    mockItinerary(missedItinerary);
    await renderApp();
    await openItinerary();
    act(() => updateFakeDevice({ position: { lat: 45.668, lon: 5.908 } }));
    await advanceTo('08:29');

    await pressControl('Plan again');
    await advanceTime(1);

    expect(getLastPlanParameters()).toMatchObject({
      fromLat: 45.649,
      dateTime: '2027-01-11T07:37:00.000Z',
    });
  });
});

describe('the detail screen', () => {
  it('gives no arrival or duration with a missed connection', async () => {
    mockItinerary(missedItinerary);
    await renderApp();

    await openItinerary();

    expect(
      screen.getByRole('heading', { name: /^Leave at 08:24, arrival unknown/ }),
    ).not.toHaveTextContent(/08:58|34/);
  });

  it('offers no ticket for a cancelled trip', async () => {
    mockItinerary(cancelledItinerary);
    await renderApp();

    await openItinerary();

    expect(screen.queryByText(/^Buy/)).toBeNull();
  });

  it('offers Plan again instead of booking and buying once booking has closed', async () => {
    mockItinerary(onDemandItineraryFixture);
    await renderApp();
    await openItinerary();

    await advanceTo('08:21');

    expect(screen.getByText('Plan again')).toBeOnTheScreen();
    expect(screen.queryByText(/^Buy|Call to book|Book online/)).toBeNull();
  });

  it('says that live times are unavailable', async () => {
    mockItinerary({ ...buildBusItinerary(), isRealtimeUnavailable: true });
    await renderApp();

    await openItinerary();

    expect(
      screen.getByLabelText('Live times are unavailable right now'),
    ).toBeOnTheScreen();
  });
});

describe('the "Your trip" card', () => {
  it('learns of a cancellation', async () => {
    await renderApp();
    await openItinerary();
    await pressControl('Remind me to leave', 'switch');
    await pressControl('Back');
    await pressControl('Back');
    mockItinerary(cancelledItinerary);

    await advanceTime(MINUTE_MS);

    expect(
      screen.getByRole('button', {
        name: /^Technolac. Bus 1 is cancelled/,
      }),
    ).toHaveTextContent(/Bus 1 is cancelled/);
  });
});

describe('Recent', () => {
  it('opens a trip that release 0.1.0 stored without its search', async () => {
    addOpenedTrip({ itineraryId: buildBusItinerary().id, ...journeyFixture });
    await renderApp();

    await pressControl(/^Trip to/);

    expect(screen.getByText('to Plage du Bourget')).toBeOnTheScreen();
  });
});
