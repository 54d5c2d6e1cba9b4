import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../../api/types';
import { LineBadge } from '../../../../components/transit';
import { ListCard, ListRow, SectionHeader } from '../../../../components/ui';
import { buildLineDraft, FavouriteStar } from '../../../favourites';
import { formatLineName } from '../../../stops';

interface StopLinesProps {
  lines: Schemas['Line'][];
  onOpenTimetable: (lineId: string) => void;
}

/** Each line of a stop once, with its star and its timetable. */
export function StopLines({
  lines,
  onOpenTimetable,
}: StopLinesProps): ReactElement {
  const { t } = useTranslation(['nearby', 'stops']);

  return (
    <>
      <SectionHeader title={t('sheet.lines')} />
      <ListCard>
        {lines.map(line => (
          <ListRow
            key={line.id}
            leading={<LineBadge line={line} size="large" />}
            title={
              line.longName ||
              t('stops:timetable.line', { line: line.shortName })
            }
            subtitle={t('stops:timetable.open')}
            accessibilityLabel={t('stops:timetable.spoken.open', {
              line: formatLineName(line, lines),
            })}
            accessory={<FavouriteStar draft={buildLineDraft(line)} />}
            onPress={() => onOpenTimetable(line.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
