// This build is a fifth of the full data. It has no daylight-saving rules after 2030.
import moment from 'moment-timezone/builds/moment-timezone-with-data-1970-2030';
import 'moment/locale/fr';

let regionTimeZone: string | undefined;

/** Formats in the app's language and the region's time zone, whatever the device's. */
export { moment };

export function setTimeZone(timeZone: string): void {
  regionTimeZone = timeZone;
  moment.tz.setDefault(timeZone);
}

/** The region's IANA time zone; undefined until the region has loaded once. */
export function getTimeZone(): string | undefined {
  return regionTimeZone;
}
