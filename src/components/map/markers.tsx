import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  radius,
  sizes,
  useTheme,
  type ColorName,
} from '../../theme';
import { Icon } from '../ui';

interface IconMarkerProps {
  icon: LucideIcon;
  fill: ColorName;
  isSelected?: boolean;
}

export function IconMarker({
  icon,
  fill,
  isSelected,
}: IconMarkerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.disc,
        isSelected && styles.selectedDisc,
        { backgroundColor: colors[fill] },
      ]}
    >
      <Icon
        icon={icon}
        color="onFill"
        size={isSelected ? 24 : sizes.smallIcon}
      />
    </View>
  );
}

export function PositionMarker(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.halo}>
      <View style={styles.position} />
    </View>
  );
}

/** A boarding or alighting point on a polyline of the same `color`. */
export function RingMarker({ color }: { color: string }): ReactElement {
  const styles = useStyles();

  return <View style={[styles.ring, { borderColor: color }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.onFill,
    borderRadius: radius.pill,
  },
  selectedDisc: { minWidth: 44, minHeight: 44 },
  halo: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.positionHalo,
  },
  position: {
    width: 19,
    height: 19,
    borderWidth: 3,
    borderColor: colors.onFill,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  ring: {
    width: 16,
    height: 16,
    borderWidth: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
  },
}));
