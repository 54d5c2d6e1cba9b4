import type { Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';
import { moment } from '../../../i18n/moment';
import {
  formatClockTime,
  formatLongDate,
  type Instant,
} from '../../../utils/dateFormat';
import { formatSpokenDuration } from '../../../utils/quantityFormat';
import { joinPhrases, joinSentences } from '../../../utils/textJoin';
import {
  formatHeadway,
  formatSpokenAge,
  formatSpokenDelay,
} from './departureLabels';
import { formatLineName } from './lineNames';
import { toServiceDate } from './serviceDate';
import {
  groupEntriesByHour,
  listTimetableEntries,
  type DirectionTimetable,
  type TimetableEntry,
} from './timetable';

/** "08:18, next departure, delayed by 2 minutes. 08:33, cancelled". `entries` share one hour. */
export function buildEntriesLabel(entries: TimetableEntry[]): string {
  const [{ isOtherDay, scheduledAtMs }] = entries;

  return joinPhrases([
    isOtherDay && formatWeekday(scheduledAtMs),
    joinSentences(entries.map(buildEntryLabel)),
  ]);
}

/** "06:00", or "Tuesday 00:30" when `instant` is not on `serviceDate`. */
export function formatTimetableTime(
  instant: Instant,
  serviceDate: string,
): string {
  return toServiceDate(instant) === serviceDate
    ? formatClockTime(instant)
    : `${formatWeekday(instant)} ${formatClockTime(instant)}`;
}

/** "From 06:00 to 09:00, about every 6 minutes" */
export function buildHeadwayPeriodLabel(
  { line, serviceDate }: DirectionTimetable,
  { startAt, endAt, headwayMin }: Schemas['HeadwayPeriod'],
): string {
  return i18n.t('stops:timetable.spoken.period', {
    start: formatTimetableTime(startAt, serviceDate),
    end: formatTimetableTime(endAt, serviceDate),
    headway: formatHeadway(line, formatSpokenDuration(headwayMin)),
  });
}

/** An introduction, then one sentence an hour from the next departure on. A day that is over is read whole. */
export function buildTimetableSpeech(
  stop: Schemas['Stop'],
  timetable: DirectionTimetable,
  now: Date,
): string[] {
  const { serviceDate, line, direction } = timetable;
  const entries = listTimetableEntries(timetable, now);
  const upcomingEntries = entries.filter(({ isPast }) => !isPast);

  return [
    i18n.t('stops:timetable.spoken.introduction', {
      line: formatLineName(line, stop.lines),
      headsign: direction.headsign,
      stop: stop.name,
      date: formatLongDate(serviceDate),
    }),
    ...direction.headwayPeriods.map(period =>
      buildHeadwayPeriodLabel(timetable, period),
    ),
    ...groupEntriesByHour(
      upcomingEntries.length > 0 ? upcomingEntries : entries,
    ).map(buildEntriesLabel),
    ...(timetable.isStored
      ? [
          i18n.t('stops:timetable.stored'),
          formatSpokenAge(timetable.updatedAtMs, now),
        ]
      : []),
  ];
}

function formatWeekday(instant: Instant): string {
  return moment(instant).format('dddd');
}

function buildEntryLabel({
  scheduledAtMs,
  footnote,
  isNext,
  isPast,
  isCancelled,
  delayMin,
}: TimetableEntry): string {
  return joinPhrases([
    formatClockTime(scheduledAtMs),
    footnote &&
      i18n.t('stops:timetable.spoken.headsign', {
        headsign: footnote.headsign,
      }),
    isNext && i18n.t('stops:timetable.spoken.next'),
    isCancelled
      ? i18n.t('stops:spoken.cancelled')
      : !isPast && formatSpokenDelay(delayMin),
  ]);
}
