// This entry has no zone data: the server sends the region's rules.
import moment from 'moment-timezone/moment-timezone';
import 'moment/locale/fr';

let regionTimeZone: string | undefined;

/** Formats in the app's language and the region's time zone, whatever the device's. */
export { moment };

export function setTimeZone(region: {
  timeZone: string;
  timeZoneRules: string;
}): void {
  regionTimeZone = region.timeZone;
  moment.tz.add(region.timeZoneRules);
  moment.tz.setDefault(region.timeZone);
}

/** The region's IANA time zone; undefined until the region has loaded once. */
export function getTimeZone(): string | undefined {
  return regionTimeZone;
}
