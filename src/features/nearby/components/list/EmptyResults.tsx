import ListFilter from 'lucide-react-native/icons/list-filter';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../../components/ui';
import { formatDistance } from '../../../../utils/quantityFormat';
import type { AreaSearch } from '../../hooks/useAreaSearch';
import type { TypeFilter } from '../../hooks/useTypeFilter';
import { getWiderRadius } from '../../utils/searchArea';

export interface EmptyResultsProps {
  search: AreaSearch;
  filter: TypeFilter;
  onShowAllTypes: () => void;
  onSearch: () => void;
}

export function EmptyResults({
  search,
  filter,
  onShowAllTypes,
  onSearch,
}: EmptyResultsProps): ReactElement {
  const { t } = useTranslation('nearby');
  const { offeredTypes, selectedTypes } = filter;
  const showAllAction = { label: t('empty.showAll'), onPress: onShowAllTypes };

  if (selectedTypes.length === 0) {
    return (
      <StateMessage
        isCompact
        icon={ListFilter}
        title={t('empty.noFilterTitle')}
        message={t('empty.noFilterMessage')}
        action={showAllAction}
      />
    );
  }

  const widerRadiusMeters = getWiderRadius(search.radiusMeters);
  const action = widerRadiusMeters
    ? {
        label: t('empty.widen', {
          distance: formatDistance(widerRadiusMeters),
        }),
        onPress: () => search.setRadiusMeters(widerRadiusMeters),
      }
    : { label: t('empty.searchElsewhere'), onPress: onSearch };

  return (
    <StateMessage
      isCompact
      icon={Radar}
      title={t('empty.title', {
        distance: formatDistance(search.radiusMeters),
      })}
      message={t(
        widerRadiusMeters ? 'empty.widenMessage' : 'empty.searchMessage',
      )}
      action={action}
      secondaryAction={
        selectedTypes.length < offeredTypes.length ? showAllAction : undefined
      }
    />
  );
}
