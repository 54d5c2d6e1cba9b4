import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Screen } from '../../../components/layout';
import {
  ListCard,
  ListRow,
  SectionHeader,
  StateMessage,
} from '../../../components/ui';
import { PlaceList, type PlaceListProps } from '../components/PlaceList';
import { PlaceMatchList } from '../components/PlaceMatchList';
import { SearchField } from '../components/SearchField';
import type { PlaceMatches } from '../hooks/usePlaceMatches';

interface PlaceSearchViewProps extends Omit<PlaceListProps, 'places'> {
  title: string;
  text: string;
  matches: PlaceMatches;
  recentPlaces: Schemas['Place'][];
  /** Offers the current position while the field is empty. */
  currentPosition?: { isAvailable: boolean; onSelect: () => void };
  /** Listed above the recent places or the matches. */
  favouritePlaces?: ReactNode;
  /** Listed first while the field has text. */
  lineMatches?: ReactNode;
  onChangeText: (text: string) => void;
  /** Offers the map while the field is empty. */
  onChooseOnMap?: () => void;
  onClearRecentPlaces: () => void;
  onClose: () => void;
  /** Rendered above everything else. */
  children?: ReactNode;
}

export function PlaceSearchView({
  title,
  text,
  matches,
  recentPlaces,
  currentPosition,
  favouritePlaces,
  lineMatches,
  onChangeText,
  onChooseOnMap,
  onClearRecentPlaces,
  onClose,
  children,
  ...listProps
}: PlaceSearchViewProps): ReactElement {
  const { t } = useTranslation(['places', 'common']);

  const suggestions = (
    <>
      {(currentPosition || onChooseOnMap) && (
        <ListCard>
          {currentPosition && (
            <ListRow
              icon={currentPosition.isAvailable ? LocateFixed : LocateOff}
              tone={currentPosition.isAvailable ? 'accent' : 'neutral'}
              title={t('common:currentPosition')}
              subtitle={
                currentPosition.isAvailable ? null : t('position.unavailable')
              }
              onPress={currentPosition.onSelect}
            />
          )}
          {onChooseOnMap && (
            <ListRow
              icon={MapIcon}
              tone="accent"
              title={t('map.choose')}
              onPress={onChooseOnMap}
            />
          )}
        </ListCard>
      )}
      {favouritePlaces}
      {recentPlaces.length > 0 && (
        <>
          <SectionHeader
            title={t('recent.title')}
            action={{
              label: t('recent.clear'),
              accessibilityLabel: t('recent.clearLabel'),
              onPress: onClearRecentPlaces,
            }}
          />
          <PlaceList places={recentPlaces} {...listProps} />
        </>
      )}
      {recentPlaces.length === 0 && !favouritePlaces && (
        <StateMessage
          isCompact
          icon={MapPin}
          title={t('hint.title')}
          message={t('hint.message')}
        />
      )}
    </>
  );

  return (
    <Screen
      title={title}
      onClose={onClose}
      headerContent={<SearchField text={text} onChangeText={onChangeText} />}
    >
      {children}
      {lineMatches}
      {matches.status !== 'idle' && favouritePlaces}
      {matches.status === 'idle' ? (
        suggestions
      ) : (
        <PlaceMatchList
          matches={matches}
          hasOtherMatch={Boolean(favouritePlaces || lineMatches)}
          {...listProps}
        />
      )}
    </Screen>
  );
}
