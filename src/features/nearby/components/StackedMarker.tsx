import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconMarker } from '../../../components/map';
import { Text } from '../../../components/ui';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { getAppearance } from '../utils/appearances';
import type { NearbyItem } from '../utils/nearbyItems';

/** The first two different icons of `items`, with their count when there are more items than icons. */
export function StackedMarker({
  items,
}: {
  items: NearbyItem[];
}): ReactElement {
  const styles = useStyles();
  const appearances = [
    ...new Set(items.map(({ point }) => getAppearance(point))),
  ].slice(0, 2);

  return (
    <View style={styles.marker}>
      {appearances.map(({ icon, fill }, index) => (
        <View
          key={index}
          style={index === 0 ? styles.frontIcon : styles.backIcon}
        >
          <IconMarker icon={icon} fill={fill} />
        </View>
      ))}
      {items.length > appearances.length && (
        <View style={styles.badge}>
          <Text
            variant="caption"
            weight="bold"
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.count}
          >
            {items.length}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Android clips a marker to its bounds, so they include the badge.
  marker: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  frontIcon: { zIndex: 1 },
  backIcon: { marginLeft: -spacing.md, transform: [{ scale: 0.85 }] },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    zIndex: 2,
    minWidth: 17,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.pill,
    backgroundColor: colors.cardBackground,
  },
  count: { fontSize: 10, lineHeight: 15 },
}));
