import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactElement, type ReactNode } from 'react';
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
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTheme } from '../../../theme';
import { StaleDataBanner } from '../../stops';
import { ItineraryHeader } from '../components/detail/ItineraryHeader';
import { buildItineraryMap } from '../components/detail/itineraryMap';
import {
  TicketActions,
  UncoveredLegsNote,
  type TicketActionsProps,
} from '../components/detail/TicketActions';
import { Timeline, type TimelineProps } from '../components/detail/Timeline';
import { ItineraryFacts } from '../components/ItineraryFacts';
import {
  findItineraryWarning,
  isOutdatedItineraryError,
} from '../utils/warnings';
import { styles } from './ItineraryDetailScreen.styles';

const SHEET_HEIGHT_RATIO = 0.6;

interface ItineraryDetailViewProps extends TimelineProps, TicketActionsProps {
  updatedAt: number;
  refreshError: Error | null;
  favouriteButton?: ReactNode;
  onBack: () => void;
  onShare: () => void;
  onPlanAgain: () => void;
}

export function ItineraryDetailView({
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
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const { itinerary } = timelineProps;
  const map = useMemo(
    () => buildItineraryMap(itinerary.legs, theme),
    [itinerary.legs, theme],
  );
  const warning = findItineraryWarning(itinerary, refreshError);
  const planAgainAction = {
    label: t('warnings.planAgain'),
    onPress: onPlanAgain,
  };

  useAnnouncement(warning?.message);

  function renderFooter(): ReactNode {
    if (warning?.severity === 'error') {
      return <Button icon={RotateCw} {...planAgainAction} />;
    }
    return (
      (ticketOffer.heldTicket || ticketOffer.purchases.length > 0) && (
        <TicketActions
          itinerary={itinerary}
          ticketOffer={ticketOffer}
          onBuyTickets={onBuyTickets}
          onOpenTicket={onOpenTicket}
        />
      )
    );
  }

  return (
    <MapScreen
      map={map}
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
            action={
              warning.severity === 'warning' ? planAgainAction : undefined
            }
          />
        )}
        {!isOutdatedItineraryError(refreshError) && (
          <StaleDataBanner error={refreshError} updatedAtMs={updatedAt} />
        )}
        <Timeline {...timelineProps} />
        {isLargeText && <ItineraryFacts itinerary={itinerary} />}
        {isLargeText && <UncoveredLegsNote itinerary={itinerary} />}
        <DataAgeCaption updatedAt={updatedAt} />
      </SheetScrollView>
    </MapScreen>
  );
}
