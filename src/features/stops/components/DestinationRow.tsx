import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineBadge } from '../../../components/transit';
import { Text } from '../../../components/ui';
import { getCountdownMin } from '../utils/departureRules';
import type { Destination } from '../utils/departureSummary';
import { DepartureLayout } from './DepartureLayout';
import { DepartureTime } from './DepartureTime';
import { PlatformText } from './PlatformText';

/** A line and its headsign, with the next departure and the minutes to the following one. */
export function DestinationRow({
  line,
  headsign,
  next,
  following,
}: Destination): ReactElement {
  const { t } = useTranslation('stops');

  return (
    <DepartureLayout
      badge={<LineBadge line={line} />}
      time={
        next ? (
          <DepartureTime
            departure={next}
            followingMin={following && getCountdownMin(following)}
          />
        ) : (
          <Text variant="secondary" color="foregroundMuted">
            {t('departure.unknown')}
          </Text>
        )
      }
    >
      <Headsign text={headsign} isCancelled={next?.isCancelled ?? false} />
      {next?.isPlatformChanged && <PlatformText departure={next} />}
    </DepartureLayout>
  );
}

interface HeadsignProps {
  text: string;
  isCancelled: boolean;
}

const Headsign = memo(({ text, isCancelled }: HeadsignProps): ReactElement => (
  <Text
    variant="label"
    weight="medium"
    color={isCancelled ? 'foregroundMuted' : 'foreground'}
    isStruckThrough={isCancelled}
  >
    {text}
  </Text>
));
