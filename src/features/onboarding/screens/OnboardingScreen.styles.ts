import { LANDSCAPE_HEIGHT } from '../../../components/illustrations/LakeScene';
import { createThemedStyles, radius, spacing } from '../../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.cardBackground },
  content: { flexGrow: 1 },
  scene: {
    flexGrow: 3,
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xl,
    paddingBottom: LANDSCAPE_HEIGHT,
    marginBottom: -radius.sheet,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  panel: {
    flexGrow: 1,
    minHeight: 220,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.cardBackground,
  },
  explanation: { gap: spacing.sm },
  title: { marginTop: spacing.sm },
  actions: { paddingHorizontal: spacing.xl },
  progress: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  currentDot: { width: 22, backgroundColor: colors.accent },
}));
