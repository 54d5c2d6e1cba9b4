import moment from 'moment-timezone';
import { expect, it } from 'vitest';
import { packTimeZoneRules } from '../timeZoneRules.js';

it('covers summer time 15 years ahead', () => {
  const rules = packTimeZoneRules('Europe/Paris', new Date('2027-01-11'));

  const { untils, offsets } = moment.tz.unpack(rules);
  const periodIndex = untils.findIndex(until => until > Date.UTC(2042, 6, 1));
  expect(offsets[periodIndex]).toBe(-120);
});

it('names the rules of an alias after that alias', () => {
  const rules = packTimeZoneRules('Europe/Monaco', new Date('2027-01-11'));

  expect(moment.tz.unpack(rules).name).toBe('Europe/Monaco');
});
