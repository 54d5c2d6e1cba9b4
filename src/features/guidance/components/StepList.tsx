import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, LabelledGroup, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatClockTime } from '../../../utils/dateFormat';
import {
  formatDistance,
  formatSpokenDistance,
} from '../../../utils/quantityFormat';
import { joinPhrases } from '../../../utils/textJoin';
import { describeStep } from '../../planner';
import type { GuidanceSnapshot } from '../types';
import { DIRECTION_ICONS } from '../utils/appearance';
import { describeHeading } from '../utils/legText';
import { getLegEndMs } from '../utils/timing';

/** The rest of a street leg. Without a position no step is known to be done, so all are listed. */
export function StepList({
  snapshot,
}: {
  snapshot: GuidanceSnapshot;
}): ReactElement {
  const { t } = useTranslation('planner');
  const { phase, legIndex, source } = snapshot.status;
  const { steps, toName, rental } = snapshot.legs[legIndex];
  const firstIndex =
    phase.type === 'street' && source === 'position'
      ? (phase.stepIndex ?? 0)
      : 0;
  const dockCount = rental?.isAvailabilityKnown ? rental.docksAvailable : null;

  return (
    <View>
      {steps.slice(firstIndex).map((step, index) => (
        <StepRow
          key={firstIndex + index}
          icon={DIRECTION_ICONS[index === 0 ? 'continue' : step.direction]}
          text={index === 0 ? describeHeading(step) : describeStep(step)}
          value={formatDistance(step.distanceMeters)}
          spokenValue={formatSpokenDistance(step.distanceMeters)}
        />
      ))}
      <StepRow
        icon={legIndex === snapshot.legs.length - 1 ? Flag : MapPin}
        text={
          dockCount === null
            ? toName
            : t('leg.docksAvailable', { count: dockCount, name: toName })
        }
        value={formatClockTime(getLegEndMs(snapshot, legIndex))}
        isLast
      />
    </View>
  );
}

interface StepRowProps {
  icon: LucideIcon;
  text: string;
  value: string;
  spokenValue?: string;
  isLast?: boolean;
}

/** Memoised, because the list renders at every fix. */
const StepRow = memo(
  ({
    icon,
    text,
    value,
    spokenValue = value,
    isLast,
  }: StepRowProps): ReactElement => {
    const weight = isLast ? 'bold' : 'regular';

    return (
      <LabelledGroup
        accessibilityLabel={joinPhrases([text, spokenValue])}
        style={styles.row}
      >
        <Icon icon={icon} />
        <Text weight={weight} style={styles.text}>
          {text}
        </Text>
        <Text
          variant="label"
          weight={weight}
          color={isLast ? 'foreground' : 'foregroundMuted'}
          isTabular
        >
          {value}
        </Text>
      </LabelledGroup>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
    paddingLeft: spacing.xxs,
  },
  text: { flex: 1 },
});
