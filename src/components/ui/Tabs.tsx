import type { ReactElement } from 'react';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { ScalePressable } from './ScalePressable';
import { TabList } from './TabList';
import { Text } from './Text';

interface TabsProps<Value> {
  tabs: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function Tabs<Value extends string | number>({
  tabs,
  selectedValue,
  onSelect,
}: TabsProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <TabList style={styles.tabs}>
      {tabs.map(({ value, label }) => {
        const isSelected = value === selectedValue;

        return (
          <ScalePressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={label}
            onPress={() => onSelect(value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="label"
              weight="bold"
              align="center"
              color={isSelected ? 'accent' : 'foregroundSecondary'}
            >
              {label}
            </Text>
          </ScalePressable>
        );
      })}
    </TabList>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.accent },
}));
