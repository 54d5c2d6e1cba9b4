import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import {
  MapScreen,
  SheetCollapser,
  SheetScrollView,
} from '../../../components/layout';
import { IconButton } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsScreenReaderEnabled } from '../../../hooks/useIsScreenReaderEnabled';
import type { NamedCoordinate } from '../../../types/geometry';
import { AreaSearchButton } from '../components/AreaSearchButton';
import { ListHeader } from '../components/list/ListHeader';
import { NearbyList } from '../components/list/NearbyList';
import { LocationPrompt } from '../components/LocationPrompt';
import { PoiSheet } from '../components/sheets/PoiSheet';
import { StopSheet } from '../components/sheets/StopSheet';
import { TypeFilterBar } from '../components/TypeFilterBar';
import type { AreaSearch } from '../hooks/useAreaSearch';
import { useNearbyMap } from '../hooks/useNearbyMap';
import type { NearbyResults } from '../hooks/useNearbyResults';
import type { PannedCenter } from '../hooks/usePannedCenter';
import type { Selection } from '../hooks/useSelection';
import type { TypeFilter } from '../hooks/useTypeFilter';
import type { NearbyItem } from '../utils/nearbyItems';
import type { NearbyType } from '../utils/nearbyTypes';
import { getSheetHeightRatio } from './NearbyScreen.styles';

interface NearbyScreenViewProps extends PannedCenter {
  search: AreaSearch;
  filter: TypeFilter;
  results: NearbyResults;
  selection: Selection | null;
  /** Null closes the sheet. */
  onSelectItem: (item: NearbyItem | null) => void;
  onToggleType: (type: NearbyType) => void;
  onShowAllTypes: () => void;
  onSearch: () => void;
  onOpenTimetable: (stopId: string, lineId?: string) => void;
  onBook: (stationId: string) => void;
  onOpenOperator: (operator: Schemas['Operator']) => void;
  onGo: (destination: NamedCoordinate) => void;
}

export function NearbyScreenView({
  search,
  filter,
  results,
  selection,
  pannedCenter,
  onCameraMove,
  onSelectItem,
  onToggleType,
  onShowAllTypes,
  onSearch,
  ...sheetCallbacks
}: NearbyScreenViewProps): ReactElement {
  const { t } = useTranslation('nearby');
  const isLargeText = useIsLargeText();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const selectedPoint =
    selection?.kind === 'stop' ? selection.board?.stop : selection?.poi;
  const map = useNearbyMap({
    search,
    items: results.items,
    selectedPoint,
    onSelectItem,
  });
  const hasList = search.area !== null || search.isLocating;

  if (!hasList && !selection) {
    return (
      <LocationPrompt
        isPermissionBlocked={search.isPermissionBlocked}
        onSearch={onSearch}
        onLocate={search.centerOnPosition}
      />
    );
  }

  const isEmpty = results.items.length === 0 && !results.isLoading;
  // A screen reader reaches the heading first, so the filters then follow it.
  const filterBar = <TypeFilterBar filter={filter} onToggle={onToggleType} />;
  const topBar = (
    <>
      {filterBar}
      {pannedCenter && (
        <AreaSearchButton
          onPress={() =>
            search.setSearchedPlace({
              ...pannedCenter,
              name: t('chosenArea'),
              locality: null,
            })
          }
        />
      )}
    </>
  );
  const sheetProps = {
    ...sheetCallbacks,
    area: search.area,
    onClose: () => onSelectItem(null),
  };
  const detail = selection && {
    sheetHeightRatio: getSheetHeightRatio(
      selection.kind === 'stop' ? 'stop' : selection.poi.type,
      isLargeText,
    ),
    onClose: sheetProps.onClose,
    content: (
      <SheetScrollView key={selectedPoint?.id}>
        <SheetCollapser />
        {selection.kind === 'stop' ? (
          <StopSheet {...sheetProps} selection={selection} />
        ) : (
          <PoiSheet {...sheetProps} selection={selection} results={results} />
        )}
      </SheetScrollView>
    ),
  };

  return (
    <MapScreen
      map={{ ...map, onCameraMove }}
      detail={detail}
      sheetHeightRatio={getSheetHeightRatio(
        isEmpty ? 'emptyList' : 'list',
        isLargeText,
      )}
      background="screenBackground"
      topBar={!isScreenReaderEnabled && topBar}
      mapAction={
        <IconButton
          icon={LocateFixed}
          variant="floating"
          accessibilityLabel={t('location.recenter')}
          onPress={search.centerOnPosition}
        />
      }
    >
      {hasList && (
        <>
          <ListHeader search={search} results={results} onSearch={onSearch} />
          {isScreenReaderEnabled && filterBar}
          <NearbyList
            search={search}
            filter={filter}
            results={results}
            onSelectItem={onSelectItem}
            onShowAllTypes={onShowAllTypes}
            onSearch={onSearch}
          />
        </>
      )}
    </MapScreen>
  );
}
