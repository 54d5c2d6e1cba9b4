import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { listDeviceEvents, updateFakeDevice } from '../../../../dev/fakes';
import {
  detourAlertFixture,
  festivalAlertFixture,
  strikeAlertFixture,
} from '../../../../dev/fixtures/alerts';
import {
  buildBusItinerary,
  buildTransferItinerary,
  buildTripPlan,
} from '../../../../dev/fixtures/itineraries';
import {
  carpoolItineraryFixture,
  carshareItineraryFixture,
  onDemandItineraryFixture,
  sharedBikeItineraryFixture,
  taxiItineraryFixture,
} from '../../../../dev/fixtures/multimodalItineraries';
import { lineFixtures } from '../../../../dev/fixtures/stops';
import { buildTicket } from '../../../../dev/fixtures/tickets';
import { advanceTime, publicApiMock } from '../../../../dev/testing';
import { pressControl } from '../../../../dev/testing/pressControl';
import { renderApp } from '../../../../dev/testing/renderApp';
import { mockTicketApi } from '../../../../dev/testing/ticketApiMock';
import { listRequests, openItinerary, resetPlanner } from './plannerDriver';

const REFRESH_INTERVAL_MS = 30_000;

beforeEach(resetPlanner);

it('opens from the result without another request', async () => {
  await renderApp();

  await openItinerary();

  expect(
    screen.getByLabelText('08:20, board at Thermes, delayed by 2 minutes'),
  ).toBeOnTheScreen();
  expect(listRequests('/itineraries')).toHaveLength(0);
});

