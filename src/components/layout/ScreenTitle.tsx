import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import { Text, type TextProps } from '../ui/Text';

/** Titles are already large, and one word must fit the width of a small phone. */
const MAX_FONT_SCALE = 1.6;

interface ScreenTitleProps extends Pick<
  TextProps,
  'variant' | 'color' | 'align' | 'isTabular' | 'numberOfLines'
> {
  title: string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A heading that takes the screen reader's focus when its screen or sheet appears. */
export function ScreenTitle({
  title,
  accessibilityLabel = title,
  variant = 'screenTitle',
  style,
  ...textProps
}: ScreenTitleProps): ReactElement {
  const viewRef = useAccessibilityFocus();

  return (
    <View
      ref={viewRef}
      accessible
      role="heading"
      accessibilityLabel={accessibilityLabel}
      style={style}
    >
      <Text
        variant={variant}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...textProps}
      >
        {title}
      </Text>
    </View>
  );
}
