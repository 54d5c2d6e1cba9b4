import type { Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';
import { joinPhrases, joinSentences } from '../../../utils/textJoin';
import { describeEmptyBoard } from './boardLabels';
import type { DepartureBoard } from './departureBoard';
import { buildDepartureLabel, formatSpokenTime } from './departureLabels';
import type { DepartureSummary, Destination } from './departureSummary';
import { formatLineName } from './lineNames';

/** "Thermes, bus stop" */
export function buildStopLabel({
  name,
  kind,
  railCategory,
}: Pick<Schemas['Stop'], 'name' | 'kind' | 'railCategory'>): string {
  return joinPhrases([name, i18n.t(`stops:kinds.${railCategory ?? kind}`)]);
}

export function buildSummaryLabel(
  board: DepartureBoard,
  { destinations, otherLines }: DepartureSummary,
  now: Date,
): string {
  if (destinations.length === 0) {
    return describeEmptyBoard(board, now);
  }

  return joinSentences([
    ...destinations.map(buildDestinationLabel),
    otherLines.length > 0 &&
      i18n.t('stops:spoken.otherLines', {
        count: otherLines.length,
        lines: joinPhrases(
          otherLines.map(line => formatLineName(line, board.stop.lines)),
        ),
      }),
  ]);
}

function buildDestinationLabel({
  line,
  headsign,
  next,
  following,
}: Destination): string {
  if (!next) {
    return i18n.t('stops:spoken.departure', {
      line: line.shortName,
      headsign,
      time: i18n.t('stops:spoken.unknown'),
    });
  }

  return joinPhrases([
    buildDepartureLabel(next),
    following &&
      i18n.t('stops:spoken.following', { time: formatSpokenTime(following) }),
  ]);
}
