import { Fragment, memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { LineBadge } from '../../../components/transit';
import {
  Banner,
  DataAgeCaption,
  Divider,
  ListCard,
  ListRow,
  SectionHeader,
} from '../../../components/ui';
import { areDeeplyEqual } from '../../../utils/deepEquality';
import { useDepartureClock } from '../hooks/useDepartureClock';
import { describeEmptyBoard } from '../utils/departureLabels';
import {
  listUpcomingDepartures,
  NEXT_DEPARTURE_COUNT,
  type DepartureBoard,
} from '../utils/departureRules';
import { listOtherLines } from '../utils/departureSummary';
import { DepartureRow } from './DepartureRow';

interface LineControls {
  renderLineAccessory: (line: Schemas['Line']) => ReactNode;
  onOpenTimetable: (lineId: string) => void;
}

const MemoizedOtherLines = memo(OtherLines, areDeeplyEqual);

/** The next departures, then the stop's other lines, so that every line has its accessory at any hour. */
export function NextDepartures({
  board,
  ...controls
}: LineControls & { board: DepartureBoard }): ReactElement {
  const now = useDepartureClock();
  const departures = listUpcomingDepartures(board, now).slice(
    0,
    NEXT_DEPARTURE_COUNT,
  );
  const otherLines = listOtherLines(board.stop, departures);

  return (
    <>
      <View>
        {departures.length === 0 && (
          <Banner variant="info" message={describeEmptyBoard(board)} />
        )}
        {departures.map((departure, index) => (
          <Fragment key={departure.id}>
            {index > 0 && <Divider />}
            <DepartureRow
              departure={departure}
              renderAccessory={controls.renderLineAccessory}
            />
          </Fragment>
        ))}
      </View>
      <DataAgeCaption updatedAt={board.updatedAtMs} />
      {otherLines.length > 0 && (
        <MemoizedOtherLines lines={otherLines} {...controls} />
      )}
    </>
  );
}

function OtherLines({
  lines,
  renderLineAccessory,
  onOpenTimetable,
}: LineControls & { lines: Schemas['Line'][] }): ReactElement {
  const { t } = useTranslation('stops');

  return (
    <>
      <SectionHeader title={t('otherLinesTitle')} />
      <ListCard>
        {lines.map(line => (
          <ListRow
            key={line.id}
            leading={<LineBadge line={line} size="large" />}
            title={
              line.longName || t('timetable.line', { line: line.shortName })
            }
            subtitle={t('timetable.open')}
            accessibilityLabel={t('timetable.spoken.open', {
              line: line.shortName,
            })}
            accessory={renderLineAccessory(line)}
            onPress={() => onOpenTimetable(line.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