describe('with more alerts than a leg carries', () => {
  const alerts = [
    strikeAlertFixture,
    detourAlertFixture,
    festivalAlertFixture,
  ].map(alert => ({
    ...alert,
    lines: [lineFixtures[1]],
    lineIds: [lineFixtures[1].id],
  }));

  async function openItineraryThenDisconnect() {
    const itinerary = buildBusItinerary({
      alerts: alerts
        .slice(0, 2)
        .map(({ id, title, severity }) => ({ id, title, severity })),
      otherAlertCount: 1,
    });
    publicApiMock.onGet('/plan').reply(200, buildTripPlan([itinerary]));
    await renderApp();
    await openItinerary();
    await advanceTime(1);
    act(() => updateFakeDevice({ isAirplaneMode: true }));
  }

  it("opens an alert's text offline", async () => {
    publicApiMock.onGet('/alerts').reply(200, { alerts });
    await openItineraryThenDisconnect();

    await pressControl('Line 2 diverted until Friday');

    expect(screen.getByText(/^Casino and Liberté/)).toBeOnTheScreen();
  });

  it('stores their texts at the next connection when the first request fails', async () => {
    publicApiMock.onGet('/alerts').networkError();
    await openItineraryThenDisconnect();
    publicApiMock.onGet('/alerts').reply(200, { alerts });
    act(() => updateFakeDevice({ isAirplaneMode: false }));
    await advanceTime(1);
    act(() => updateFakeDevice({ isAirplaneMode: true }));

    await pressControl('Line 2 diverted until Friday');

    expect(screen.getByText(/^Casino and Liberté/)).toBeOnTheScreen();
  });

  it('lists the others offline', async () => {
    publicApiMock.onGet('/alerts').reply(200, { alerts });
    await openItineraryThenDisconnect();

    await pressControl('1 more alert on line 1');

    expect(
      screen.getByText('Later buses for the lake festival'),
    ).toBeOnTheScreen();
  });

  it('does not call the line clear offline when the stored list predates them', async () => {
    publicApiMock.onGet('/alerts').reply(200, { alerts: [] });
    await openItineraryThenDisconnect();

    await pressControl('1 more alert on line 1');

    expect(
      await screen.findByRole('heading', { name: 'No connection' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('All clear')).toBeNull();
  });
});

it('shows a new delay after 30 seconds', async () => {
  publicApiMock
    .onGet(/^\/itineraries/)
    .reply(200, buildBusItinerary({ delayMin: 7 }));
  await renderApp();
  await openItinerary();

  await advanceTime(REFRESH_INTERVAL_MS);

  expect(await screen.findByText('+7 min')).toBeOnTheScreen();
});

it('does not refresh in the background', async () => {
  await renderApp();
  await openItinerary();

  act(() => focusManager.setFocused(false));
  await advanceTime(2 * REFRESH_INTERVAL_MS);

  expect(listRequests('/itineraries')).toHaveLength(0);
});

it('does not refresh once closed', async () => {
  await renderApp();
  await openItinerary();

  await pressControl('Back');
  await advanceTime(2 * REFRESH_INTERVAL_MS);

  expect(listRequests('/itineraries')).toHaveLength(0);
});

it('announces a cancellation and plans again on request', async () => {
  await renderApp();
  await openItinerary();
  publicApiMock
    .onGet(/^\/itineraries/)
    .reply(200, buildBusItinerary({ trip: { cancelled: true } }));
  publicApiMock
    .onGet('/plan')
    .reply(200, buildTripPlan([buildTransferItinerary()]));

  await advanceTime(REFRESH_INTERVAL_MS);
  await pressControl('Plan again');

  expect(listDeviceEvents('announcement')).toContain('Bus 1 is cancelled');
  expect(await screen.findByText('08:24 – 08:58')).toBeOnTheScreen();
});

it('stays readable after a restart in airplane mode', async () => {
  const { restart } = await renderApp();
  await openItinerary();

  act(() => updateFakeDevice({ isAirplaneMode: true }));
  await restart();
  await pressControl(/^Trip to Technolac/);

  expect(screen.getByText('to Plage du Bourget')).toBeOnTheScreen();
  expect(
    screen.getByText('No connection · updated just now'),
  ).toBeOnTheScreen();
});

it('stops saying "On time" after three minutes without a refresh', async () => {
  publicApiMock
    .onGet('/plan')
    .reply(200, buildTripPlan([buildBusItinerary({ delayMin: 0 })]));
  await renderApp();
  await openItinerary();
  act(() => updateFakeDevice({ isAirplaneMode: true }));

  await advanceTime(5 * REFRESH_INTERVAL_MS);
  expect(screen.getByText('On time')).toBeOnTheScreen();

  await advanceTime(2 * REFRESH_INTERVAL_MS);
  expect(screen.getByText('scheduled')).toBeOnTheScreen();
});

it.each([
  [/^4 stops/, 'Marlioz, 08:26'],
  [/^Walk 4 minutes/, 'Head south-west: Rue de Genève, 240 metres'],
])('expands %s to "%s"', async (legLabel, expectedLabel) => {
  await renderApp();
  await openItinerary();

  await pressControl(legLabel);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('shares the trip as text', async () => {
  await renderApp();
  await openItinerary();

  await pressControl('Share this trip');

  expect(listDeviceEvents('share')).toEqual([
    expect.stringContaining('08:20 Thermes · Bus 1'),
  ]);
});

it('reports a failed share', async () => {
  const { services } = await renderApp();
  jest
    .spyOn(services.links, 'shareText')
    .mockRejectedValue(new Error('No activity'));
  await openItinerary();

  await pressControl('Share this trip');

  expect(screen.getByText('Sharing didn’t work. Try again.')).toBeOnTheScreen();
});

it.each([
  ['Call to book', 'tel:0465710000', onDemandItineraryFixture],
  ['Call Taxis du Lac', 'tel:0465710000', taxiItineraryFixture],
  [
    'Open Autos du Lac',
    'https://operator.example.org',
    carshareItineraryFixture,
  ],
  [
    'Open Covoit du Lac',
    'https://operator.example.org',
    carpoolItineraryFixture,
  ],
])('"%s" opens %s', async (buttonLabel, expectedUrl, itinerary) => {
  publicApiMock.onGet('/plan').reply(200, buildTripPlan([itinerary]));
  await renderApp();
  await openItinerary();

  await pressControl(buttonLabel);

  expect(listDeviceEvents('link')).toEqual([expectedUrl]);
});

it('opens Buy for a user who holds no ticket', async () => {
  await renderApp();
  await openItinerary();

  await pressControl('Buy ticket · €1.50');

  expect(
    screen.getByRole('heading', { name: 'Buy tickets' }),
  ).toBeOnTheScreen();
});

it('validates a held ticket in a sheet, then shows its code', async () => {
  mockTicketApi([buildTicket()]);
  await renderApp({ isSignedIn: true });
  await openItinerary();

  await pressControl(/^Use my ticket/);
  await pressControl('Validate now');

  expect(await screen.findByLabelText('Ticket QR code')).toBeOnTheScreen();
});

it("opens the booking of a bike leg's station", async () => {
  publicApiMock
    .onGet('/plan')
    .reply(200, buildTripPlan([sharedBikeItineraryFixture]));
  await renderApp();
  await openItinerary();

  await pressControl('Book a bike');

  expect(listRequests('/pois/')[0].url).toBe('/pois/bikes%3Aviviers');
});
