import RotateCw from 'lucide-react-native/icons/rotate-cw';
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
  Button,
  DataAgeCaption,
  IconButton,
} from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { StaleDataBanner } from '../../stops';
import { ItineraryHeader } from '../components/detail/ItineraryHeader';
import {
  TicketActions,
  UncoveredLegsNote,
  type TicketActionsProps,
} from '../components/detail/TicketActions';
import { Timeline, type TimelineProps } from '../components/detail/Timeline';
import { useItineraryMap } from '../components/detail/useItineraryMap';
import { ItineraryFacts } from '../components/ItineraryFacts';
import type { TripTime } from '../types';
import { COUNTDOWN_INTERVAL_MS } from '../utils/departureText';
import {
  findItineraryWarning,
  isOutdatedItineraryError,
  restrictTicketOffer,
} from '../utils/warnings';
import { styles } from './ItineraryDetailScreen.styles';

const SHEET_HEIGHT_RATIO = 0.6;

interface ItineraryDetailViewProps extends TimelineProps, TicketActionsProps {
  /** The time of the search that found the itinerary. */
  time: TripTime;
  isReplanning: boolean;
  updatedAt: number;
  refreshError: Error | null;
  favouriteButton?: ReactNode;
  onBack: () => void;
  onShare: () => void;
  onPlanAgain: () => void;
}

export function ItineraryDetailView({
  time,
  isReplanning,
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
  const { itinerary } = timelineProps;
  const { map, locateButton } = useItineraryMap(itinerary.legs);
  const now = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const tripState = { now, time, refreshError };
  const warning = findItineraryWarning(itinerary, tripState);
  const usableOffer = restrictTicketOffer(ticketOffer, itinerary, tripState);
  const hasTicketActions =
    usableOffer.heldTicket !== null || usableOffer.purchases.length > 0;
  const planAgainAction = {
    label: t('warnings.planAgain'),
    onPress: onPlanAgain,
  };

  useAnnouncement(warning?.message);

  function renderFooter(): ReactNode {
    if (hasTicketActions) {
      return (
        <TicketActions
          itinerary={itinerary}
          ticketOffer={usableOffer}
          onBuyTickets={onBuyTickets}
          onOpenTicket={onOpenTicket}
        />
      );
    }
    return (
      warning && (
        <Button icon={RotateCw} isLoading={isReplanning} {...planAgainAction} />
      )
    );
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
      footer={renderFooter()}
    >
      <ItineraryHeader itinerary={itinerary} />
      <SheetScrollView contentStyle={styles.content}>
        {warning && (
          <Banner
            variant={warning.severity}
            message={warning.message}
            action={hasTicketActions ? planAgainAction : undefined}
          />
        )}
        {!isOutdatedItineraryError(refreshError) && (
          <StaleDataBanner error={refreshError} updatedAtMs={updatedAt} />
        )}
        {itinerary.isRealtimeUnavailable && (
          <Banner variant="warning" message={t('realtime.unavailable')} />
        )}
        <Timeline {...timelineProps} />
        {isLargeText && <ItineraryFacts itinerary={itinerary} />}
        {isLargeText && <UncoveredLegsNote itinerary={itinerary} />}
        <DataAgeCaption updatedAt={updatedAt} />
      </SheetScrollView>
    </MapScreen>
  );
}
