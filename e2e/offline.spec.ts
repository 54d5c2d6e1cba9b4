import { openFavourites } from './support/favourites';
import { expect, test } from './support/fixtures';

/** Over three days after START_TIME, and hours before line 4's first bus. */
const SATURDAY_NIGHT = '2027-01-16T03:00:00+01:00';

test("shows a favourite stop's next departure after three days offline and a restart", async ({
  page,
  device,
  app,
  user,
}) => {
  await user.api.post('/favourites', {
    kind: 'stop',
    refId: 'bus:thermes',
    label: 'Thermes',
  });
  const { data } = await user.api.get('/stops/bus:thermes/departures', {
    params: { dateTime: '2027-01-16T06:00:00+01:00', limit: 50 },
  });
  const { headsign, scheduledAt } = data.departures.find(
    ({ lineId }: { lineId: string }) => lineId === 'bus:4',
  );
  const expectedTime = new Date(scheduledAt).toLocaleTimeString('fr', {
    timeZone: 'Europe/Paris',
    timeStyle: 'short',
  });
  await device.launch({ user });
  await page.waitForFunction(() =>
    localStorage.getItem('scheduleIndex')?.includes('bus:thermes'),
  );

  await device.setAirplaneMode(true);
  await device.setTime(SATURDAY_NIGHT);
  await device.restart();
  await openFavourites(device);

  await expect(
    app.getByRole('button', { name: /^Thermes, bus stop/ }),
  ).toHaveAccessibleName(
    new RegExp(
      `to ${headsign}, at ${expectedTime}, scheduled.*Updated 3 days ago`,
    ),
  );
});
