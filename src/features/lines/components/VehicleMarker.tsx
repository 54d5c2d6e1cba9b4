import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MODE_APPEARANCES } from '../../../components/transit';
import { Text } from '../../../components/ui';
import type { MapMarker } from '../../../services';
import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../../theme';
import type { Line, Vehicle } from '../types';
import { VEHICLE_POLL_INTERVAL_MS } from '../utils/vehicles';

interface VehicleMarkerProps {
  line: Line;
  isEstimated: boolean;
  isSmall: boolean;
}

/** `isSmall` sets a vehicle apart from the user's own. */
export function buildVehicleMarker(
  line: Line,
  { id, lat, lon, isEstimated }: Vehicle,
  isSmall = false,
): MapMarker {
  return {
    id: `vehicle ${id} ${isEstimated} ${isSmall}`,
    coordinate: { lat, lon },
    transitionMs: VEHICLE_POLL_INTERVAL_MS,
    content: (
      <VehicleMarker line={line} isEstimated={isEstimated} isSmall={isSmall} />
    ),
  };
}

/** Filled for a reported position, outlined for an estimate. */
function VehicleMarker({
  line,
  isEstimated,
  isSmall,
}: VehicleMarkerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const Glyph = MODE_APPEARANCES[line.mode].icon;
  const color = isEstimated ? colors.foreground : line.textColor;

  return (
    <View
      style={[
        styles.pill,
        isEstimated
          ? [styles.estimated, { borderColor: line.color }]
          : { backgroundColor: line.color },
        isSmall && styles.small,
      ]}
    >
      <Glyph size={sizes.inlineIcon} color={color} />
      <Text
        variant="secondary"
        weight="bold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={[styles.name, { color }]}
      >
        {line.shortName}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderColor: colors.onFill,
    borderRadius: radius.pill,
  },
  estimated: { borderStyle: 'dashed', backgroundColor: colors.cardBackground },
  small: { transform: [{ scale: 0.75 }] },
  name: { maxWidth: 64 },
}));
