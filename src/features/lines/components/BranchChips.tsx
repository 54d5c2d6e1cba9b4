import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/ui';
import { spacing } from '../../../theme';
import type { Direction } from '../types';
import { listBranches } from '../utils/directions';
import { formatBranchName } from '../utils/lineLabels';

interface BranchChipsProps {
  directions: Direction[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** The branches of the selected direction. Renders nothing for a single one. */
export function BranchChips({
  directions,
  selectedIndex,
  onSelect,
}: BranchChipsProps): ReactElement | null {
  const branches = listBranches(directions, selectedIndex);
  if (branches.length < 2) {
    return null;
  }

  return (
    <View role="radiogroup" style={styles.chips}>
      <ChipRow>
        {branches.map((branch, branchIndex) => (
          <Chip
            key={branchIndex}
            role="radio"
            label={formatBranchName(branch, branches)}
            isSelected={branch === directions[selectedIndex]}
            onPress={() => onSelect(directions.indexOf(branch))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { marginHorizontal: -spacing.lg } });
