import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScalePressable, Text } from '../../../components/ui';
import { useAccessibilityFocus } from '../../../hooks/useAccessibilityFocus';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { radius, shadows, sizes, spacing, useTheme } from '../../../theme';
import { joinSentences } from '../../../utils/textJoin';
import { SPOKEN, VISIBLE } from '../../planner';
import type { GuidanceSnapshot } from '../types';
import { getInstructionAppearance } from '../utils/appearance';
import { describeInstruction } from '../utils/instructionText';

/** The text is already large, and the banner must leave room for the sheet. */
const MAX_FONT_SCALE = 1.4;
const ICON_SIZE = 34;

interface InstructionBannerProps {
  snapshot: GuidanceSnapshot;
  onMinimize: () => void;
  onHeightChange: (height: number) => void;
}

export function InstructionBanner({
  snapshot,
  onMinimize,
  onHeightChange,
}: InstructionBannerProps): ReactElement {
  const { t } = useTranslation('guidance');
  const headingRef = useAccessibilityFocus();
  const isLargeText = useIsLargeText();
  const {
    icon: Glyph,
    color,
    backgroundColor,
  } = getInstructionAppearance(snapshot, useTheme());
  const { title, detail } = describeInstruction(snapshot, VISIBLE);
  const spoken = describeInstruction(snapshot, SPOKEN);

  return (
    <View
      style={[styles.banner, { backgroundColor }]}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      <View
        ref={headingRef}
        accessible
        role="heading"
        accessibilityLabel={joinSentences([spoken.title, spoken.detail])}
        style={styles.heading}
      >
        <Glyph color={color} size={isLargeText ? sizes.icon : ICON_SIZE} />
        <View style={styles.texts}>
          <Text
            variant="sheetTitle"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.title, { color }]}
          >
            {title}
          </Text>
          {detail !== '' && (
            <Text
              variant="rowTitle"
              weight="medium"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={{ color }}
            >
              {detail}
            </Text>
          )}
        </View>
      </View>
      <ScalePressable
        accessibilityLabel={t('minimize')}
        style={styles.minimizeButton}
        onPress={() => onMinimize()}
      >
        <ChevronDown color={color} size={sizes.icon} />
      </ScalePressable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 82,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.hero,
    boxShadow: shadows.floating,
  },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  title: { lineHeight: 27 },
  minimizeButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
