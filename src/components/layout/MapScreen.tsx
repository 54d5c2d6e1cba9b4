import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { useServices } from '../../services';
import { spacing, useTheme } from '../../theme';
import { CoverableLayer } from './CoverableLayer';
import { Footer } from './Footer';
import { MapWithSheet, type MapWithSheetProps } from './MapWithSheet';

interface MapScreenProps extends MapWithSheetProps {
  footer?: ReactNode;
}

export function useIsMapHidden(): boolean {
  const { MapView } = useServices();

  return useIsScreenReaderEnabled() || MapView === null;
}

/** A map under a persistent sheet. With a screen reader or without a map, a plain page. */
export function MapScreen({
  footer,
  ...layoutProps
}: MapScreenProps): ReactElement {
  const { colors } = useTheme();
  const isPage = useIsMapHidden();
  const { background = 'cardBackground', detail } = layoutProps;
  const backgroundColor = colors[detail ? 'cardBackground' : background];

  useHardwareBack(detail?.onClose);

  return (
    <View style={[styles.fill, { backgroundColor }]}>
      {isPage ? <Page {...layoutProps} /> : <MapWithSheet {...layoutProps} />}
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

function Page({ topBar, detail, children }: MapWithSheetProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.fill, { marginTop: insets.top }]}>
      <CoverableLayer isCovered={Boolean(detail)}>
        <View style={styles.topBar}>{topBar}</View>
        {children}
      </CoverableLayer>
      {detail && <View style={styles.detail}>{detail.content}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: { paddingVertical: spacing.sm },
  detail: { flex: 1, paddingTop: spacing.lg },
});
