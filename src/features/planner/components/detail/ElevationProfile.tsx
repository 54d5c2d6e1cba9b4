import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LabelledGroup, Text } from '../../../../components/ui';
import { spacing, tones, useTheme } from '../../../../theme';
import { buildProfilePath, describeProfile } from '../../utils/elevation';
import { SPOKEN, VISIBLE } from '../../utils/translate';

const WIDTH = 260;
const CURVE_HEIGHT = 44;
/** Room for the stroke above the curve, and for the fill below its lowest point. */
const TOP_MARGIN = 2;
const BOTTOM_MARGIN = 10;
const HEIGHT = TOP_MARGIN + CURVE_HEIGHT + BOTTOM_MARGIN;

/** `elevations` are in metres, evenly spaced from the start of the leg to its end. */
export function ElevationProfile({
  elevations,
}: {
  elevations: number[];
}): ReactElement {
  const { colors } = useTheme();
  const path = buildProfilePath(elevations, WIDTH, CURVE_HEIGHT);

  return (
    <LabelledGroup
      accessibilityLabel={describeProfile(elevations, SPOKEN)}
      style={styles.profile}
    >
      <View aria-hidden>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 ${-TOP_MARGIN} ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path
            d={`${path} V${CURVE_HEIGHT + BOTTOM_MARGIN} H0 Z`}
            fill={colors[tones.success.background]}
          />
          <Path
            d={path}
            fill="none"
            stroke={colors[tones.success.foreground]}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant="caption" color="foregroundMuted" isTabular>
        {describeProfile(elevations, VISIBLE)}
      </Text>
    </LabelledGroup>
  );
}

const styles = StyleSheet.create({ profile: { gap: spacing.xs } });
