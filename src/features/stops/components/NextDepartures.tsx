import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Banner, Divider } from '../../../components/ui';
import { useDepartureClock } from '../hooks/useDepartureClock';
import { describeEmptyBoard } from '../utils/departureLabels';
import {
  listUpcomingDepartures,
  NEXT_DEPARTURE_COUNT,
  type DepartureBoard,
} from '../utils/departureRules';
import { DepartureRow } from './DepartureRow';

interface NextDeparturesProps {
  board: DepartureBoard;
  renderLineAccessory?: (line: Schemas['Line']) => ReactNode;
}

export function NextDepartures({
  board,
  renderLineAccessory,
}: NextDeparturesProps): ReactElement {
  const now = useDepartureClock();
  const departures = listUpcomingDepartures(board, now).slice(
    0,
    NEXT_DEPARTURE_COUNT,
  );

  if (departures.length === 0) {
    return <Banner variant="info" message={describeEmptyBoard(board)} />;
  }

  return (
    <View>
      {departures.map((departure, index) => (
        <Fragment key={departure.id}>
          {index > 0 && <Divider />}
          <DepartureRow
            departure={departure}
            accessory={renderLineAccessory?.(departure.line)}
          />
        </Fragment>
      ))}
    </View>
  );
}
