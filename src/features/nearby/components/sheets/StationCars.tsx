import CarFront from 'lucide-react-native/icons/car-front';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../../api/types';
import { Icon, ListCard, ListRow } from '../../../../components/ui';
import { getOperatorUrl } from '../../../../utils/operatorUrl';
import {
  formatDistance,
  formatSpokenDistance,
} from '../../../../utils/quantityFormat';
import { joinPhrases } from '../../../../utils/textJoin';

interface StationCarsProps {
  cars: Schemas['Poi'][];
  onOpenOperator: (operator: Schemas['Operator']) => void;
}

/** A row for each car, because an operator's link can lead to one vehicle. */
export function StationCars({
  cars,
  onOpenOperator,
}: StationCarsProps): ReactElement {
  const { t } = useTranslation('nearby');

  function formatRange(
    { rangeMeters }: Schemas['Poi'],
    formatMeters = formatDistance,
  ): string | undefined {
    return rangeMeters === null
      ? undefined
      : t('poi.range', { distance: formatMeters(rangeMeters) });
  }

  return (
    <ListCard>
      {cars.map(car => {
        const operator =
          car.operator && getOperatorUrl(car.operator) ? car.operator : null;

        return (
          <ListRow
            key={car.id}
            icon={CarFront}
            tone="warning"
            title={car.name}
            subtitle={formatRange(car)}
            accessibilityLabel={joinPhrases([
              car.name,
              formatRange(car, formatSpokenDistance),
              operator && t('sheet.openOperator', { operator: operator.name }),
            ])}
            trailing={operator && <Icon icon={ExternalLink} color="accent" />}
            onPress={operator ? () => onOpenOperator(operator) : undefined}
          />
        );
      })}
    </ListCard>
  );
}
