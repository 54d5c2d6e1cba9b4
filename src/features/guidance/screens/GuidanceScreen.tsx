import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/modals';
import { showToast } from '../../../components/ui';
import { useIsScreenReaderEnabled } from '../../../hooks/useIsScreenReaderEnabled';
import { useSpeech } from '../../../hooks/useSpeech';
import { useServices } from '../../../services';
import {
  clearGuidedTrip,
  setGuidedTrip,
  useGuidedTripStore,
} from '../../../store/guidedTrip';
import type { RootScreenProps } from '../../../types/navigation';
import { formatClockTime } from '../../../utils/dateFormat';
import { useLegAlerts } from '../../alerts';
import { useLegVehicleMarkers } from '../../lines';
import {
  removeCachedPlans,
  restartSearch,
  useFollowingDepartures,
} from '../../planner';
import {
  useTicketExpiryMs,
  useTicketOffer,
  useTicketOpener,
} from '../../tickets';
import { useAlternatives } from '../hooks/useAlternatives';
import { useGuidancePermissions } from '../hooks/useGuidancePermissions';
import { useProblemDismissal } from '../hooks/useProblemDismissal';
import { useVisibleSnapshot } from '../hooks/useVisibleSnapshot';
import {
  setSpeechEnabled,
  useStoredGuidanceStore,
} from '../store/guidanceStore';
import type { GuidanceSnapshot, Itinerary } from '../types';
import { findNextVehicleLegIndex, listAwaitedLegs } from '../utils/legProgress';
import { buildStatusSpeech } from '../utils/statusText';
import { applyEstimatedEnds } from '../utils/timing';
import { buildAlternativeSearch, buildSwitchedTrip } from '../utils/tripSwitch';
import { GuidanceView, NoTripView } from './GuidanceScreen.view';

export function GuidanceScreen({
  navigation,
}: RootScreenProps<'Guidance'>): ReactElement | null {
  const snapshot = useVisibleSnapshot();
  const hasTrip = useGuidedTripStore(({ trip }) => trip !== null);
  // Stays on the screen while it closes after End.
  const [finalSnapshot, setFinalSnapshot] = useState<GuidanceSnapshot | null>(
    null,
  );
  const shownSnapshot = finalSnapshot ?? snapshot;

  function openPlan(): void {
    navigation.popTo('Home', {
      screen: 'PlanTab',
      params: { screen: 'Plan', pop: true },
    });
  }

  function finishTrip(): void {
    setFinalSnapshot(snapshot);
    clearGuidedTrip();
    openPlan();
  }

  if (shownSnapshot) {
    return <ActiveGuidance snapshot={shownSnapshot} onFinish={finishTrip} />;
  }
  // The session publishes its first snapshot a moment after Go.
  return hasTrip ? null : (
    <NoTripView onClose={navigation.goBack} onPlan={openPlan} />
  );
}

interface ActiveGuidanceProps {
  snapshot: GuidanceSnapshot;
  onFinish: () => void;
}

function ActiveGuidance({
  snapshot: sessionSnapshot,
  onFinish,
}: ActiveGuidanceProps): ReactElement {
  const { t } = useTranslation('guidance');
  const navigation = useNavigation<RootScreenProps<'Guidance'>['navigation']>();
  const { speech } = useServices();
  const { speak } = useSpeech();
  const { snapshot, dismissProblem } = useProblemDismissal(sessionSnapshot);
  const { alternatives, retry } = useAlternatives(snapshot);
  const { deniedPermissions, requestPermission } = useGuidancePermissions();
  const followingTimesMs = useFollowingDepartures(
    snapshot.legs[
      findNextVehicleLegIndex(snapshot) ?? snapshot.legs.length - 1
    ],
  );
  const vehicleMarkers = useLegVehicleMarkers(listAwaitedLegs(snapshot));
  const alertActions = useLegAlerts(snapshot.legs);
  const ticketOffer = useTicketOffer(applyEstimatedEnds(snapshot));
  const { openTicket, validationSheet } = useTicketOpener();
  const ticketExpiryMs = useTicketExpiryMs(ticketOffer.heldTicket?.ticketId);
  const speechChoice = useStoredGuidanceStore(state => state.isSpeechEnabled);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  function speakStatus(): void {
    speak(buildStatusSpeech(snapshot));
  }

  function changeSpeech(isEnabled: boolean): void {
    setSpeechEnabled(isEnabled);
    if (isEnabled) {
      speakStatus();
    } else {
      speech.stopSpeech();
    }
  }

  function switchTrip(alternative: Itinerary): void {
    setGuidedTrip(buildSwitchedTrip(snapshot, alternative));
    showToast({
      message: t('alternatives.switched', {
        time: formatClockTime(alternative.arriveAt),
      }),
    });
  }

  function planAgain(): void {
    removeCachedPlans();
    restartSearch(buildAlternativeSearch(sessionSnapshot));
    navigation.popTo('Home', {
      screen: 'PlanTab',
      params: { screen: 'PlanResults', initial: false },
    });
  }

  function confirmEnd(): void {
    setIsConfirmingEnd(false);
    onFinish();
  }

  return (
    <>
      <GuidanceView
        snapshot={snapshot}
        alternatives={alternatives}
        followingTimesMs={followingTimesMs}
        vehicleMarkers={vehicleMarkers}
        deniedPermissions={deniedPermissions}
        isSpeechEnabled={speechChoice ?? isScreenReaderEnabled}
        ticketOffer={ticketOffer}
        ticketExpiryMs={ticketExpiryMs}
        onBookBike={stationId =>
          navigation.navigate('BikeBooking', { stationId })
        }
        onBuyTickets={({ productId, qty }) =>
          navigation.navigate('BuyTickets', { productId, quantity: qty })
        }
        {...alertActions}
        onOpenTicket={openTicket}
        onDone={onFinish}
        onEnd={() => setIsConfirmingEnd(true)}
        onKeepTrip={dismissProblem}
        onMinimize={() => navigation.popTo('Home')}
        onPlanAgain={planAgain}
        onRequestPermission={requestPermission}
        onRetry={retry}
        onSpeechChange={changeSpeech}
        onSwitch={switchTrip}
        onWhereAmI={speakStatus}
      />
      {validationSheet}
      {isConfirmingEnd && (
        <ConfirmDialog
          isDestructive
          title={t('end.title')}
          message={t('end.message')}
          confirmLabel={t('end.confirm')}
          cancelLabel={t('end.cancel')}
          onConfirm={confirmEnd}
          onCancel={() => setIsConfirmingEnd(false)}
        />
      )}
    </>
  );
}
