import { DateTime } from 'luxon';
import { InputError } from '../../InputError.js';
import type { OperatorAlert } from '../../model/alert.js';

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d[ T])?\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?$/;

/** The values of --from and --until. */
export interface PeriodOptions {
  from?: string;
  until?: string;
}

function parseBound(
  option: keyof PeriodOptions,
  text: string,
  now: DateTime,
): DateTime {
  const isDate = DATE_PATTERN.test(text);
  const hasDate = text.at(4) === '-';
  const time = DateTime.fromISO(
    hasDate ? text.replace(' ', 'T') : `${now.toISODate()}T${text}`,
    { zone: now.zone },
  );
  if (!time.isValid || !(isDate || TIME_PATTERN.test(text))) {
    throw new InputError(
      `--${option} must be a time such as "2027-01-15 18:00", a date such as 2027-01-15 or a time of today such as 18:00, got "${text}"`,
    );
  }

  return isDate && option === 'until' ? time.plus({ days: 1 }) : time;
}

/** A time without an offset is in `timeZone`. A date alone includes that whole day. */
export function parseAlertPeriod(
  { from, until }: PeriodOptions,
  timeZone: string,
  now: Date,
): Pick<OperatorAlert, 'activeFrom' | 'activeTo'> {
  const localNow = DateTime.fromJSDate(now, { zone: timeZone });
  const start =
    from === undefined ? localNow : parseBound('from', from, localNow);
  const end = until === undefined ? null : parseBound('until', until, localNow);

  if (end && end <= localNow) {
    throw new InputError(
      `--until must be in the future, got "${until}". It is ${localNow.toFormat('yyyy-MM-dd HH:mm')} in ${timeZone}.`,
    );
  }
  if (end && end <= start) {
    throw new InputError(
      `--until must be after --from "${from}", got "${until}"`,
    );
  }
  return { activeFrom: start.toJSDate(), activeTo: end?.toJSDate() ?? null };
}
