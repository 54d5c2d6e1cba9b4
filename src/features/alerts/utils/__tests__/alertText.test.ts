import {
  buildAlert,
  strikeAlertFixture,
  trackWorksAlertFixture,
} from '../../../../../dev/fixtures/alerts';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import { buildAlertLabel, formatAlertPeriod } from '../alertText';

it.each([
  ['2027-01-10T05:00Z', null, 'Until further notice'],
  ['2027-01-10T05:00Z', '2027-01-15T17:00Z', 'Until Fri 15 Jan, 18:00'],
  ['2027-01-10T05:00Z', '2028-01-15T17:00Z', 'Until Sat 15 Jan 2028, 18:00'],
  ['2027-01-17T04:00Z', null, 'From Sun 17 Jan, 05:00'],
  ['2027-01-17T04:00Z', '2027-01-17T12:00Z', 'Sun 17 Jan, 05:00 – 13:00'],
  [
    '2027-01-17T04:00Z',
    '2027-01-17T23:30Z',
    'Sun 17 Jan, 05:00 – Mon 18 Jan, 00:30',
  ],
])(
  'formats the period from %s to %s as "%s"',
  (activeFrom, activeTo, expectedText) => {
    expect(
      formatAlertPeriod(buildAlert({ activeFrom, activeTo }), FIXTURE_NOW),
    ).toBe(expectedText);
  },
);

it('labels an alert without abbreviations', () => {
  expect(buildAlertLabel(trackWorksAlertFixture, FIXTURE_NOW)).toBe(
    'Line TER, No service. No trains on Sunday morning. Sunday 17 January, 05:00 to 13:00',
  );
});

it('names only three lines in the label of a network-wide alert', () => {
  expect(buildAlertLabel(strikeAlertFixture, FIXTURE_NOW)).toMatch(
    /^Lines 1, 2, 3 and 2 others, /,
  );
});
