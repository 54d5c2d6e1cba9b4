import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { createThemedStyles, radius, spacing } from '../../../theme';

interface CountedMarkerProps {
  count: number;
  children: ReactNode;
}

/** A marker with the number of items that it stands for. */
export function CountedMarker({
  count,
  children,
}: CountedMarkerProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.marker}>
      {children}
      <View style={styles.badge}>
        <Text
          variant="caption"
          weight="bold"
          align="center"
          maxFontSizeMultiplier={1}
          style={styles.count}
        >
          {count}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Android clips a marker to its bounds, so they include the badge.
  marker: { padding: spacing.sm },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 17,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.pill,
    backgroundColor: colors.cardBackground,
  },
  count: { fontSize: 10, lineHeight: 15 },
}));
