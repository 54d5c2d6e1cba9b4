import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { createThemedStyles, radius, shadows, spacing } from '../../../theme';

/** The distance from the coordinate to the bottom of the label. */
const LABEL_OFFSET = 18;
const LABEL_HEIGHT = 24;

/** A name above its coordinate. A marker is centred, so the space below balances the label. */
export function LabelMarker({ name }: { name: string }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.labelFrame}>
      <View style={styles.label}>
        <Text
          variant="caption"
          weight="semibold"
          numberOfLines={1}
          allowFontScaling={false}
        >
          {name}
        </Text>
      </View>
    </View>
  );
}

export function StopDotMarker({ color }: { color: string }): ReactElement {
  const styles = useStyles();

  return <View style={[styles.dot, { borderColor: color }]} />;
}

/** Where the user should be according to the predicted times. */
export function PredictedPositionMarker(): ReactElement {
  const styles = useStyles();

  return <View style={styles.predictedPosition} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  labelFrame: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: 2 * LABEL_OFFSET + LABEL_HEIGHT + spacing.sm,
  },
  label: {
    height: LABEL_HEIGHT,
    maxWidth: 170,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.sm,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.floating,
  },
  dot: {
    width: 11,
    height: 11,
    borderWidth: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
  },
  predictedPosition: {
    width: 21,
    height: 21,
    borderWidth: 3,
    borderColor: colors.onFill,
    borderRadius: radius.pill,
    backgroundColor: colors.neutralFill,
  },
}));
