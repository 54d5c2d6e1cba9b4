import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius } from '../../../theme';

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
