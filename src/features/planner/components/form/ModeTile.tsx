import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MODE_APPEARANCES } from '../../../../components/transit';
import { Icon, ScalePressable, Text } from '../../../../components/ui';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { createThemedStyles, radius, sizes, spacing } from '../../../../theme';
import { joinPhrases } from '../../../../utils/textJoin';
import type { VehicleMode } from '../../types';

interface ModeTileProps {
  mode: VehicleMode;
  note?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function ModeTile({
  mode,
  note,
  isChecked,
  onChange,
}: ModeTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const name = t(`modes.${mode}`);
  const color = isChecked ? 'accent' : 'foregroundSecondary';

  return (
    <ScalePressable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={joinPhrases([name, note])}
      onPress={() => onChange(!isChecked)}
      style={[
        styles.tile,
        isChecked && styles.checkedTile,
        isLargeText && styles.fullWidthTile,
      ]}
    >
      <View style={styles.row}>
        <Icon icon={MODE_APPEARANCES[mode].icon} color={color} />
        <Text variant="label" color={color} style={styles.name}>
          {name}
        </Text>
        <Icon
          icon={isChecked ? CircleCheck : Circle}
          color={isChecked ? 'accent' : 'controlBorder'}
          size={18}
        />
      </View>
      {note && (
        <Text variant="caption" color="foregroundSecondary">
          {note}
        </Text>
      )}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minHeight: sizes.button,
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
  checkedTile: {
    borderColor: colors.accent,
    backgroundColor: colors.accentMuted,
  },
  fullWidthTile: { flexBasis: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
}));
