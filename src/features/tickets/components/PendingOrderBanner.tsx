import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Banner } from '../../../components/ui';
import { formatItems } from '../utils/ticketText';

interface PendingOrderBannerProps {
  orders: Schemas['Order'][];
  onPress: () => void;
}

export function PendingOrderBanner({
  orders,
  onPress,
}: PendingOrderBannerProps): ReactElement | null {
  const { t } = useTranslation('tickets');

  if (orders.length === 0) {
    return null;
  }

  return (
    <Banner
      variant="warning"
      icon={Hourglass}
      message={t('wallet.pendingOrder')}
      detail={formatItems(orders.flatMap(order => order.items))}
      onPress={onPress}
    />
  );
}
