import { screen } from '@testing-library/react-native';
import {
  detourAlertFixture,
  festivalAlertFixture,
  strikeAlertFixture,
  trackWorksAlertFixture,
} from '../../../../dev/fixtures/alerts';
import { buildLineFavourite } from '../../../../dev/fixtures/favourites';
import { lineFixtures } from '../../../../dev/fixtures/stops';
import { publicApiMock } from '../../../../dev/testing';
import { pressControl } from '../../../../dev/testing/pressControl';
import { openFavourites } from './favouritesDriver';

async function openAlerts(line = lineFixtures[2]) {
  await openFavourites([buildLineFavourite(line)]);
  await pressControl(/^Alerts, /);
}

beforeEach(() => {
  publicApiMock.onGet('/alerts').reply(200, {
    alerts: [trackWorksAlertFixture, detourAlertFixture, festivalAlertFixture],
  });
});

it('counts the alerts on the favourite lines', async () => {
  await openFavourites([buildLineFavourite(lineFixtures[2])]);

  expect(await screen.findByText('1 now · 1 coming up')).toBeOnTheScreen();
});

it('lists the current and then the upcoming alerts of the favourite lines only', async () => {
  await openAlerts();

  const cards = screen.getAllByRole('button', { name: /^Line \w+, / });
  expect(cards).toHaveLength(2);
  expect(cards[0]).toHaveAccessibleName(/Line 2 diverted until Friday/);
  expect(cards[1]).toHaveAccessibleName(/Later buses for the lake festival/);
});

it('names the favourite line first on a network-wide alert', async () => {
  publicApiMock.onGet('/alerts').reply(200, { alerts: [strikeAlertFixture] });

  await openAlerts(lineFixtures[12]);

  expect(
    screen.getByRole('button', { name: /^Lines 12, 1, 2 and 2 others/ }),
  ).toBeOnTheScreen();
});

it('shows the empty state for a line without an alert', async () => {
  await openAlerts(lineFixtures[1]);

  expect(screen.getByText('All clear')).toBeOnTheScreen();
});

describe('while an alert feed is unavailable', () => {
  beforeEach(() => {
    publicApiMock
      .onGet('/alerts')
      .reply(200, { alerts: [detourAlertFixture], isFeedUnavailable: true });
  });

  it('says so in the summary of a line without an alert', async () => {
    await openFavourites([buildLineFavourite(lineFixtures[1])]);

    expect(await screen.findByText('Unavailable right now')).toBeOnTheScreen();
  });

  it('replaces the empty state', async () => {
    await openAlerts(lineFixtures[1]);

    expect(screen.getByText('Alerts are unavailable')).toBeOnTheScreen();
  });

  it('warns that the list may be incomplete', async () => {
    await openAlerts();

    expect(
      screen.getByText('Some alerts may be missing or out of date'),
    ).toBeOnTheScreen();
  });
});

it('sends neither the line ids nor the token', async () => {
  await openAlerts();

  const request = publicApiMock.history.get.find(
    ({ url }) => url === '/alerts',
  );
  expect(request).not.toHaveProperty('params');
  expect(request).not.toHaveProperty('headers.Authorization');
});
