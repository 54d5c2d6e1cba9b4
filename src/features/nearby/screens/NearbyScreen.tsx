import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinks } from '../../../hooks/useLinks';
import type { Endpoint, NamedCoordinate } from '../../../types/geometry';
import type { HomeTabScreenProps } from '../../../types/navigation';
import { CURRENT_POSITION, toEndpoint } from '../../../utils/endpoints';
import { PlaceSearchModal } from '../../places';
import { useAreaSearch } from '../hooks/useAreaSearch';
import { useNearbyResults } from '../hooks/useNearbyResults';
import { usePannedCenter } from '../hooks/usePannedCenter';
import { useSelection } from '../hooks/useSelection';
import { useTypeFilter } from '../hooks/useTypeFilter';
import { showAllTypes, toggleType } from '../store/filters';
import { NearbyScreenView } from './NearbyScreen.view';

export function NearbyScreen({
  route,
  navigation,
}: HomeTabScreenProps<'Nearby'>): ReactElement {
  const { t } = useTranslation('nearby');
  const { openOperator } = useLinks();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const search = useAreaSearch();
  const pan = usePannedCenter(search);
  const filter = useTypeFilter();
  // The sheet of a point of interest is not counted, because it shows the list's data.
  const isListCovered = isSearchOpen || route.params?.stopId !== undefined;
  const results = useNearbyResults(
    search.area,
    filter.selectedTypes,
    isListCovered,
  );
  const { selection, selectItem } = useSelection(
    { route, navigation },
    search.area,
    results,
  );

  function centerOnEndpoint(endpoint: Endpoint): void {
    search.setSearchedPlace(endpoint.kind === 'place' ? endpoint : null);
    setIsSearchOpen(false);
  }

  function planTripTo(destination: NamedCoordinate): void {
    navigation.navigate('PlanTab', {
      screen: 'Plan',
      params: {
        origin: CURRENT_POSITION,
        destination: toEndpoint(destination),
      },
      pop: true,
    });
  }

  return (
    <>
      <NearbyScreenView
        {...pan}
        search={search}
        filter={filter}
        results={results}
        selection={selection}
        onSelectItem={selectItem}
        onToggleType={toggleType}
        onShowAllTypes={showAllTypes}
        onSearch={() => setIsSearchOpen(true)}
        onOpenTimetable={(stopId, lineId) =>
          navigation.navigate('StopTimetable', { stopId, lineId })
        }
        onBook={stationId => navigation.navigate('BikeBooking', { stationId })}
        onOpenOperator={openOperator}
        onGo={planTripTo}
      />
      {isSearchOpen && (
        <PlaceSearchModal
          title={t('searchTitle')}
          hasCurrentPosition
          onSelect={centerOnEndpoint}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </>
  );
}
