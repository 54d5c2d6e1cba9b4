import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Text } from '../ui';

const MAX_LABEL_WIDTH = 120;
/** Larger labels would hide the route, and the list gives the same names. */
const MAX_FONT_SCALE = 1.3;

interface LabelledMarkerProps {
  label: string;
  side: 'above' | 'below';
  children: ReactNode;
}

/** A marker is centred on its coordinate, so a transparent copy balances the label. */
export function LabelledMarker({
  label,
  side,
  children,
}: LabelledMarkerProps): ReactElement {
  const styles = useStyles();
  const text = (
    <Text
      variant="caption"
      weight="bold"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {label}
    </Text>
  );

  return (
    <View style={styles.marker}>
      <View style={[styles.label, side !== 'above' && styles.hidden]}>
        {text}
      </View>
      {children}
      <View style={[styles.label, side !== 'below' && styles.hidden]}>
        {text}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: { alignItems: 'center', gap: spacing.xxs },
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
