import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  MapScreen,
  MapTopBar,
  SheetScrollView,
} from '../../../components/layout';
import { Banner, Button } from '../../../components/ui';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTheme } from '../../../theme';
import { getDayOffset } from '../../../utils/dateFormat';
import { decodePolyline } from '../../../utils/geometry';
import { joinSentences } from '../../../utils/textJoin';
import { StaleDataBanner } from '../../stops';
import { BranchChips } from '../components/BranchChips';
import { LineHeader } from '../components/LineHeader';
import {
  buildRoutePolylines,
  buildStopMarkers,
  buildVehicleMarkers,
  listFramedCoordinates,
} from '../components/routeMap';
import { StopList } from '../components/StopList';
import { TripStatusBanner } from '../components/TripStatusBanner';
import type { Direction, Line, Vehicle } from '../types';
import { findReverseIndex } from '../utils/directions';
import {
  buildRouteSpeech,
  buildServiceLabel,
  formatService,
} from '../utils/lineLabels';
import {
  listDirectionStops,
  listTripStops,
  type LoadedTrip,
} from '../utils/routeStops';
import { getTripStatus } from '../utils/tripStatus';
import { VEHICLE_POLL_INTERVAL_MS } from '../utils/vehicles';
import { styles } from './LineScreen.styles';

const SHEET_HEIGHT_RATIO = 0.6;

interface LineScreenViewProps {
  line: Line;
  directions: Direction[];
  directionIndex: number;
  /** Replaces the direction's stops with its own. */
  trip?: LoadedTrip;
  /** The user opened a trip that cannot be loaded. */
  isTripUnavailable: boolean;
  vehicles: Vehicle[];
  updatedAtMs: number;
  refreshError: Error | null;
  isSpeaking: boolean;
  favouriteButton: ReactNode;
  alerts?: ReactNode;
  onSelectDirection: (index: number) => void;
  onOpenTimetable: (stopId: string, headsign: string) => void;
  onToggleSpeech: (sentences: string[]) => void;
  onBack: () => void;
}

export function LineScreenView(props: LineScreenViewProps): ReactElement {
  const { line, directions, directionIndex, trip, vehicles, isSpeaking } =
    props;
  const { t } = useTranslation(['lines', 'stops']);
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const now = useCurrentTime(VEHICLE_POLL_INTERVAL_MS);

  const direction = directions[directionIndex];
  const { headsign, geometry } = trip?.detail ?? direction;
  const stops = trip
    ? listTripStops(trip, vehicles, now)
    : listDirectionStops(direction, vehicles);
  const status = getTripStatus(stops, now);
  const boardingStop = stops.find(stop => stop.isUserStop) ?? stops[0];
  const reverseIndex = findReverseIndex(directions, directionIndex);
  const polylines = useMemo(
    () => buildRoutePolylines(line, decodePolyline(geometry), theme),
    [line, geometry, theme],
  );

  // The service describes the day of the response, which a stored line or a later trip does not share.
  const hasCurrentService = [
    props.updatedAtMs,
    trip?.selection.scheduledAtMs ?? now,
  ].every(instant => getDayOffset(instant, now) === 0);
  const headingLabel = joinSentences([
    t('spoken.heading', { line: line.shortName, headsign }),
    hasCurrentService && buildServiceLabel(line, direction),
  ]);
  const header = (
    <LineHeader
      line={line}
      headsign={headsign}
      subtitle={
        hasCurrentService ? formatService(line, direction.service) : undefined
      }
      accessibilityLabel={headingLabel}
      onReverse={
        reverseIndex === null
          ? undefined
          : () => props.onSelectDirection(reverseIndex)
      }
    />
  );
  const actionStyle = !isLargeText && styles.action;
  const actions = (
    <View style={isLargeText ? styles.stackedActions : styles.actions}>
      <Button
        variant="tinted"
        icon={isSpeaking ? CircleStop : Volume2}
        label={t(isSpeaking ? 'stopSpeaking' : 'speak')}
        onPress={() =>
          props.onToggleSpeech(buildRouteSpeech(headingLabel, status, stops))
        }
        style={actionStyle}
      />
      <Button
        variant="tinted"
        icon={CalendarClock}
        label={t('stops:timetable.title')}
        onPress={() => props.onOpenTimetable(boardingStop.stopId, headsign)}
        style={actionStyle}
      />
    </View>
  );

  return (
    <MapScreen
      map={{
        coordinates: listFramedCoordinates(stops),
        polylines,
        markers: [
          ...buildStopMarkers(line, stops),
          ...buildVehicleMarkers(line, direction, vehicles, status),
        ],
      }}
      sheetHeightRatio={SHEET_HEIGHT_RATIO}
      isMapBetweenButtons
      topBar={
        <MapTopBar onBack={props.onBack}>{props.favouriteButton}</MapTopBar>
      }
      footer={!isLargeText && actions}
    >
      {/* At large text nothing is fixed, which leaves the sheet to the stops. */}
      {!isLargeText && <View style={styles.header}>{header}</View>}
      <SheetScrollView>
        {isLargeText && header}
        {status && <TripStatusBanner status={status} />}
        <Notices {...props} />
        {isLargeText && actions}
        {!trip && (
          <BranchChips
            directions={directions}
            selectedIndex={directionIndex}
            onSelect={props.onSelectDirection}
          />
        )}
        <StopList
          line={line}
          stops={stops}
          onSelectStop={stop => props.onOpenTimetable(stop.stopId, headsign)}
        />
      </SheetScrollView>
    </MapScreen>
  );
}

function Notices({
  trip,
  isTripUnavailable,
  refreshError,
  updatedAtMs,
  alerts,
}: LineScreenViewProps): ReactElement {
  const { t } = useTranslation(['lines', 'stops']);

  return (
    <>
      <StaleDataBanner
        error={refreshError}
        updatedAtMs={trip?.updatedAtMs ?? updatedAtMs}
      />
      {isTripUnavailable && (
        <Banner variant="info" message={t('tripUnavailable')} />
      )}
      {!refreshError && trip?.detail.isRealtimeUnavailable && (
        <Banner variant="warning" message={t('stops:realtimeUnavailable')} />
      )}
      {alerts}
    </>
  );
}
