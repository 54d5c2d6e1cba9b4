import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsScreenReaderEnabled } from '../../../hooks/useIsScreenReaderEnabled';

interface TouchAreaProps {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A part of a stop's card that responds to a touch, and is no accessibility element. With a screen
 * reader it is inert, because VoiceOver activates the card with a touch at its centre.
 */
export function TouchArea({
  onPress,
  style,
  children,
}: TouchAreaProps): ReactElement {
  if (useIsScreenReaderEnabled()) {
    return <View style={style}>{children}</View>;
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
