import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {
  createThemedStyles,
  motion,
  radius,
  sizes,
  spacing,
} from '../../theme';
import { ListCard } from './ListCard';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.55;

interface SkeletonProps {
  /** Defaults to "Loading". */
  accessibilityLabel?: string;
  children: ReactNode;
}

/** Fades its blocks in after a delay, so that a fast response shows no placeholder. */
export function Skeleton({
  accessibilityLabel,
  children,
}: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    const fadeIn = withTiming(1, { duration: motion.entranceDurationMs });
    const pulse = withRepeat(
      withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }),
      -1,
      true,
    );

    opacity.value = withDelay(
      motion.skeletonDelayMs,
      isMotionReduced ? fadeIn : withSequence(fadeIn, pulse),
      ReduceMotion.Never,
    );
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel ?? t('loading')}
      style={[styles.skeleton, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = radius.badge,
}: SkeletonBlockProps): ReactElement {
  const styles = useStyles();

  return <View style={[styles.block, { width, height, borderRadius }]} />;
}

/** The placeholder of a `ListCard`. */
export function ListSkeleton({
  rowCount = 3,
}: {
  rowCount?: number;
}): ReactElement {
  const styles = useStyles();

  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <SkeletonBlock
              width={sizes.iconTile}
              height={sizes.iconTile}
              borderRadius={radius.tile}
            />
            <View style={styles.texts}>
              <SkeletonBlock width="60%" />
              <SkeletonBlock width="35%" height={10} />
            </View>
          </View>
        ))}
      </ListCard>
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { gap: spacing.sm },
  block: { backgroundColor: colors.divider },
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.sm },
}));
