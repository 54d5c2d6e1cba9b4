import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RingMarker } from '../../../components/map';
import { Text } from '../../../components/ui';
import type { MapMarker, MapPolyline } from '../../../services';
import {
  createThemedStyles,
  radius,
  spacing,
  type Theme,
} from '../../../theme';
import type { Coordinate } from '../../../types/geometry';
import type { Direction, Line, RouteStop, Vehicle } from '../types';
import type { TripStatus } from '../utils/tripStatus';
import { findVehicleStopIndex } from '../utils/vehicles';
import { buildVehicleMarker } from './VehicleMarker';

const LINE_WIDTH = 5;
const CASING_WIDTH = 8;
const LABEL_HEIGHT = 26;
/** Stops shown around the user's, so that the map gives some context. */
const CONTEXT_STOP_COUNT = 4;

export function buildRoutePolylines(
  line: Line,
  coordinates: Coordinate[],
  { colors }: Theme,
): MapPolyline[] {
  return [
    { id: 'casing', coordinates, color: colors.onFill, width: CASING_WIDTH },
    { id: 'route', coordinates, color: line.color, width: LINE_WIDTH },
  ];
}

export function buildStopMarkers(line: Line, stops: RouteStop[]): MapMarker[] {
  const dots = stops.map((stop, index) => ({
    id: `stop ${index} ${stop.stopId}`,
    coordinate: stop,
    content: <StopDot color={line.color} />,
  }));
  const labels = stops
    .filter(stop => stop.isUserStop)
    .map(stop => ({
      id: 'userStop',
      coordinate: stop,
      content: <UserStopMarker name={stop.name} color={line.color} />,
    }));

  return [...dots, ...labels];
}

/** The vehicles on `direction`. With a trip, its own is drawn last and the others are smaller. */
export function buildVehicleMarkers(
  line: Line,
  direction: Direction,
  vehicles: Vehicle[],
  status: TripStatus | null,
): MapMarker[] {
  const markers = vehicles
    .filter(
      vehicle =>
        vehicle !== status?.vehicle &&
        findVehicleStopIndex(direction, vehicle) >= 0,
    )
    .map(vehicle => buildVehicleMarker(line, vehicle, status !== null));

  return status?.vehicle
    ? [...markers, buildVehicleMarker(line, status.vehicle)]
    : markers;
}

/** The stops around the user's, else all. It ignores vehicles, so that their movement never moves the camera. */
export function listFramedCoordinates(stops: RouteStop[]): Coordinate[] {
  const index = stops.findIndex(stop => stop.isUserStop);
  const framedStops =
    index < 0
      ? stops
      : stops.slice(
          Math.max(0, index - 2 * CONTEXT_STOP_COUNT),
          index + CONTEXT_STOP_COUNT,
        );

  return framedStops.map(({ lat, lon }) => ({ lat, lon }));
}

function StopDot({ color }: { color: string }): ReactElement {
  const styles = useStyles();

  return <View style={[styles.dot, { borderColor: color }]} />;
}

function UserStopMarker({
  name,
  color,
}: {
  name: string;
  color: string;
}): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.userStop}>
      <View style={styles.label}>
        <Text
          variant="caption"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {name}
        </Text>
      </View>
      <RingMarker color={color} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    width: 10,
    height: 10,
    borderWidth: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
  },
  // The padding balances the label, which keeps the ring on the coordinate.
  userStop: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: LABEL_HEIGHT + spacing.sm,
  },
  label: {
    height: LABEL_HEIGHT,
    maxWidth: 160,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.badge,
    backgroundColor: colors.cardBackground,
  },
}));
