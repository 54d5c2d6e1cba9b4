import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineBadge } from '../../../components/transit';
import { ListCard, ListRow } from '../../../components/ui';
import type { Line } from '../types';

interface LineMatchListProps {
  lines: Line[];
  onSelect: (line: Line) => void;
}

export function LineMatchList({
  lines,
  onSelect,
}: LineMatchListProps): ReactElement {
  const { t } = useTranslation('lines');

  return (
    <ListCard>
      {lines.map(line => (
        <ListRow
          key={line.id}
          leading={<LineBadge line={line} size="large" />}
          title={t('name', { line: line.shortName })}
          subtitle={line.longName}
          onPress={() => onSelect(line)}
        />
      ))}
    </ListCard>
  );
}
