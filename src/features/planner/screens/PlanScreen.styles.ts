import { LANDSCAPE_HEIGHT } from '../../../components/illustrations/LakeScene';
import { createThemedStyles, radius, spacing } from '../../../theme';

const SCENE_HEIGHT = LANDSCAPE_HEIGHT + spacing.md;
const FORM_OVERLAP = 42;
const MAX_OVERSCROLL = 1000;

export const useStyles = createThemedStyles(
  ({ colors, illustrationColors }) => ({
    screen: { flex: 1, backgroundColor: colors.screenBackground },
    statusBarBackground: { backgroundColor: illustrationColors.skyTop },
    overscrollBackground: {
      position: 'absolute',
      top: -MAX_OVERSCROLL,
      left: 0,
      right: 0,
      height: MAX_OVERSCROLL,
      backgroundColor: illustrationColors.skyTop,
    },
    scene: {
      minHeight: SCENE_HEIGHT,
      paddingTop: spacing.lg,
      paddingBottom: FORM_OVERLAP,
      paddingHorizontal: spacing.lg + spacing.xs,
    },
    // An enlarged title no longer fits beside the peak, so it goes above it.
    tallScene: { paddingBottom: LANDSCAPE_HEIGHT },
    content: {
      gap: spacing.sm,
      marginTop: -FORM_OVERLAP,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.lg,
    },
    form: {
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.md,
      borderRadius: radius.hero,
    },
    submitButton: { marginTop: spacing.sm, marginBottom: spacing.xs },
  }),
);
