import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui';
import { formatClockTime } from '../../../utils/dateFormat';
import { formatDuration } from '../../../utils/quantityFormat';
import { joinDetails } from '../../../utils/textJoin';
import type { DepartureTiming } from '../utils/departureRules';

/** "08:20 · 2 min late" */
export function DelayText({
  timing,
}: {
  timing: DepartureTiming;
}): ReactElement {
  const { t } = useTranslation('stops');
  const duration = formatDuration(Math.abs(timing.delayMin));

  return (
    <Text variant="secondary" weight="semibold" color="warning" isTabular>
      {joinDetails([
        formatClockTime(timing.departAtMs),
        t(timing.delayMin > 0 ? 'departure.late' : 'departure.early', {
          duration,
        }),
      ])}
    </Text>
  );
}
