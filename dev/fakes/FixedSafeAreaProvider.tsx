import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';

/** A 390 × 844 phone with a notch and a home indicator. */
export const PHONE_INSETS: EdgeInsets = {
  top: 47,
  right: 0,
  bottom: 34,
  left: 0,
};

interface FixedSafeAreaProviderProps {
  insets: EdgeInsets;
  children: ReactNode;
}

export function FixedSafeAreaProvider({
  insets,
  children,
}: FixedSafeAreaProviderProps): ReactElement {
  const { width, height } = useWindowDimensions();

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
