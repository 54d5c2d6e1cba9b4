import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { LineBadge } from '../../../components/transit';
import { Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatAge } from '../../../utils/dateFormat';
import { joinSentences } from '../../../utils/textJoin';
import { useDepartureClock } from '../hooks/useDepartureClock';
import { describeEmptyBoard } from '../utils/boardLabels';
import type { DepartureBoard } from '../utils/departureBoard';
import { formatSpokenAge } from '../utils/departureLabels';
import { summarizeDepartures } from '../utils/departureSummary';
import { buildSummaryLabel } from '../utils/stopLabels';
import { DestinationRow } from './DestinationRow';
import { StopCardFrame, type StopCardHeaderProps } from './StopCardFrame';

interface StopCardProps extends StopCardHeaderProps {
  board: DepartureBoard;
  /** States the age of `board`, for a screen that does not. */
  hasAgeCaption?: boolean;
}

/** A stop with its next departures by line and headsign. */
export function StopCard({
  board,
  hasAgeCaption,
  ...headerProps
}: StopCardProps): ReactElement {
  const { t } = useTranslation();
  const now = useDepartureClock();
  const summary = summarizeDepartures(board, now);
  const { destinations, otherLines } = summary;
  const contentLabel = joinSentences([
    buildSummaryLabel(board, summary, now),
    hasAgeCaption && formatSpokenAge(board.updatedAtMs, now),
  ]);

  return (
    <StopCardFrame
      {...headerProps}
      stop={board.stop}
      contentLabel={contentLabel}
    >
      {destinations.map(destination => (
        <DestinationRow
          key={`${destination.line.id} ${destination.headsign}`}
          {...destination}
        />
      ))}
      {destinations.length === 0 && (
        <Text variant="secondary" color="foregroundMuted">
          {describeEmptyBoard(board, now)}
        </Text>
      )}
      {destinations.length > 0 && otherLines.length > 0 && (
        <OtherLines lines={otherLines} />
      )}
      {hasAgeCaption && (
        <Text variant="caption" color="foregroundMuted">
          {t('age.updated', { age: formatAge(board.updatedAtMs, now) })}
        </Text>
      )}
    </StopCardFrame>
  );
}

function OtherLines({ lines }: { lines: Schemas['Line'][] }): ReactElement {
  const { t } = useTranslation('stops');

  return (
    <View style={styles.otherLines}>
      <Text
        variant="secondary"
        color="foregroundMuted"
        style={styles.otherLinesTitle}
      >
        {t('otherLines')}
      </Text>
      {lines.map(line => (
        <LineBadge key={line.id} line={line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  otherLines: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  // Aligns the first badge with the headsigns above it.
  otherLinesTitle: { minWidth: 38 },
});
