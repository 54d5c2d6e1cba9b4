import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeader } from '../../../../components/ui';
import { getEndpointName } from '../../../../utils/endpoints';
import type { Journey } from '../../types';

interface RecentSearchesProps {
  searches: Journey[];
  onSelect: (journey: Journey) => void;
  onClear: () => void;
}

export function RecentSearches({
  searches,
  onSelect,
  onClear,
}: RecentSearchesProps): ReactElement {
  const { t } = useTranslation('planner');

  function getSubtitle({ origin, destination }: Journey): string | null {
    if (origin.kind === 'place') {
      return t('recent.from', { name: origin.name });
    }
    return destination.kind === 'place' ? destination.locality : null;
  }

  return (
    <>
      <SectionHeader
        title={t('recent.title')}
        action={{
          label: t('recent.clear'),
          accessibilityLabel: t('recent.clearLabel'),
          onPress: onClear,
        }}
      />
      <ListCard>
        {searches.map((search, searchIndex) => (
          <ListRow
            key={searchIndex}
            icon={RotateCcwClock}
            title={getEndpointName(search.destination)}
            subtitle={getSubtitle(search)}
            onPress={() => onSelect(search)}
          />
        ))}
      </ListCard>
    </>
  );
}
