import type { Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';
import { joinPhrases, joinSentences } from '../../../utils/textJoin';
import {
  buildDepartureLabel,
  describeEmptyBoard,
  formatSpokenTime,
} from './departureLabels';
import type { DepartureBoard } from './departureRules';
import type { DepartureSummary, Destination } from './departureSummary';

/** "Thermes, bus stop" */
export function buildStopLabel({
  name,
  kind,
}: Pick<Schemas['Stop'], 'name' | 'kind'>): string {
  return joinPhrases([name, i18n.t(`stops:kinds.${kind}`)]);
}

export function buildSummaryLabel(
  board: DepartureBoard,
  { destinations, otherLines }: DepartureSummary,
): string {
  if (destinations.length === 0) {
    return describeEmptyBoard(board);
  }

  return joinSentences([
    ...destinations.map(buildDestinationLabel),
    otherLines.length > 0 &&
      i18n.t('stops:spoken.otherLines', {
        count: otherLines.length,
        lines: joinPhrases(otherLines.map(line => line.shortName)),
      }),
  ]);
}

function buildDestinationLabel({ next, following }: Destination): string {
  return joinPhrases([
    buildDepartureLabel(next),
    following &&
      i18n.t('stops:spoken.following', { time: formatSpokenTime(following) }),
  ]);
}
