import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineBadge, MODE_APPEARANCES } from '../../../../components/transit';
import { Icon, ListRow, Text } from '../../../../components/ui';
import { useCurrency } from '../../../../hooks/useCurrency';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { spacing } from '../../../../theme';
import { formatClockTime } from '../../../../utils/dateFormat';
import { joinDetails, joinSentences } from '../../../../utils/textJoin';
import type { Itinerary, ResultsState } from '../../types';
import { selectNextItinerary } from '../../utils/commutes';
import {
  COUNTDOWN_INTERVAL_MS,
  findBoardingLeg,
} from '../../utils/departureText';
import { listItineraryNotes } from '../../utils/itineraryNotes';
import { buildItineraryLabel } from '../../utils/itineraryText';
import { isTimetabledLeg, isVehicleLeg } from '../../utils/legs';
import { describeMissingResults } from '../../utils/resultsText';
import { VISIBLE } from '../../utils/translate';
import { NoteList } from '../NoteList';
import { LeaveCountdown } from './LeaveCountdown';

interface JourneyRowProps {
  title: string;
  icon: LucideIcon;
  state: ResultsState;
  isStepFreeNeeded?: boolean;
  onPress: () => void;
}

const MemoizedLinesAndArrival = memo(LinesAndArrival);

/** A favourite place or journey with its best itinerary that has not departed. */
export function JourneyRow({
  state,
  isStepFreeNeeded = false,
  ...rowProps
}: JourneyRowProps): ReactElement {
  const now = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const currency = useCurrency();
  const isLargeText = useIsLargeText();
  const itineraries = state.status === 'success' ? state.plan.itineraries : [];
  const itinerary = selectNextItinerary(itineraries, now);

  if (!itinerary) {
    return (
      <ListRow
        {...rowProps}
        tone="accent"
        subtitle={describeMissingResults(state)}
      />
    );
  }

  const departure = <LeaveCountdown itinerary={itinerary} now={now} />;

  return (
    <ListRow
      {...rowProps}
      tone="accent"
      accessibilityLabel={joinSentences([
        rowProps.title,
        buildItineraryLabel(itinerary, now, currency, isStepFreeNeeded),
      ])}
      trailing={isLargeText ? null : departure}
    >
      <MemoizedLinesAndArrival itinerary={itinerary} />
      <NoteList
        notes={listItineraryNotes(itinerary, isStepFreeNeeded, VISIBLE)}
      />
      {isLargeText && <View style={styles.row}>{departure}</View>}
    </ListRow>
  );
}

function LinesAndArrival({
  itinerary,
}: {
  itinerary: Itinerary;
}): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const boardingLeg = findBoardingLeg(itinerary);
  const isScheduled =
    isTimetabledLeg(boardingLeg) && boardingLeg.delayMin === null;
  const legs = itinerary.legs.filter(
    leg => isVehicleLeg(leg) || leg === boardingLeg,
  );

  return (
    <View style={[styles.row, styles.wrappingRow]}>
      {legs.map((leg, legIndex) =>
        leg.line ? (
          <LineBadge key={legIndex} line={leg.line} />
        ) : (
          <Icon
            key={legIndex}
            icon={MODE_APPEARANCES[leg.mode].icon}
            size={18}
          />
        ),
      )}
      <Text variant="secondary" color="foregroundMuted">
        {joinDetails([
          t('journeys.arrive', { time: formatClockTime(itinerary.arriveAt) }),
          isScheduled && t('common:realtime.scheduled'),
        ])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wrappingRow: { flexWrap: 'wrap' },
});
