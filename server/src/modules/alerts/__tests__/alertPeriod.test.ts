import { expect, it } from 'vitest';
import { parseAlertPeriod } from '../alertPeriod.js';

// 00:30 on 11 January in Paris.
const NOW = new Date('2027-01-10T23:30:00Z');

function parsePeriod(options) {
  return parseAlertPeriod(options, 'Europe/Paris', NOW);
}

it('starts now and stays open by default', () => {
  expect(parsePeriod({})).toEqual({ activeFrom: NOW, activeTo: null });
});

it.each([
  ['2027-01-15 18:00', '2027-01-15T17:00:00Z'],
  ['2027-07-15T18:00', '2027-07-15T16:00:00Z'],
  ['2027-01-15T18:00:00Z', '2027-01-15T18:00:00Z'],
  ['18:00', '2027-01-11T17:00:00Z'],
])("reads %s in the region's time zone as %s", (until, expectedInstant) => {
  expect(parsePeriod({ until }).activeTo).toEqual(new Date(expectedInstant));
});

it('includes the whole of a date, also when the clocks change', () => {
  expect(parsePeriod({ from: '2027-03-28', until: '2027-03-28' })).toEqual({
    activeFrom: new Date('2027-03-27T23:00:00Z'),
    activeTo: new Date('2027-03-28T22:00:00Z'),
  });
});

it.each(['tomorrow', '15/01/2027', '2027-02-30', '2027', '1800', '25:00', ''])(
  'refuses "%s" and names the option',
  from => {
    expect(() => parsePeriod({ from })).toThrow(
      '--from must be a time such as',
    );
  },
);

it('refuses an end in the past and states the local time', () => {
  expect(() => parsePeriod({ until: '00:15' })).toThrow(
    'It is 2027-01-11 00:30 in Europe/Paris',
  );
});

it('refuses an end before the start', () => {
  expect(() => parsePeriod({ from: '18:00', until: '06:00' })).toThrow(
    '--until must be after --from',
  );
});
