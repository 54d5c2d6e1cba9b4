import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, tones, useTheme, type DiscTone } from '../../theme';

const DISC_SIZE = 148;
const COMPACT_DISC_SIZE = 96;
const ICON_SIZE_RATIO = 0.38;

interface WaveDiscProps {
  icon: LucideIcon;
  tone?: DiscTone;
  isCompact?: boolean;
}

/** An icon above two waves, in a disc. */
export function WaveDisc({
  icon: Glyph,
  tone = 'accent',
  isCompact,
}: WaveDiscProps): ReactElement {
  const { colors, illustrationColors } = useTheme();
  const color = colors[tones[tone].foreground];
  const { background: backgroundColor, wave: waveColor } =
    illustrationColors.discs[tone];
  const size = isCompact ? COMPACT_DISC_SIZE : DISC_SIZE;

  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor }]}
    >
      <Svg viewBox="0 0 148 148" style={StyleSheet.absoluteFill}>
        <Path
          d="M0 102c18-10 32 6 52 6s36-17 60-17c14 0 25 5 36 11v46H0z"
          fill={waveColor}
        />
        <Path
          d="M0 126c24 10 42-9 66-9 22 0 36 13 56 10l26-7v28H0z"
          fill={waveColor}
        />
      </Svg>
      <View style={styles.icon}>
        <Glyph size={size * ICON_SIZE_RATIO} color={color} strokeWidth={1.5} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { overflow: 'hidden', borderRadius: radius.pill },
  icon: { height: '84%', alignItems: 'center', justifyContent: 'center' },
});
