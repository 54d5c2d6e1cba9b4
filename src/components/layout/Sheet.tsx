import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  motion,
  radius,
  shadows,
  spacing,
  useTheme,
} from '../../theme';

const ANIMATION_CONFIG = { duration: motion.entranceDurationMs };

export type SheetBackground = 'cardBackground' | 'screenBackground';

/** False where a sheet's content is rendered as a plain page. */
export const IsInSheetContext = createContext(false);

interface SheetProps extends Pick<
  BottomSheetProps,
  'topInset' | 'handleComponent'
> {
  /** Without snap points the sheet fits its content. */
  snapPoints?: (string | number)[];
  background?: SheetBackground;
  /** Lets a downward drag close the sheet. */
  onClose?: () => void;
  children: ReactNode;
}

export function Sheet({
  snapPoints,
  background = 'cardBackground',
  onClose,
  handleComponent = SheetGrip,
  topInset,
  children,
}: SheetProps): ReactElement | null {
  const { colors } = useTheme();
  const [hasLayout, setHasLayout] = useState(false);

  // On Android a sheet mounted with its screen can stay off-screen. Effects run after layout.
  useEffect(() => setHasLayout(true), []);

  if (!hasLayout) {
    return null;
  }

  return (
    <BottomSheet
      snapPoints={snapPoints}
      enableDynamicSizing={!snapPoints}
      enablePanDownToClose={onClose !== undefined}
      onClose={onClose}
      topInset={topInset}
      animationConfigs={ANIMATION_CONFIG}
      handleComponent={handleComponent}
      backgroundComponent={SheetSurface}
      backgroundStyle={{ backgroundColor: colors[background] }}
      // By default the whole sheet is one accessibility element, which hides its content.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <IsInSheetContext value>{children}</IsInSheetContext>
    </BottomSheet>
  );
}

export function SheetGrip(): ReactElement {
  const styles = useStyles();

  return <View style={styles.grip} />;
}

function SheetSurface({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();

  return <View style={[style, styles.surface]} />;
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  surface: {
    // The shadow is invisible in the dark theme. The margin keeps the side borders off-screen.
    marginHorizontal: -1,
    borderWidth: 1,
    borderColor: isDark ? colors.controlBorder : colors.divider,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadows.sheet,
    pointerEvents: 'none',
  },
  grip: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
}));
