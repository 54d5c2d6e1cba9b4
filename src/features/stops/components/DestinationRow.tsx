import { memo, type ReactElement } from 'react';
import { LineBadge } from '../../../components/transit';
import { Text } from '../../../components/ui';
import { getCountdownMin } from '../utils/departureRules';
import type { Destination } from '../utils/departureSummary';
import { DepartureLayout } from './DepartureLayout';
import { DepartureTime } from './DepartureTime';

/** A line and its headsign, with the next departure and the minutes to the following one. */
export function DestinationRow({ next, following }: Destination): ReactElement {
  return (
    <DepartureLayout
      badge={<LineBadge line={next.line} />}
      time={
        <DepartureTime
          departure={next}
          followingMin={following && getCountdownMin(following)}
        />
      }
    >
      <Headsign text={next.headsign} isCancelled={next.isCancelled} />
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
