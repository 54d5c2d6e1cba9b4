import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Schemas } from '../../../../api/types';
import { LineBadge } from '../../../../components/transit';
import { ScalePressable, Text } from '../../../../components/ui';
import { createThemedStyles, radius, sizes, spacing } from '../../../../theme';
import { joinPhrases } from '../../../../utils/textJoin';
import { hasAmbiguousName } from '../../utils/lineNames';

interface LineSelectorProps {
  lines: Schemas['Line'][];
  selectedLineId: string | undefined;
  onSelect: (lineId: string) => void;
}

export function LineSelector({
  lines,
  selectedLineId,
  onSelect,
}: LineSelectorProps): ReactElement {
  const { t } = useTranslation('stops');
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.lines}
    >
      {lines.map(line => (
        <ScalePressable
          key={line.id}
          role="radio"
          aria-checked={line.id === selectedLineId}
          accessibilityLabel={joinPhrases([
            t('timetable.line', { line: line.shortName }),
            line.longName,
          ])}
          onPress={() => onSelect(line.id)}
          style={styles.touchTarget}
        >
          <View
            style={[
              styles.ring,
              line.id === selectedLineId && styles.selectedRing,
            ]}
          >
            <LineBadge line={line} size="large" />
            {hasAmbiguousName(line, lines) && (
              <Text variant="secondary" weight="medium" style={styles.longName}>
                {line.longName}
              </Text>
            )}
          </View>
        </ScalePressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  lines: { paddingHorizontal: spacing.md },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  ring: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.badge + 4,
  },
  longName: { paddingHorizontal: spacing.sm },
  selectedRing: { borderColor: colors.foreground },
}));
