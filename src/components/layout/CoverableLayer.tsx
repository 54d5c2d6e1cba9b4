import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsCoveredContext } from '../../hooks/useUncoveredEffect';

interface CoverableLayerProps {
  isCovered: boolean;
  children: ReactNode;
}

/** Fills its parent. While covered it is invisible and inert, but keeps its state and scroll offset. */
export function CoverableLayer({
  isCovered,
  children,
}: CoverableLayerProps): ReactElement {
  return (
    <View
      testID="coverableLayer"
      // View flattening would move the native children whenever isCovered changes.
      collapsable={false}
      aria-hidden={isCovered}
      style={[
        StyleSheet.absoluteFill,
        isCovered ? styles.covered : styles.uncovered,
      ]}
    >
      <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // display: 'none' would discard the layout, and the scroll offset with it.
  covered: { opacity: 0, pointerEvents: 'none' },
  uncovered: { pointerEvents: 'box-none' },
});
