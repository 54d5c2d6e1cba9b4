import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Navigation from 'lucide-react-native/icons/navigation';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../../api/types';
import { IconText, LabelledGroup, Text } from '../../../../components/ui';
import { spacing } from '../../../../theme';
import { formatClockTime } from '../../../../utils/dateFormat';
import {
  formatDistance,
  formatSpokenDistance,
} from '../../../../utils/quantityFormat';
import { describeStep } from '../../utils/legText';

const DIRECTION_ICONS: Record<Schemas['Step']['direction'], LucideIcon> = {
  depart: Navigation,
  continue: ArrowUp,
  slightLeft: ArrowUpLeft,
  left: CornerUpLeft,
  sharpLeft: ArrowDownLeft,
  slightRight: ArrowUpRight,
  right: CornerUpRight,
  sharpRight: ArrowDownRight,
  uTurn: Undo2,
};

export function StepRow({ step }: { step: Schemas['Step'] }): ReactElement {
  const instruction = describeStep(step);

  return (
    <LabelledGroup
      accessibilityLabel={`${instruction}, ${formatSpokenDistance(step.distanceMeters)}`}
      style={styles.row}
    >
      <IconText
        icon={DIRECTION_ICONS[step.direction]}
        color="foregroundSecondary"
        text={instruction}
      />
      <Text
        variant="secondary"
        color="foregroundMuted"
        isTabular
        style={styles.value}
      >
        {formatDistance(step.distanceMeters)}
      </Text>
    </LabelledGroup>
  );
}

export function IntermediateStopRow({
  stop,
}: {
  stop: Schemas['IntermediateStop'];
}): ReactElement {
  const { t } = useTranslation('planner');
  const status = stop.cancelled
    ? t('leg.stopNotServed')
    : formatClockTime(stop.arriveAt);

  return (
    <LabelledGroup
      accessibilityLabel={`${stop.name}, ${status}`}
      style={styles.row}
    >
      <Text
        variant="secondary"
        color="foregroundSecondary"
        isStruckThrough={stop.cancelled}
        style={styles.stopName}
      >
        {stop.name}
      </Text>
      <Text
        variant="secondary"
        color={stop.cancelled ? 'error' : 'foregroundMuted'}
        isTabular
        style={styles.value}
      >
        {status}
      </Text>
    </LabelledGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  stopName: { flexShrink: 1 },
  value: { flexShrink: 0 },
});
