import { useState, type ReactElement } from 'react';
import { getProblemCode } from '../../../api/errors';
import { useSpeech } from '../../../hooks/useSpeech';
import { correctDeviceTimeMs } from '../../../store/clock';
import type { RootScreenProps } from '../../../types/navigation';
import { LineAlertBanner } from '../../alerts';
import { buildLineDraft, FavouriteStar } from '../../favourites';
import { LinePlaceholder } from '../components/LinePlaceholder';
import { useLine, useTrip } from '../hooks/queries';
import { useVehicles } from '../hooks/useVehicles';
import { findTripDirectionIndex } from '../utils/directions';
import { LineScreenView } from './LineScreen.view';

export function LineScreen({
  navigation,
  route,
}: RootScreenProps<'Line'>): ReactElement {
  const { lineId, trip: selection } = route.params;
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const { isSpeaking, speak, stop: stopSpeech } = useSpeech();
  const lineQuery = useLine(lineId);
  const tripQuery = useTrip(selection);
  const [vehicles] = useVehicles([{ lineId }]);

  const isRemoved = getProblemCode(lineQuery.error) === 'line_not_found';
  const detail = isRemoved ? undefined : lineQuery.data;
  const isZoneLine = detail?.directions.length === 0;
  const alerts = <LineAlertBanner lineId={lineId} />;

  if (!detail || isZoneLine || (selection && !tripQuery.isFetched)) {
    return (
      <LinePlaceholder
        zoneLine={isZoneLine ? detail.line : undefined}
        error={lineQuery.error}
        favouriteButton={
          detail && <FavouriteStar draft={buildLineDraft(detail.line)} />
        }
        alerts={alerts}
        onBack={navigation.goBack}
        onRetry={() => {
          lineQuery.refetch();
          if (selection) {
            tripQuery.refetch();
          }
        }}
        onPlanTrip={() =>
          navigation.popTo('Home', {
            screen: 'PlanTab',
            params: { screen: 'Plan' },
          })
        }
      />
    );
  }

  const { line, directions } = detail;
  const isTripRemoved = getProblemCode(tripQuery.error) === 'trip_not_found';
  const trip =
    selection && tripQuery.data && !isTripRemoved
      ? {
          selection,
          detail: tripQuery.data,
          updatedAtMs: correctDeviceTimeMs(tripQuery.dataUpdatedAt),
        }
      : undefined;
  const initialIndex = trip
    ? findTripDirectionIndex(directions, trip.detail)
    : 0;
  // A refresh can remove the selected branch.
  const directionIndex = Math.min(
    selectedIndex ?? initialIndex,
    directions.length - 1,
  );
  const shownTrip = directionIndex === initialIndex ? trip : undefined;

  return (
    <LineScreenView
      line={line}
      directions={directions}
      directionIndex={directionIndex}
      trip={shownTrip}
      isTripUnavailable={selection !== undefined && !trip}
      vehicles={vehicles}
      updatedAtMs={correctDeviceTimeMs(lineQuery.dataUpdatedAt)}
      refreshError={shownTrip ? tripQuery.error : lineQuery.error}
      isSpeaking={isSpeaking}
      favouriteButton={
        <FavouriteStar variant="floating" draft={buildLineDraft(line)} />
      }
      alerts={alerts}
      onSelectDirection={index => {
        stopSpeech();
        setSelectedIndex(index);
      }}
      onOpenTimetable={(stopId, headsign) =>
        navigation.navigate('StopTimetable', { stopId, lineId, headsign })
      }
      onToggleSpeech={isSpeaking ? stopSpeech : speak}
      onBack={navigation.goBack}
    />
  );
}
