import Bike from 'lucide-react-native/icons/bike';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/ui';
import { useLinks } from '../../../../hooks/useLinks';
import {
  getOperatorUrl,
  PHONE_URL_PREFIX,
} from '../../../../utils/operatorUrl';
import type { Leg } from '../../types';

interface LegActionProps {
  leg: Leg;
  onBookBike: (stationId: string) => void;
}

/** Books a bike, or opens the operator of a leg that the app sells no ticket for. */
export function LegAction({
  leg,
  onBookBike,
}: LegActionProps): ReactElement | null {
  const { t } = useTranslation('planner');
  const { openOperator } = useLinks();
  const { operator } = leg;
  const stationId = leg.from.poiId;

  if (stationId && leg.rental?.bikesAvailable) {
    return (
      <Button
        isCompact
        variant="tinted"
        icon={Bike}
        label={t('leg.bookBike')}
        onPress={() => onBookBike(stationId)}
      />
    );
  }

  const url = operator && getOperatorUrl(operator);

  if (!operator || !url || leg.fare.productId !== null) {
    return null;
  }

  const isCall = url.startsWith(PHONE_URL_PREFIX);

  return (
    <Button
      isCompact
      variant="tinted"
      icon={isCall ? Phone : ExternalLink}
      label={t(isCall ? 'leg.callOperator' : 'leg.openOperator', {
        name: operator.name,
      })}
      onPress={() => openOperator(operator)}
    />
  );
}
