import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  RowContent,
  ScalePressable,
  Text,
} from '../../../../components/ui';
import { useCurrency } from '../../../../hooks/useCurrency';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import type { GuidedTrip } from '../../../../store/guidedTrip';
import { sizes, spacing } from '../../../../theme';
import { formatAge, formatClockTime } from '../../../../utils/dateFormat';
import { joinDetails, joinSentences } from '../../../../utils/textJoin';
import { useStepFreeDefault } from '../../hooks/useTripOptions';
import type { Note } from '../../types';
import {
  COUNTDOWN_INTERVAL_MS,
  describeBoarding,
  findBoardingLeg,
} from '../../utils/departureText';
import { listItineraryNotes } from '../../utils/itineraryNotes';
import { buildItineraryLabel } from '../../utils/itineraryText';
import { isArrivalKnown, isTimetabledLeg } from '../../utils/legs';
import {
  expireOnTimeStatus,
  MAX_REALTIME_AGE_MS,
} from '../../utils/staleRealtime';
import { getMainAction } from '../../utils/tripActions';
import { VISIBLE } from '../../utils/translate';
import { findItineraryWarning, type TripWarning } from '../../utils/warnings';
import { NoteList } from '../NoteList';
import { SegmentBar } from '../SegmentBar';
import { LeaveCountdown } from './LeaveCountdown';

interface TripCardProps {
  title: string;
  subtitle: string;
  spokenSubtitle?: string;
  icon: LucideIcon;
  trip: GuidedTrip;
  isOutdated?: boolean;
  isGuided?: boolean;
  /** A control at the start of the last row. */
  accessory?: ReactNode;
  onPress: () => void;
  onGo: () => void;
}

/** One itinerary on Plan, with when to leave and Go. */
export function TripCard({
  title,
  subtitle,
  spokenSubtitle = subtitle,
  icon,
  trip: { search, updatedAtMs, itinerary: storedItinerary },
  isOutdated = false,
  isGuided = false,
  accessory,
  onPress,
  onGo,
}: TripCardProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const now = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const currency = useCurrency();
  const isLargeText = useIsLargeText();
  const isStepFreeNeeded = useStepFreeDefault() || search.options.stepFree;

  const isStale = now.getTime() - updatedAtMs > MAX_REALTIME_AGE_MS;
  const itinerary = expireOnTimeStatus(storedItinerary, {
    dataUpdatedAt: updatedAtMs,
    errorUpdatedAt: now.getTime(),
  });
  const leg = findBoardingLeg(itinerary);
  const warning: TripWarning | null = isOutdated
    ? { severity: 'error', message: t('warnings.outdated') }
    : findItineraryWarning(itinerary, {
        now,
        time: search.time,
        refreshError: null,
      });
  const action = getMainAction(itinerary, { now, warning, isGuided });

  // Guidance reports its own problems, and knows whether the user is on board.
  const statusNotes: Note[] =
    warning && !isGuided
      ? [
          {
            icon: TriangleAlert,
            text: warning.message,
            color: warning.severity,
          },
        ]
      : [];
  if (isStale && leg.delayMin !== null) {
    statusNotes.push({
      icon: Clock,
      text: t('journeys.updated', { age: formatAge(updatedAtMs, now) }),
    });
  }

  const countdown = (action === 'go' || action === 'remind') && (
    <LeaveCountdown itinerary={itinerary} now={now} isStale={isStale} />
  );

  return (
    <Card hasPadding={false}>
      <ScalePressable
        accessibilityLabel={joinSentences([
          title,
          ...statusNotes.map(note => note.text),
          spokenSubtitle,
          buildItineraryLabel(itinerary, now, currency, isStepFreeNeeded),
        ])}
        onPress={() => onPress()}
      >
        <RowContent
          icon={icon}
          tone="accent"
          title={title}
          subtitle={subtitle}
          trailing={!isLargeText && countdown}
        >
          {isLargeText && (
            <View style={styles.inlineCountdown}>{countdown}</View>
          )}
        </RowContent>
        <View style={styles.body}>
          <SegmentBar legs={itinerary.legs} />
          <NoteList
            notes={[
              ...statusNotes,
              ...listItineraryNotes(itinerary, isStepFreeNeeded, VISIBLE),
            ]}
          />
        </View>
      </ScalePressable>
      <View style={[styles.footer, isLargeText && styles.wrappingFooter]}>
        {accessory}
        <View style={isLargeText ? styles.wideSummary : styles.summary}>
          <Text variant="secondary" color="foregroundSecondary">
            {describeBoarding(leg, VISIBLE)}
          </Text>
          {isArrivalKnown(itinerary) && (
            <Text variant="secondary" color="foregroundMuted">
              {joinDetails([
                t('journeys.arrive', {
                  time: formatClockTime(itinerary.arriveAt),
                }),
                isTimetabledLeg(leg) &&
                  leg.delayMin === null &&
                  t('common:realtime.scheduled'),
              ])}
            </Text>
          )}
        </View>
        {(action === 'go' || action === 'resume') && (
          <Button
            isCompact
            icon={Navigation}
            label={t(`actions.${action}`)}
            accessibilityLabel={`${t(`actions.${action}`)}, ${title}`}
            onPress={onGo}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  inlineCountdown: { flexDirection: 'row' },
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  wrappingFooter: { flexWrap: 'wrap' },
  summary: { flex: 1 },
  wideSummary: { flexGrow: 1, flexBasis: '70%' },
});
