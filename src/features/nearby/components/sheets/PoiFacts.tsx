import Bike from 'lucide-react-native/icons/bike';
import CarFront from 'lucide-react-native/icons/car-front';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../../api/types';
import { ListCard, ListRow } from '../../../../components/ui';
import { formatDistance } from '../../../../utils/quantityFormat';

interface PoiFactsProps {
  poi: Schemas['Poi'];
  /** False when the sheet lists several cars, each with its own model and range. */
  hasVehicleFacts: boolean;
}

/** One row for each field that the source of `poi` provides. */
export function PoiFacts({
  poi,
  hasVehicleFacts,
}: PoiFactsProps): ReactElement | null {
  const { t } = useTranslation('nearby');
  const {
    type,
    name,
    address,
    capacity,
    rangeMeters,
    returnStationName,
    operator,
  } = poi;

  const facts = [
    { icon: MapPin, label: t('facts.address'), value: address },
    {
      icon: CarFront,
      label: t('facts.vehicle'),
      value: hasVehicleFacts && type === 'sharedCar' && name,
    },
    {
      icon: Gauge,
      label: t('facts.range'),
      value:
        hasVehicleFacts && rangeMeters !== null && formatDistance(rangeMeters),
    },
    {
      icon: Undo2,
      label: t('facts.roundTrip'),
      value:
        returnStationName &&
        t('facts.returnTo', { station: returnStationName }),
    },
    {
      icon: Bike,
      label: t('facts.capacity'),
      value: capacity !== null && t('poi.spaces', { count: capacity }),
    },
    {
      icon: Bike,
      label: t('facts.operator'),
      value: type === 'bikeStation' && operator?.name,
    },
  ];
  const rows = facts.flatMap(({ icon, label, value }) =>
    value ? (
      <ListRow
        key={label}
        icon={icon}
        title={value}
        subtitle={label}
        accessibilityLabel={`${label}, ${value}`}
      />
    ) : (
      []
    ),
  );

  return rows.length > 0 ? <ListCard>{rows}</ListCard> : null;
}
