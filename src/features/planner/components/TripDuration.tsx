import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Quantity } from '../../../components/ui';
import type { TextVariant } from '../../../theme';
import {
  formatDuration,
  MINUTES_PER_HOUR,
} from '../../../utils/quantityFormat';

interface TripDurationProps {
  durationMin: number;
  variant: TextVariant;
}

export function TripDuration({
  durationMin,
  variant,
}: TripDurationProps): ReactElement {
  const { t } = useTranslation();

  return durationMin < MINUTES_PER_HOUR ? (
    <Quantity
      variant={variant}
      value={durationMin}
      unit={t('duration.minuteUnit')}
    />
  ) : (
    <Quantity variant={variant} value={formatDuration(durationMin)} />
  );
}
