import {
  buildAlert,
  detourAlertFixture,
  festivalAlertFixture,
  trackWorksAlertFixture,
} from '../../../../../dev/fixtures/alerts';
import { busStopFixture } from '../../../../../dev/fixtures/stops';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import { getAlertPhase, groupAlerts, listStopAlerts } from '../alertRules';

it('sorts the upcoming alerts by start', () => {
  const groups = groupAlerts(
    [festivalAlertFixture, detourAlertFixture, trackWorksAlertFixture],
    FIXTURE_NOW,
  );

  expect(groups).toEqual({
    current: [detourAlertFixture],
    upcoming: [trackWorksAlertFixture, festivalAlertFixture],
  });
});

it('drops an alert at its activeTo', () => {
  const alert = buildAlert({ activeTo: '2027-01-11T08:12:00+01:00' });

  expect(groupAlerts([alert], FIXTURE_NOW)).toEqual({
    current: [],
    upcoming: [],
  });
});

it.each([
  ['2027-01-11T08:17:00+01:00', 'current'],
  ['2027-01-11T08:18:00+01:00', 'upcoming'],
])('treats a start at %s as %s at 08:12', (activeFrom, expectedPhase) => {
  expect(getAlertPhase(buildAlert({ activeFrom }), FIXTURE_NOW)).toBe(
    expectedPhase,
  );
});

it('lists the alerts that name a stop before the other alerts on its lines', () => {
  const stopAlert = buildAlert({ id: 'bus:moved', stopIds: ['bus:thermes'] });

  expect(
    listStopAlerts(
      [detourAlertFixture, trackWorksAlertFixture, stopAlert],
      busStopFixture,
    ),
  ).toEqual([stopAlert, detourAlertFixture]);
});
