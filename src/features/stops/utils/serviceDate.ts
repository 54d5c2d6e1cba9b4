import { moment } from '../../../i18n/moment';
import type { Instant } from '../../../utils/dateFormat';

/** The region's calendar date `dayOffset` days after `instant`, as YYYY-MM-DD. */
export function toServiceDate(instant: Instant, dayOffset = 0): string {
  return moment(instant).add(dayOffset, 'days').format('YYYY-MM-DD');
}
