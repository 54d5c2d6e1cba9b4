import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MODE_APPEARANCES } from '../../../components/transit';
import { createThemedStyles, radius, sizes } from '../../../theme';
import type { Line, RouteStop } from '../types';

const VEHICLE_SIZE = 26;

interface StopRailProps {
  line: Line;
  stop: RouteStop;
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of the line: a ring, and a vehicle on it or above it. */
export function StopRail({
  line,
  stop,
  isFirst,
  isLast,
}: StopRailProps): ReactElement {
  const styles = useStyles();
  const Glyph = MODE_APPEARANCES[line.mode].icon;
  const [vehicle] = stop.vehicles;
  const fill = { backgroundColor: line.color };

  return (
    <View aria-hidden style={styles.column}>
      <View
        style={[styles.rail, !isFirst && fill, stop.isPassed && styles.passed]}
      />
      <View
        style={[styles.rail, !isLast && fill, stop.isPassed && styles.passed]}
      />
      <View style={styles.overlay}>
        <View style={styles.ringBackground}>
          <View
            style={[
              stop.isUserStop ? styles.userRing : styles.ring,
              { borderColor: line.color },
              stop.isPassed && styles.passed,
            ]}
          />
        </View>
      </View>
      {vehicle && (
        <View
          style={[
            styles.overlay,
            !vehicle.isAtStop && !isFirst && styles.approaching,
          ]}
        >
          <View style={[styles.vehicle, fill]}>
            <Glyph size={sizes.inlineIcon} color={line.textColor} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { width: VEHICLE_SIZE, alignSelf: 'stretch', alignItems: 'center' },
  rail: { flex: 1, width: 6 },
  passed: { opacity: 0.35 },
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  approaching: { top: '-50%' },
  ringBackground: {
    borderRadius: radius.pill,
    backgroundColor: colors.cardBackground,
  },
  ring: { width: 14, height: 14, borderWidth: 3.5, borderRadius: radius.pill },
  userRing: {
    width: 20,
    height: 20,
    borderWidth: 4.5,
    borderRadius: radius.pill,
  },
  vehicle: {
    width: VEHICLE_SIZE,
    height: VEHICLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.cardBackground,
    borderRadius: radius.pill,
  },
}));
