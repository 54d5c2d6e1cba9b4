import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScalePressable, Text } from '../../../components/ui';
import { sizes, spacing, useTheme } from '../../../theme';
import { joinDetails, joinSentences } from '../../../utils/textJoin';
import { SPOKEN, VISIBLE } from '../../planner';
import type { GuidanceSnapshot } from '../types';
import { getInstructionAppearance } from '../utils/appearance';
import { describeInstruction } from '../utils/instructionText';
import { describeArrival } from '../utils/statusText';

/** The bar shares the screen with a tab's content. */
const MAX_FONT_SCALE = 1.3;

interface GuidanceBarViewProps {
  snapshot: GuidanceSnapshot;
  onPress: () => void;
}

export function GuidanceBarView({
  snapshot,
  onPress,
}: GuidanceBarViewProps): ReactElement {
  const { t } = useTranslation('guidance');
  const {
    icon: Glyph,
    color,
    backgroundColor,
  } = getInstructionAppearance(snapshot, useTheme());
  const { title, detail } = describeInstruction(snapshot, VISIBLE);
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: { color },
  };

  return (
    <ScalePressable
      accessibilityLabel={joinSentences([
        t('bar.label'),
        describeInstruction(snapshot, SPOKEN).title,
        describeArrival(snapshot, 'arrival.spoken'),
      ])}
      style={[styles.bar, { backgroundColor }]}
      onPress={() => onPress()}
    >
      <Glyph color={color} size={24} />
      <View style={styles.texts}>
        <Text variant="rowTitle" weight="bold" {...textProps}>
          {title}
        </Text>
        <Text variant="secondary" {...textProps}>
          {joinDetails([describeArrival(snapshot), detail])}
        </Text>
      </View>
      <ChevronUp color={color} size={sizes.icon} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
