import { getProblemCode } from '../../../api/errors';
import { categorizeError } from '../../../components/ui';
import { i18n } from '../../../i18n';

const REFUSAL_CODES = [
  'booking_already_held',
  'booking_limit_reached',
  'booking_not_held',
  'no_bike_available',
  'start_time_out_of_range',
  'station_unavailable',
] as const;

export interface BookingNotice {
  title: string;
  message: string;
}

export function describeRefusal(
  code: (typeof REFUSAL_CODES)[number],
): BookingNotice {
  return {
    title: i18n.t(`bikes:refusals.${code}.title`),
    message: i18n.t(`bikes:refusals.${code}.message`),
  };
}

export function describeBookingError(error: Error): BookingNotice {
  const refusalCode = REFUSAL_CODES.find(
    code => code === getProblemCode(error),
  );
  if (refusalCode) {
    return describeRefusal(refusalCode);
  }

  const category = categorizeError(error);
  return {
    title: i18n.t(`errors.${category}.title`),
    message: i18n.t(`errors.${category}.message`),
  };
}
