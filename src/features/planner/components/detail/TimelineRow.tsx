import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { LabelledGroup, Text } from '../../../../components/ui';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import {
  createThemedStyles,
  radius,
  spacing,
  useTheme,
} from '../../../../theme';
import { formatClockTime } from '../../../../utils/dateFormat';
import { joinPhrases } from '../../../../utils/textJoin';

const RING_SIZE = 16;
const RING_OFFSET = 3;

interface TimelineRowProps {
  time: string;
  /** Struck through when its minute differs from that of `time`. */
  scheduledTime?: string;
  /** Strikes `time` through, for a point that the trip no longer reaches then. */
  isTimeVoid?: boolean;
  name: string;
  /** What the user does here, which the rail shows and the spoken label says. */
  action?: 'board' | 'alight' | null;
  badge?: ReactNode;
  /** The meaning of `badge` in words. */
  spokenStatus?: string | null;
  ringColor: string;
  /** The line down to the next row. A solid one has `ringColor`. */
  rail: 'solid' | 'dotted' | 'none';
  children?: ReactNode;
}

/** A point of the trip, followed by what happens until the next one. */
export function TimelineRow({
  time,
  scheduledTime = time,
  isTimeVoid = false,
  name,
  action,
  badge,
  spokenStatus,
  ringColor,
  rail,
  children,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const clockTime = formatClockTime(time);
  const scheduledClockTime = formatClockTime(scheduledTime);
  const isRescheduled = !isTimeVoid && clockTime !== scheduledClockTime;

  const times = (
    <View
      aria-hidden
      style={isLargeText ? styles.inlineTimes : styles.timeColumn}
    >
      <Text
        variant="label"
        weight="bold"
        color={isRescheduled ? 'warning' : 'foreground'}
        isTabular
        isStruckThrough={isTimeVoid}
      >
        {clockTime}
      </Text>
      {isRescheduled && (
        <Text
          variant="caption"
          color="foregroundMuted"
          isTabular
          isStruckThrough
        >
          {scheduledClockTime}
        </Text>
      )}
    </View>
  );

  return (
    <View style={styles.row}>
      {!isLargeText && times}
      <View aria-hidden style={styles.railColumn}>
        {rail === 'solid' && (
          <View style={[styles.solidRail, { backgroundColor: ringColor }]} />
        )}
        {rail === 'dotted' && <DottedRail />}
        <View style={[styles.ring, { borderColor: ringColor }]} />
      </View>
      <View style={styles.content}>
        <LabelledGroup
          accessibilityLabel={joinPhrases([
            !isTimeVoid && clockTime,
            action ? t(`leg.${action}`, { name }) : name,
            spokenStatus,
          ])}
          style={styles.heading}
        >
          {isLargeText && times}
          <Text variant="rowTitle" style={styles.name}>
            {name}
          </Text>
          {badge}
        </LabelledGroup>
        {children}
      </View>
    </View>
  );
}

function DottedRail(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.dottedRail}>
      <Svg width="100%" height="100%">
        <Line
          x1="50%"
          y1="6"
          x2="50%"
          y2="100%"
          stroke={colors.controlBorder}
          strokeWidth="4"
          strokeLinecap="round"
          strokeDasharray="0.1 7.5"
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 10 },
  timeColumn: { width: 44 },
  inlineTimes: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  railColumn: { width: RING_SIZE, alignItems: 'center' },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    marginTop: RING_OFFSET,
    borderWidth: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.cardBackground,
  },
  solidRail: {
    position: 'absolute',
    top: RING_SIZE,
    bottom: -2 * RING_OFFSET,
    width: 6,
  },
  dottedRail: {
    position: 'absolute',
    top: RING_SIZE + RING_OFFSET,
    bottom: -2 * RING_OFFSET,
    width: RING_SIZE,
  },
  content: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
}));
