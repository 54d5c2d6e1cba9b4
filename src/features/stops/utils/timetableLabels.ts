import type { Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';
import { formatClockTime, formatLongDate } from '../../../utils/dateFormat';
import { formatSpokenDuration } from '../../../utils/quantityFormat';
import { joinPhrases, joinSentences } from '../../../utils/textJoin';
import { formatHeadway, formatSpokenDelay } from './departureLabels';
import {
  groupEntriesByHour,
  listTimetableEntries,
  type DirectionTimetable,
  type TimetableEntry,
} from './timetable';

/** "08:18, next departure, delayed by 2 minutes. 08:33, cancelled" */
export function buildEntriesLabel(entries: TimetableEntry[]): string {
  return joinSentences(entries.map(buildEntryLabel));
}

/** "From 06:00 to 09:00, about every 6 minutes" */
export function buildHeadwayPeriodLabel(
  line: Schemas['Line'],
  { startAt, endAt, headwayMin }: Schemas['HeadwayPeriod'],
): string {
  return i18n.t('stops:timetable.spoken.period', {
    start: formatClockTime(startAt),
    end: formatClockTime(endAt),
    headway: formatHeadway(line, formatSpokenDuration(headwayMin)),
  });
}

/** An introduction, then one sentence an hour from the next departure on. A day that is over is read whole. */
export function buildTimetableSpeech(
  stopName: string,
  timetable: DirectionTimetable,
  now: Date,
): string[] {
  const { serviceDate, line, direction } = timetable;
  const entries = listTimetableEntries(timetable, now);
  const upcomingEntries = entries.filter(({ isPast }) => !isPast);

  return [
    i18n.t('stops:timetable.spoken.introduction', {
      line: line.shortName,
      headsign: direction.headsign,
      stop: stopName,
      date: formatLongDate(serviceDate),
    }),
    ...direction.headwayPeriods.map(period =>
      buildHeadwayPeriodLabel(line, period),
    ),
    ...groupEntriesByHour(
      upcomingEntries.length > 0 ? upcomingEntries : entries,
    ).map(buildEntriesLabel),
  ];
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
