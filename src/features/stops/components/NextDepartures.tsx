import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Banner,
  Divider,
  ListSkeleton,
  SkeletonBlock,
} from '../../../components/ui';
import { useDepartureClock } from '../hooks/useDepartureClock';
import { useTripOpener } from '../hooks/useTripOpener';
import { describeEmptyBoard, describeGap } from '../utils/boardLabels';
import {
  isCoverageExpired,
  type DepartureBoard,
} from '../utils/departureBoard';
import type { UpcomingDeparture } from '../utils/departureRules';
import {
  listNextDepartures,
  NEXT_DEPARTURE_COUNT,
} from '../utils/nextDepartures';
import { DepartureRow } from './DepartureRow';

const GAP_PLACEHOLDER_HEIGHT = 44;

interface NextDeparturesProps {
  board: DepartureBoard;
  /** While true, a placeholder stands for the departures that `board` lacks. */
  isFetching: boolean;
}

/** The next departures, with a notice at the point from which some may be missing. */
export function NextDepartures({
  board,
  isFetching,
}: NextDeparturesProps): ReactElement {
  const now = useDepartureClock();
  const { departures, gap } = listNextDepartures(board, now);

  if (departures.length === 0) {
    return isFetching && isCoverageExpired(board, now) ? (
      <ListSkeleton rowCount={NEXT_DEPARTURE_COUNT} />
    ) : (
      <Banner variant="info" message={describeEmptyBoard(board, now)} />
    );
  }
  if (!gap) {
    return <DepartureRows stop={board.stop} departures={departures} />;
  }
  return (
    <View>
      <DepartureRows
        stop={board.stop}
        departures={departures.slice(0, gap.index)}
      />
      {isFetching && gap.index > 0 ? (
        <SkeletonBlock height={GAP_PLACEHOLDER_HEIGHT} />
      ) : (
        <Banner variant="info" message={describeGap(gap, board.stop)} />
      )}
      <DepartureRows
        stop={board.stop}
        departures={departures.slice(gap.index)}
      />
    </View>
  );
}

function DepartureRows({
  stop,
  departures,
}: {
  stop: DepartureBoard['stop'];
  departures: UpcomingDeparture[];
}): ReactElement {
  const openTrip = useTripOpener(stop);

  return (
    <View>
      {departures.map((departure, index) => (
        <Fragment key={departure.id}>
          {index > 0 && <Divider />}
          <DepartureRow
            departure={departure}
            onPress={() => openTrip(departure)}
          />
        </Fragment>
      ))}
    </View>
  );
}
