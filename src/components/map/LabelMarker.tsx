import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius } from '../../theme';
import { Text } from '../ui';

const MAX_LABEL_WIDTH = 120;
/** Left free for the marker that is labelled. */
const MARKER_HEIGHT = 32;
/** Larger labels would hide the route, and the list gives the same names. */
const MAX_FONT_SCALE = 1.3;

interface LabelMarkerProps {
  label: string;
  side: 'above' | 'below';
}

/** Names the marker at the same coordinate. Markers are centred, so a transparent copy balances the label. */
export function LabelMarker({ label, side }: LabelMarkerProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.marker}>
      {['above', 'below'].map(copySide => (
        <View
          key={copySide}
          style={[styles.label, copySide !== side && styles.hidden]}
        >
          <Text
            variant="caption"
            weight="bold"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: { gap: MARKER_HEIGHT },
  label: {
    maxWidth: MAX_LABEL_WIDTH,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.badge,
    backgroundColor: colors.cardBackground,
  },
  hidden: { opacity: 0 },
}));
