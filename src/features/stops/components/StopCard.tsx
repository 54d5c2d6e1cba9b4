import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { LineBadge } from '../../../components/transit';
import { Text } from '../../../components/ui';
import { sizes, spacing } from '../../../theme';
import { formatAge } from '../../../utils/dateFormat';
import { joinSentences } from '../../../utils/textJoin';
import { useDepartureClock } from '../hooks/useDepartureClock';
import { useTripOpener } from '../hooks/useTripOpener';
import { describeEmptyBoard } from '../utils/boardLabels';
import {
  isCoverageExpired,
  type DepartureBoard,
} from '../utils/departureBoard';
import { formatSpokenAge } from '../utils/departureLabels';
import {
  summarizeDepartures,
  type Destination,
} from '../utils/departureSummary';
import { buildSummaryLabel } from '../utils/stopLabels';
import { DestinationRow } from './DestinationRow';
import { StopCardFrame, type StopCardHeaderProps } from './StopCardFrame';
import { TouchArea } from './TouchArea';

interface StopCardProps extends StopCardHeaderProps {
  board: DepartureBoard;
  /** States the age of `board`, for a screen that does not. */
  hasAgeCaption?: boolean;
  /** Newer departures are on their way, so a board that has run out is not reported as unknown. */
  isUpdating?: boolean;
}

/** A stop with its next departures by line and headsign. A row opens its next trip. */
export function StopCard({
  board,
  hasAgeCaption,
  isUpdating,
  ...headerProps
}: StopCardProps): ReactElement {
  const { t } = useTranslation(['common', 'stops']);
  const openTrip = useTripOpener(board.stop);
  const now = useDepartureClock();
  const summary = summarizeDepartures(board, now);
  const { destinations, otherLines } = summary;
  const hasDestinations = destinations.length > 0;
  const loadingText =
    isUpdating && !hasDestinations && isCoverageExpired(board, now)
      ? t('stops:empty.loading')
      : null;
  const contentLabel = joinSentences([
    loadingText ?? buildSummaryLabel(board, summary, now),
    hasAgeCaption && formatSpokenAge(board.updatedAtMs, now),
  ]);

  function openDestination({ next }: Destination): void {
    if (next) {
      openTrip(next);
    } else {
      headerProps.onPress();
    }
  }

  return (
    <StopCardFrame
      {...headerProps}
      stop={board.stop}
      contentLabel={contentLabel}
    >
      {hasDestinations ? (
        <View>
          {destinations.map(destination => (
            <TouchArea
              key={`${destination.line.id} ${destination.headsign}`}
              onPress={() => openDestination(destination)}
              style={styles.row}
            >
              <DestinationRow {...destination} />
            </TouchArea>
          ))}
        </View>
      ) : (
        <Text variant="secondary" color="foregroundMuted">
          {loadingText ?? describeEmptyBoard(board, now)}
        </Text>
      )}
      {(hasDestinations || loadingText) && otherLines.length > 0 && (
        <LineList lines={otherLines} hasTitle={hasDestinations} />
      )}
      {hasAgeCaption && (
        <Text variant="caption" color="foregroundMuted">
          {t('age.updated', { age: formatAge(board.updatedAtMs, now) })}
        </Text>
      )}
    </StopCardFrame>
  );
}

interface LineListProps {
  lines: Schemas['Line'][];
  hasTitle: boolean;
}

function LineList({ lines, hasTitle }: LineListProps): ReactElement {
  const { t } = useTranslation('stops');

  return (
    <View style={styles.otherLines}>
      {hasTitle && (
        <Text
          variant="secondary"
          color="foregroundMuted"
          style={styles.otherLinesTitle}
        >
          {t('otherLines')}
        </Text>
      )}
      {lines.map(line => (
        <LineBadge key={line.id} line={line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  otherLines: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  // Aligns the first badge with the headsigns above it.
  otherLinesTitle: { minWidth: 38 },
});
