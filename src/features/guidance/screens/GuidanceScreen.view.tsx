import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  MapScreen,
  Screen,
  SheetScrollView,
  useIsMapHidden,
} from '../../../components/layout';
import { Button, LinkButton, StateMessage } from '../../../components/ui';
import { useCurrency } from '../../../hooks/useCurrency';
import type { MapMarker } from '../../../services';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme';
import {
  Alternatives,
  type AlternativesProps,
} from '../components/Alternatives';
import { ArrivalSummary } from '../components/ArrivalSummary';
import { FooterActions } from '../components/FooterActions';
import { InstructionBanner } from '../components/InstructionBanner';
import { LegDetails, type LegDetailsProps } from '../components/LegDetails';
import { MapControls, WhereAmIButton } from '../components/MapControls';
import { Notices, type NoticesProps } from '../components/Notices';
import { TripSummary, type TripSummaryProps } from '../components/TripSummary';
import { useGuidanceMap } from '../hooks/useGuidanceMap';
import {
  listTicketActions,
  type TicketActionSource,
} from '../utils/ticketActions';
import { styles } from './GuidanceScreen.styles';

const SHEET_HEIGHT_RATIOS = {
  ended: 0.22,
  street: 0.42,
  onBoard: 0.5,
  problem: 0.56,
};

interface GuidanceViewProps
  extends
    AlternativesProps,
    LegDetailsProps,
    NoticesProps,
    TicketActionSource,
    TripSummaryProps {
  vehicleMarkers?: MapMarker[];
  onMinimize: () => void;
  onWhereAmI: () => void;
  onDone: () => void;
}

export function GuidanceView(props: GuidanceViewProps): ReactElement {
  const { t } = useTranslation(['guidance', 'common']);
  const { snapshot, alternatives, vehicleMarkers, onWhereAmI } = props;
  const { phase, problem, isEnded } = snapshot.status;
  const currency = useCurrency();
  const isMapHidden = useIsMapHidden();
  const { map, isFollowing, recentre } = useGuidanceMap(
    snapshot,
    vehicleMarkers,
  );
  const isLargeText = useIsLargeText();
  const [bannerHeight, setBannerHeight] = useState(0);
  const isArrived = isEnded || phase.type === 'arrived';
  // Alternatives and large text leave too little of the map for a wide button.
  const hasMapWhereAmI = !(isLargeText || isMapHidden || problem || isArrived);

  function getSheetHeightRatio(): number {
    if (isArrived) {
      return SHEET_HEIGHT_RATIOS.ended;
    }
    if (problem) {
      return SHEET_HEIGHT_RATIOS.problem;
    }
    return SHEET_HEIGHT_RATIOS[phase.type === 'onBoard' ? 'onBoard' : 'street'];
  }

  function renderFooter(): ReactNode {
    if (isArrived) {
      return <Button label={t('common:actions.done')} onPress={props.onDone} />;
    }

    const ticketActions = listTicketActions(props, snapshot.nowMs, currency);
    const suggestion =
      problem && alternatives.status === 'success'
        ? alternatives.itineraries.at(0)
        : undefined;

    return (
      (suggestion || ticketActions.length > 0) && (
        <FooterActions
          ticketActions={ticketActions}
          suggestion={suggestion}
          onSwitch={props.onSwitch}
        />
      )
    );
  }

  return (
    <MapScreen
      map={map}
      sheetHeightRatio={getSheetHeightRatio()}
      topBarHeight={bannerHeight + 2 * spacing.sm}
      topBar={
        <InstructionBanner
          snapshot={snapshot}
          onMinimize={props.onMinimize}
          onHeightChange={setBannerHeight}
        />
      }
      isMapAboveAction={hasMapWhereAmI}
      mapAction={
        !isArrived && (
          <MapControls
            isFollowing={isFollowing}
            onRecentre={recentre}
            onWhereAmI={hasMapWhereAmI ? onWhereAmI : null}
          />
        )
      }
      footer={renderFooter()}
    >
      <SheetScrollView contentStyle={styles.content}>
        {isArrived ? (
          <ArrivalSummary snapshot={snapshot} />
        ) : (
          <>
            {problem && <Alternatives {...props} />}
            <TripSummary {...props} />
            {!hasMapWhereAmI && <WhereAmIButton onPress={onWhereAmI} />}
            <Notices {...props} />
            <LegDetails {...props} />
            {!problem && (
              <View style={styles.planAgain}>
                <LinkButton
                  label={t('alternatives.other')}
                  onPress={props.onPlanAgain}
                />
              </View>
            )}
          </>
        )}
      </SheetScrollView>
    </MapScreen>
  );
}

interface NoTripViewProps {
  onClose: () => void;
  onPlan: () => void;
}

/** For a notification that is opened after its trip has ended. */
export function NoTripView({ onClose, onPlan }: NoTripViewProps): ReactElement {
  const { t } = useTranslation('guidance');

  return (
    <Screen title={t('title')} onClose={onClose}>
      <StateMessage
        icon={Navigation}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: onPlan }}
      />
    </Screen>
  );
}
