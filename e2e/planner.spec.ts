import { expect, test } from './support/fixtures';
import { chooseEndpoint, getItineraries, selectStop } from './support/planner';

const LINE_1_ITINERARY = /\. Bus 1\. /;
const LINE_2_ITINERARY = /\. Bus 2\. /;

test('plans a trip and opens its detail', async ({ app, device }) => {
  await device.launch();

  await chooseEndpoint(app, 'To', 'Technolac');
  await getItineraries(app, LINE_1_ITINERARY).first().click();

  await expect(
    app.getByRole('button', { name: /^Bus 1 to Plage du Bourget/ }),
  ).toBeVisible();
  await expect(
    app.getByRole('button', { name: 'Buy ticket · €1.50' }),
  ).toBeVisible();
});

test('keeps an opened itinerary readable after a restart in airplane mode', async ({
  app,
  device,
}) => {
  await device.launch();
  await chooseEndpoint(app, 'To', 'Technolac');
  await getItineraries(app, LINE_1_ITINERARY).first().click();
  await device.waitForStoredQuery('Plage du Bourget');

  await device.setAirplaneMode(true);
  await device.restart();
  await app.getByRole('button', { name: /^Trip to Technolac/ }).click();

  await expect(
    app.getByRole('button', { name: /^Bus 1 to Plage du Bourget/ }),
  ).toBeVisible();
  await expect(app.getByRole('group', { name: 'No connection' })).toBeVisible();
});

test('shows "No connection" for a search in airplane mode', async ({
  app,
  device,
}) => {
  await device.launch();
  await chooseEndpoint(app, 'To', 'Technolac');
  await expect(getItineraries(app).first()).toBeVisible();

  await device.setAirplaneMode(true);
  await app.getByRole('button', { name: 'Swap start and destination' }).click();

  await expect(
    app.getByRole('heading', { name: 'No connection' }),
  ).toBeVisible();
});

test('requires a typed origin when location is denied', async ({
  app,
  device,
}) => {
  await device.setPermission('location', 'blocked');
  await device.launch();

  await chooseEndpoint(app, 'To', 'Technolac');
  await expect(
    app.getByRole('heading', { name: 'Starting point' }),
  ).toBeVisible();

  await selectStop(app, 'Thermes');
  await expect(getItineraries(app).first()).toBeVisible();
});

test('acceptance check 4: step-free does not offer the direct bus from an inaccessible stop', async ({
  app,
  device,
}) => {
  const inaccessibleItineraries = getItineraries(app, /\d from Les Roselières/);
  await device.launch();
  await chooseEndpoint(app, 'From', 'Les Roselières');
  await chooseEndpoint(app, 'To', 'Marlioz');
  await expect(inaccessibleItineraries.first()).toBeVisible();

  await app.getByRole('switch', { name: 'Step-free' }).click();

  await expect(getItineraries(app, LINE_2_ITINERARY).first()).toBeVisible();
  await expect(inaccessibleItineraries).toHaveCount(0);
});

test('acceptance check 5: a destination 20 km outside the territory is refused', async ({
  app,
  device,
}) => {
  await device.launch();

  await app.getByRole('button', { name: /^To,/ }).click();
  await app.getByRole('searchbox').fill('Albertville');
  await app
    .getByRole('button', {
      name: 'Albertville, Town, Outside the service area',
    })
    .click();

  await expect(
    app.getByRole('heading', { name: 'Outside the service area' }),
  ).toBeVisible();
});
