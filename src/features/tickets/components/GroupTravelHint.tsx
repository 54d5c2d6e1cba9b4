import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Banner } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

interface GroupTravelHintProps {
  product: Schemas['Product'];
  products: Schemas['Product'][];
  quantity: number;
  onChooseGroupProduct: (productId: string) => void;
}

/** Says how many travellers `product` carries at once. It becomes a warning from a quantity of 2. */
export function GroupTravelHint({
  product,
  products,
  quantity,
  onChooseGroupProduct,
}: GroupTravelHintProps): ReactElement {
  const { t } = useTranslation('tickets');
  const groupProduct = products.find(({ trips }) => trips > 1);
  const isForOneTraveller = product.trips === 1;
  const isWarning = isForOneTraveller && quantity > 1;
  const message = isForOneTraveller
    ? t('buy.group.oneAtATime', { name: product.name })
    : t('buy.group.shared');

  useAnnouncement(isWarning ? message : null);

  if (!isForOneTraveller) {
    return (
      <Banner
        variant="info"
        icon={Users}
        message={message}
        detail={t('buy.group.sharedDetail')}
      />
    );
  }
  return (
    <Banner
      variant={isWarning ? 'warning' : 'info'}
      icon={Users}
      message={message}
      detail={
        groupProduct
          ? t('buy.group.suggestion', { name: groupProduct.name })
          : t('buy.group.ownAccount')
      }
      onPress={groupProduct && (() => onChooseGroupProduct(groupProduct.id))}
    />
  );
}
