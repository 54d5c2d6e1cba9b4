import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MODE_APPEARANCES } from '../../../components/transit';
import { Text } from '../../../components/ui';
import { sizes, spacing, tones, useTheme } from '../../../theme';
import { formatDuration } from '../../../utils/quantityFormat';
import type { Leg } from '../types';
import { listSegmentLegs } from '../utils/legs';
import { getLegName } from '../utils/legText';

/** With more segments, a mode's name would wrap the bar, and its duration replaces it. */
const MAX_SEGMENT_COUNT_WITH_NAMES = 4;

/**
 * Each segment fits its label, and the remaining width is shared in proportion
 * to duration. The bar wraps instead of clipping a label.
 */
export function SegmentBar({ legs }: { legs: Leg[] }): ReactElement {
  const segmentLegs = listSegmentLegs(legs);

  return (
    <View aria-hidden style={styles.bar}>
      {segmentLegs.map((leg, segmentIndex) => (
        <Segment
          key={segmentIndex}
          leg={leg}
          segmentCount={segmentLegs.length}
        />
      ))}
    </View>
  );
}

interface SegmentProps {
  leg: Leg;
  segmentCount: number;
}

function Segment({ leg, segmentCount }: SegmentProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon: Glyph, tone } = MODE_APPEARANCES[leg.mode];
  // Only a bus or train has its line's colours, so that no other service is mistaken for one.
  const line = leg.mode === 'bus' || leg.mode === 'train' ? leg.line : null;
  const color = line?.textColor ?? colors[tones[tone].foreground];
  const backgroundColor = line?.color ?? colors[tones[tone].background];
  const isOnlyLeg = segmentCount === 1;
  const isCompact = leg.mode === 'walk' && !isOnlyLeg;

  function getLabel(): string {
    if (isCompact) {
      return String(leg.durationMin);
    }
    if (line) {
      return line.shortName;
    }

    const hasRoom = segmentCount <= MAX_SEGMENT_COUNT_WITH_NAMES;

    if (leg.mode === 'carpool' && leg.line) {
      return hasRoom ? getLegName(leg) : leg.line.shortName;
    }

    const hasName =
      isOnlyLeg || leg.mode === 'ondemand' || (leg.mode !== 'bike' && hasRoom);
    return hasName ? t(`modes.${leg.mode}`) : formatDuration(leg.durationMin);
  }

  return (
    <View
      style={[
        styles.segment,
        isCompact && styles.compactSegment,
        leg.mode === 'ondemand' && styles.onDemandSegment,
        {
          flexGrow: Math.max(1, leg.durationMin),
          backgroundColor,
          borderColor: color,
        },
      ]}
    >
      <Glyph
        color={color}
        size={isCompact ? sizes.inlineIcon : sizes.smallIcon}
      />
      <Text
        variant={isCompact ? 'caption' : 'label'}
        weight="bold"
        numberOfLines={1}
        style={[styles.label, { color }]}
      >
        {getLabel()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  segment: {
    minHeight: 28,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    borderRadius: spacing.sm,
  },
  compactSegment: { gap: spacing.xxs, paddingHorizontal: 5 },
  onDemandSegment: { borderWidth: 1, borderStyle: 'dashed' },
  label: { flexShrink: 1 },
});
