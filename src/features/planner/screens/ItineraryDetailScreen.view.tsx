import Share from 'lucide-react-native/icons/share';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MapScreen,
  MapTopBar,
  SheetScrollView,
} from '../../../components/layout';
import {
  Banner,
  DataAgeCaption,
  IconButton,
  type Action,
} from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { MapMarker } from '../../../services';
import { StaleDataBanner } from '../../stops';
import { BarrierBanner } from '../components/detail/BarrierBanner';
import {
  DetailFooter,
  type DetailFooterProps,
} from '../components/detail/DetailFooter';
import { ItineraryHeader } from '../components/detail/ItineraryHeader';
import { UncoveredLegsNote } from '../components/detail/TicketActions';
import { Timeline, type TimelineProps } from '../components/detail/Timeline';
import { TripChips } from '../components/detail/TripChips';
import { useItineraryMap } from '../components/detail/useItineraryMap';
import { ItineraryFacts } from '../components/ItineraryFacts';
import { isReminderPossible } from '../reminders/reminderRules';
import type { TripTime } from '../types';
import { COUNTDOWN_INTERVAL_MS } from '../utils/departureText';
import { buildItinerarySpeech } from '../utils/itinerarySpeech';
import { getMainAction, hasEnded } from '../utils/tripActions';
import {
  findItineraryWarning,
  isOutdatedItineraryError,
  restrictTicketOffer,
} from '../utils/warnings';
import { styles } from './ItineraryDetailScreen.styles';

const SHEET_HEIGHT_RATIO = 0.6;

interface ItineraryDetailViewProps
  extends TimelineProps, Omit<DetailFooterProps, 'mainAction'> {
  /** The time of the search that found the itinerary. */
  time: TripTime;
  vehicleMarkers?: MapMarker[];
  isGuided: boolean;
  updatedAt: number;
  refreshError: Error | null;
  favouriteButton?: ReactNode;
  /** Shown while the trip has a reminder. */
  reminderBanner?: ReactNode;
  onBack: () => void;
  onShare: () => void;
}

export function ItineraryDetailView({
  time,
  vehicleMarkers,
  isGuided,
  isReplanning,
  reminderAtMs,
  reminderBanner,
  onReminderChange,
  onGo,
  updatedAt,
  refreshError,
  favouriteButton,
  ticketOffer,
  onBuyTickets,
  onOpenTicket,
  onBack,
  onShare,
  onPlanAgain,
  ...timelineProps
}: ItineraryDetailViewProps): ReactElement {
  const { t } = useTranslation('planner');
  const isLargeText = useIsLargeText();
  const { itinerary, journey } = timelineProps;
  const { map, locateButton } = useItineraryMap(itinerary.legs, vehicleMarkers);
  const now = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const tripState = { now, time, refreshError };
  const warning = findItineraryWarning(itinerary, tripState);
  const mainAction = getMainAction(itinerary, { now, warning, isGuided });

  useAnnouncement(warning?.message);

  /** The alternative to the main action. */
  function getWarningAction(): Action | undefined {
    if (mainAction !== 'planAgain') {
      return { label: t('warnings.planAgain'), onPress: onPlanAgain };
    }
    return warning?.severity === 'error' || hasEnded(itinerary, now)
      ? undefined
      : { label: t('actions.aboard'), onPress: onGo };
  }

  return (
    <MapScreen
      map={map}
      mapAction={locateButton}
      sheetHeightRatio={SHEET_HEIGHT_RATIO}
      topBar={
        <MapTopBar onBack={onBack}>
          {favouriteButton}
          <IconButton
            icon={Share}
            variant="floating"
            accessibilityLabel={t('detail.share')}
            onPress={onShare}
          />
        </MapTopBar>
      }
      footer={
        <DetailFooter
          itinerary={itinerary}
          mainAction={mainAction}
          ticketOffer={restrictTicketOffer(ticketOffer, itinerary, tripState)}
          isReplanning={isReplanning}
          reminderAtMs={reminderAtMs}
          onBuyTickets={onBuyTickets}
          onOpenTicket={onOpenTicket}
          onGo={onGo}
          onPlanAgain={onPlanAgain}
          onReminderChange={onReminderChange}
        />
      }
    >
      <ItineraryHeader itinerary={itinerary} />
      <SheetScrollView contentStyle={styles.content}>
        {warning && (
          <Banner
            variant={warning.severity}
            message={warning.message}
            action={getWarningAction()}
          />
        )}
        {!isOutdatedItineraryError(refreshError) && (
          <StaleDataBanner error={refreshError} updatedAtMs={updatedAt} />
        )}
        {itinerary.isRealtimeUnavailable && (
          <Banner variant="warning" message={t('realtime.unavailable')} />
        )}
        <BarrierBanner
          itinerary={itinerary}
          isStepFreeRequested={timelineProps.isStepFreeRequested}
        />
        {reminderAtMs !== null && reminderBanner}
        <TripChips
          hasReminderChip={
            mainAction === 'go' && isReminderPossible(itinerary, now.getTime())
          }
          reminderAtMs={reminderAtMs}
          onReminderChange={onReminderChange}
          buildSpeech={() => [
            ...(warning ? [warning.message] : []),
            ...buildItinerarySpeech(itinerary, journey, now),
          ]}
        />
        <Timeline {...timelineProps} />
        {isLargeText && <ItineraryFacts itinerary={itinerary} />}
        {isLargeText && <UncoveredLegsNote itinerary={itinerary} />}
        <DataAgeCaption updatedAt={updatedAt} />
      </SheetScrollView>
    </MapScreen>
  );
}
