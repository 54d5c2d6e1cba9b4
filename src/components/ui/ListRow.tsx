import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { LabelledGroup } from './LabelledGroup';
import { RowContent, type RowContentProps } from './RowContent';
import { ScalePressable } from './ScalePressable';

interface ListRowProps extends RowContentProps {
  /** Set only on a pressable row. */
  ref?: Ref<View>;
  onPress?: () => void;
  /** Defaults to the title and the subtitle. */
  accessibilityLabel?: string;
  /** A control at the end of the row, which takes its own accessibility focus. */
  accessory?: ReactNode;
}

/** A pressable row ends with a chevron unless `trailing` or `accessory` is given. */
export function ListRow({
  ref,
  onPress,
  accessibilityLabel,
  accessory,
  ...contentProps
}: ListRowProps): ReactElement {
  const { title, subtitle, trailing } = contentProps;
  const label =
    accessibilityLabel ?? (subtitle ? `${title}, ${subtitle}` : title);
  const hasChevron = trailing === undefined && accessory === undefined;

  return (
    <View style={styles.row}>
      {onPress ? (
        <ScalePressable
          ref={ref}
          accessibilityLabel={label}
          onPress={() => onPress()}
          style={styles.content}
        >
          <RowContent
            {...contentProps}
            trailing={
              hasChevron ? (
                <Icon icon={ChevronRight} color="foregroundMuted" size={18} />
              ) : (
                trailing
              )
            }
          />
        </ScalePressable>
      ) : (
        <LabelledGroup accessibilityLabel={label} style={styles.content}>
          <RowContent {...contentProps} />
        </LabelledGroup>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  accessory: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -spacing.sm,
    marginRight: spacing.sm,
  },
});
