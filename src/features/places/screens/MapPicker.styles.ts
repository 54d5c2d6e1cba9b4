import { createThemedStyles, radius, spacing } from '../../../theme';

const PIN_HEAD_SIZE = 44;
const PIN_STEM_HEIGHT = 14;

export const useStyles = createThemedStyles(({ colors }) => ({
  pinArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // Raises the pin until its tip is at the centre.
  pin: { alignItems: 'center', marginBottom: PIN_HEAD_SIZE + PIN_STEM_HEIGHT },
  pinStem: {
    width: 3,
    height: PIN_STEM_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.foreground,
  },
  locateButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xxl,
  },
  // Constant at the default text size, so that the map does not shift under the pin.
  address: {
    minHeight: 48,
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
  },
}));
