import Bike from 'lucide-react-native/icons/bike';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../../api/types';
import { Banner, Text } from '../../../../components/ui';
import type { NamedCoordinate } from '../../../../types/geometry';
import { getOperatorUrl } from '../../../../utils/operatorUrl';
import { joinDetails, joinPhrases } from '../../../../utils/textJoin';
import { StaleDataBanner } from '../../../stops';
import type { NearbyResults } from '../../hooks/useNearbyResults';
import type { PoiSelection } from '../../hooks/useSelection';
import {
  formatSpokenWalk,
  formatWalk,
  getPoiTitle,
  getPoiTypeName,
} from '../../utils/nearbyLabels';
import {
  getWalkableDistanceMeters,
  type SearchArea,
} from '../../utils/searchArea';
import { BikeAvailability } from './BikeAvailability';
import { OpeningHoursCard } from './OpeningHoursCard';
import { PoiFacts } from './PoiFacts';
import { SheetAction, SheetActions } from './SheetActions';
import { SheetHeader } from './SheetHeader';
import { StationCars } from './StationCars';

interface PoiSheetProps {
  selection: PoiSelection;
  area: SearchArea | null;
  results: Pick<NearbyResults, 'error' | 'updatedAtMs'>;
  onBook: (stationId: string) => void;
  onOpenOperator: (operator: Schemas['Operator']) => void;
  onGo: (destination: NamedCoordinate) => void;
  onClose: () => void;
}

export function PoiSheet({
  selection: { poi, cars, availability },
  area,
  results,
  onBook,
  onOpenOperator,
  onGo,
  onClose,
}: PoiSheetProps): ReactElement {
  const { t } = useTranslation('nearby');
  const { id, type, lat, lon, address, operator } = poi;
  const title = getPoiTitle(poi, cars);
  const typeName = getPoiTypeName(poi);
  const isAvailable = availability === 'available';
  const isCarStation = cars.length > 1;
  const distanceMeters = getWalkableDistanceMeters(area, poi);

  function renderMainAction(): ReactElement | null {
    if (type === 'bikeStation') {
      return (
        <SheetAction
          icon={Bike}
          label={t('sheet.book')}
          isDisabled={!isAvailable || !poi.bikesAvailable}
          onPress={() => onBook(id)}
        />
      );
    }
    if (!isCarStation && operator && getOperatorUrl(operator)) {
      return (
        <SheetAction
          icon={ExternalLink}
          label={t('sheet.openOperator', { operator: operator.name })}
          onPress={() => onOpenOperator(operator)}
        />
      );
    }
    return null;
  }

  return (
    <>
      <SheetHeader title={title} onClose={onClose}>
        <Text
          variant="secondary"
          color="foregroundMuted"
          accessibilityLabel={joinPhrases([
            typeName,
            distanceMeters !== null && formatSpokenWalk(distanceMeters),
          ])}
        >
          {joinDetails([
            typeName,
            distanceMeters !== null && formatWalk(distanceMeters),
          ])}
        </Text>
      </SheetHeader>
      <SheetActions
        onGo={() => onGo({ name: title, locality: address, lat, lon })}
      >
        {renderMainAction()}
      </SheetActions>
      <StaleDataBanner
        error={results.error}
        updatedAtMs={results.updatedAtMs}
      />
      {!isAvailable && (
        <Banner
          variant="warning"
          message={t(`sheet.availability.${availability}`)}
        />
      )}
      {type === 'bikeStation' && isAvailable && (
        <BikeAvailability station={poi} />
      )}
      {type === 'outlet' && <OpeningHoursCard source={poi.openingHours} />}
      {isCarStation && isAvailable && (
        <StationCars cars={cars} onOpenOperator={onOpenOperator} />
      )}
      <PoiFacts poi={poi} hasVehicleFacts={!isCarStation} />
    </>
  );
}
