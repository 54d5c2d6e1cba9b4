import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { LabelledGroup } from './LabelledGroup';
import { ScalePressable } from './ScalePressable';

type CardProps = {
  children: ReactNode;
  hasPadding?: boolean;
  style?: StyleProp<ViewStyle>;
} & (
  | { onPress: () => void; accessibilityLabel: string; ref?: Ref<View> }
  | { onPress?: undefined; accessibilityLabel?: string; ref?: undefined }
);

export function Card({
  ref,
  children,
  hasPadding = true,
  style,
  onPress,
  accessibilityLabel,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, hasPadding && styles.padding, style];

  if (onPress) {
    return (
      <ScalePressable
        ref={ref}
        accessibilityLabel={accessibilityLabel}
        onPress={() => onPress()}
        style={cardStyle}
      >
        {children}
      </ScalePressable>
    );
  }

  if (accessibilityLabel) {
    return (
      <LabelledGroup accessibilityLabel={accessibilityLabel} style={cardStyle}>
        {children}
      </LabelledGroup>
    );
  }

  return <View style={cardStyle}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.cardBackground,
  },
  padding: { padding: spacing.lg },
}));
