import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Schemas } from '../../../api/types';
import {
  MapScreen,
  MapTopBar,
  Screen,
  SheetScrollView,
} from '../../../components/layout';
import { BookingFallback } from '../components/BookingFallback';
import { BookingForm } from '../components/BookingForm';
import { BookingFormActions } from '../components/BookingFormActions';
import { BookingStatus } from '../components/BookingStatus';
import { BookingStatusActions } from '../components/BookingStatusActions';
import type { BookingStep } from '../hooks/useBookingStep';
import { useStationMap } from '../hooks/useStationMap';

/** In points, so that the sheet fits its content on any phone. */
const SHEET_HEIGHT = 440;
const FOOTER_HEIGHT = 150;

interface BikeBookingScreenViewProps {
  step: BookingStep;
  walk: Schemas['Leg'] | undefined;
  startDelayMin: number;
  isSignedIn: boolean;
  isPending: boolean;
  actionError: Error | null;
  onSelectStartDelay: (startDelayMin: number) => void;
  onConfirm: (stationId: string) => void;
  onShowBooking: () => void;
  onStart: (bookingId: string) => void;
  onCancel: (bookingId: string) => void;
  onBookAgain: (stationId: string) => void;
  onOpenOperator: (operator: Schemas['Operator']) => void;
  onFindStation: () => void;
  onSignIn: () => void;
  onBack: () => void;
}

export function BikeBookingScreenView(
  props: BikeBookingScreenViewProps,
): ReactElement {
  const { t } = useTranslation('bikes');
  const heightAboveFooter = useWindowDimensions().height - FOOTER_HEIGHT;
  const {
    step,
    walk,
    startDelayMin,
    onSelectStartDelay,
    onFindStation,
    onSignIn,
    onBack,
  } = props;
  const map = useStationMap(step.station, walk);

  if (!step.station) {
    return (
      <Screen title={t('title')} onBack={onBack}>
        <BookingFallback
          step={step}
          onFindStation={onFindStation}
          onSignIn={onSignIn}
        />
      </Screen>
    );
  }

  return (
    <MapScreen
      map={map}
      topBar={<MapTopBar onBack={onBack} />}
      isMapBetweenButtons
      sheetHeightRatio={SHEET_HEIGHT / heightAboveFooter}
      footer={<Actions {...props} />}
    >
      <SheetScrollView>
        {step.name === 'form' ? (
          <BookingForm
            station={step.station}
            walkMin={walk?.durationMin}
            startDelayMin={startDelayMin}
            onSelectStartDelay={onSelectStartDelay}
          />
        ) : (
          <BookingStatus booking={step.booking} walkMin={walk?.durationMin} />
        )}
      </SheetScrollView>
    </MapScreen>
  );
}

function Actions({
  step,
  onConfirm,
  onStart,
  onCancel,
  ...sharedProps
}: BikeBookingScreenViewProps): ReactElement | null {
  switch (step.name) {
    case 'form':
      return (
        <BookingFormActions
          {...sharedProps}
          hasBike={Boolean(step.station.bikesAvailable)}
          hasOtherHold={step.hasOtherHold}
          onConfirm={() => onConfirm(step.station.id)}
        />
      );
    case 'booking':
      return (
        <BookingStatusActions
          {...sharedProps}
          booking={step.booking}
          onStart={() => onStart(step.booking.id)}
          onCancel={() => onCancel(step.booking.id)}
        />
      );
    default:
      return null;
  }
}
