import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius } from '../../theme';
import { Text } from '../ui';
import {
  LABEL_BORDER_WIDTH,
  LABEL_PADDING,
  LABELLED_MARKER_HEIGHT,
  MAX_LABEL_FONT_SCALE,
  MAX_LABEL_WIDTH,
  type LabelSide,
} from './labelLayout';

interface LabelMarkerProps {
  label: string;
  side: LabelSide;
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
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: { gap: LABELLED_MARKER_HEIGHT },
  label: {
    maxWidth: MAX_LABEL_WIDTH,
    paddingHorizontal: LABEL_PADDING,
    borderWidth: LABEL_BORDER_WIDTH,
    borderColor: colors.controlBorder,
    borderRadius: radius.badge,
    backgroundColor: colors.cardBackground,
  },
  hidden: { opacity: 0 },
}));
