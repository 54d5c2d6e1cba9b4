import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  LineBadge,
  MODE_APPEARANCES,
  RealtimeMark,
} from '../../../../components/transit';
import { Icon, ListRow, Quantity, Text } from '../../../../components/ui';
import { useCurrency } from '../../../../hooks/useCurrency';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { spacing } from '../../../../theme';
import {
  formatClockTime,
  formatDay,
  getDayOffset,
} from '../../../../utils/dateFormat';
import { joinDetails, joinSentences } from '../../../../utils/textJoin';
import type { Itinerary, ResultsState } from '../../types';
import {
  COUNTDOWN_INTERVAL_MS,
  findBoardingLeg,
  getMinutesUntilDeparture,
  hasDeparted,
} from '../../utils/departureText';
import { listItineraryNotes } from '../../utils/itineraryNotes';
import { buildItineraryLabel } from '../../utils/itineraryText';
import { isTimetabledLeg, isVehicleLeg } from '../../utils/legs';
import { describeMissingResults } from '../../utils/resultsText';
import { VISIBLE } from '../../utils/translate';
import { NoteList } from '../NoteList';

interface JourneyRowProps {
  title: string;
  icon: LucideIcon;
  state: ResultsState;
  isStepFreeNeeded?: boolean;
  onPress: () => void;
}

const MemoizedLinesAndArrival = memo(LinesAndArrival);

/** A favourite journey with its best itinerary that has not departed. */
export function JourneyRow({
  state,
  isStepFreeNeeded = false,
  ...rowProps
}: JourneyRowProps): ReactElement {
  const now = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const currency = useCurrency();
  const isLargeText = useIsLargeText();
  const itineraries = state.status === 'success' ? state.plan.itineraries : [];
  const itinerary = itineraries.find(
    candidate =>
      !hasDeparted(candidate, now) &&
      Date.parse(candidate.arriveAt) > now.getTime(),
  );

  if (!itinerary) {
    return (
      <ListRow
        {...rowProps}
        tone="accent"
        subtitle={describeMissingResults(state)}
      />
    );
  }

  const departure = <Departure itinerary={itinerary} now={now} />;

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

function Departure({
  itinerary,
  now,
}: {
  itinerary: Itinerary;
  now: Date;
}): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const { departAt } = itinerary;
  const minutes = getMinutesUntilDeparture(itinerary, now);
  const hasRealtime = findBoardingLeg(itinerary).delayMin !== null;

  function getTexts(): {
    caption: string;
    value: string | number;
    unit?: string;
  } {
    if (minutes === null) {
      const isToday = getDayOffset(departAt, now) === 0;
      return {
        caption: isToday ? t('journeys.leaveAt') : formatDay(departAt, now),
        value: formatClockTime(departAt),
      };
    }
    if (minutes === 0) {
      return { caption: t('journeys.leave'), value: t('journeys.now') };
    }
    return {
      caption: t('journeys.leaveIn'),
      value: minutes,
      unit: t('common:duration.minuteUnit'),
    };
  }

  const { caption, value, unit } = getTexts();

  return (
    <View style={styles.departure}>
      <Text variant="caption" color="foregroundMuted">
        {caption}
      </Text>
      <View style={styles.row}>
        {hasRealtime && <RealtimeMark />}
        <Quantity
          value={value}
          unit={unit}
          color={hasRealtime ? 'success' : 'foreground'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wrappingRow: { flexWrap: 'wrap' },
  departure: { alignItems: 'flex-end' },
});
