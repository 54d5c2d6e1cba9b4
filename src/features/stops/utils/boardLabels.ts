import type { Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';
import { joinPhrases } from '../../../utils/textJoin';
import { getCompleteUntilMs } from './coverage';
import { FULL_COVERAGE_MS, type DepartureBoard } from './departureBoard';
import {
  buildDepartureSentence,
  formatPlatform,
  formatSpokenAge,
  formatSpokenClockTime,
} from './departureLabels';
import { isScheduledOnly, type UpcomingDeparture } from './departureRules';
import { formatLineName } from './lineNames';
import { listNextDepartures, type CoverageGap } from './nextDepartures';

/** The next departures with their platform changes and any gap, then one sentence if a time is not realtime, and the age of a stored schedule. */
export function buildDepartureSpeech(
  board: DepartureBoard,
  now: Date,
  departureCount?: number,
): string[] {
  const { departures, gap } = listNextDepartures(board, now, departureCount);
  if (departures.length === 0) {
    return [describeEmptyBoard(board, now)];
  }

  const sentenceGroups = departures.map(listDepartureSentences);
  if (gap) {
    sentenceGroups.splice(gap.index, 0, [describeGap(gap, board.stop)]);
  }
  return [
    ...sentenceGroups.flat(),
    ...listClosingSentences(board, departures),
    ...(board.scheduleReadAtMs
      ? [formatSpokenAge(board.updatedAtMs, now)]
      : []),
  ];
}

/** Why `board` has no upcoming departure. */
export function describeEmptyBoard(
  { stop, coverage }: DepartureBoard,
  now: Date,
): string {
  if (stop.kind === 'carpool' && stop.lines.length === 0) {
    return i18n.t('stops:empty.meetingPoint');
  }

  const completeUntilMs = getCompleteUntilMs(coverage);
  const remainingMs = completeUntilMs - now.getTime();

  if (remainingMs <= 0) {
    return i18n.t('stops:empty.outdated');
  }
  return remainingMs > FULL_COVERAGE_MS
    ? i18n.t('stops:empty.noService')
    : i18n.t('stops:empty.knownUntil', {
        time: formatSpokenClockTime(completeUntilMs, now),
      });
}

export function describeGap(
  { index, lines }: CoverageGap,
  stop: Schemas['Stop'],
): string {
  if (lines.length === 0) {
    return i18n.t(index === 0 ? 'stops:empty.outdated' : 'stops:gap.anyLine');
  }
  return i18n.t(index === 0 ? 'stops:gap.next' : 'stops:gap.later', {
    count: lines.length,
    lines: joinPhrases(lines.map(line => formatLineName(line, stop.lines))),
  });
}

function listDepartureSentences(departure: UpcomingDeparture): string[] {
  const sentence = buildDepartureSentence(departure);
  const platformChange =
    departure.isPlatformChanged && formatPlatform(departure);

  return platformChange ? [sentence, platformChange] : [sentence];
}

function listClosingSentences(
  { isRealtimeUnavailable }: DepartureBoard,
  departures: UpcomingDeparture[],
): string[] {
  if (!departures.some(isScheduledOnly)) {
    return [];
  }

  const sentence = i18n.t(
    departures.every(isScheduledOnly)
      ? 'stops:spoken.allScheduled'
      : 'stops:spoken.someScheduled',
  );
  return isRealtimeUnavailable
    ? [`${i18n.t('stops:realtimeUnavailable')}. ${sentence}`]
    : [sentence];
}
