import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../../components/ui';
import { formatDistance } from '../../../../utils/quantityFormat';
import type { AreaSearch } from '../../hooks/useAreaSearch';
import type { TypeFilter } from '../../hooks/useTypeFilter';
import type { NearbyType } from '../../utils/nearbyTypes';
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
  unavailableTypes,
}: EmptyResultsProps & { unavailableTypes: NearbyType[] }): ReactElement {
  const { t } = useTranslation('nearby');
  const { offeredTypes, selectedTypes } = filter;
  const showAllAction = { label: t('empty.showAll'), onPress: onShowAllTypes };
  const secondaryAction =
    selectedTypes.length < offeredTypes.length ? showAllAction : undefined;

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
  if (unavailableTypes.length === selectedTypes.length) {
    return (
      <StateMessage
        isCompact
        icon={CloudOff}
        title={t('empty.unavailableTitle')}
        message={t('empty.unavailableMessage')}
        action={secondaryAction}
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
      secondaryAction={secondaryAction}
    />
  );
}
