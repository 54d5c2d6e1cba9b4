import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import {
  AnnouncedBanner,
  Button,
  categorizeError,
  getErrorVariant,
  LabelledGroup,
  Text,
} from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme';
import { formatPrice } from '../../../utils/quantityFormat';
import type { PurchaseState } from '../utils/purchaseState';
import { formatItems } from '../utils/ticketText';

interface CheckoutFooterProps {
  product: Schemas['Product'];
  quantity: number;
  purchase: PurchaseState;
  onPay: (productId: string) => void;
}

export function CheckoutFooter({
  product,
  quantity,
  purchase,
  onPay,
}: CheckoutFooterProps): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const isLargeText = useIsLargeText();
  const items = formatItems([{ productName: product.name, qty: quantity }]);
  const price = formatPrice(product.priceCents * quantity, product.currency);

  return (
    <>
      {purchase.status === 'cancelled' && (
        <AnnouncedBanner
          variant="info"
          message={t('buy.cancelled')}
          detail={t('buy.notCharged')}
        />
      )}
      {purchase.status === 'error' && (
        <AnnouncedBanner
          variant={getErrorVariant(purchase.error)}
          message={t(`common:errors.${categorizeError(purchase.error)}.title`)}
          detail={t('buy.notCharged')}
        />
      )}
      {/* With large text the footer would cover the form, and the button repeats the total. */}
      {!isLargeText && (
        <LabelledGroup
          accessibilityLabel={t('buy.total', { items, price })}
          style={styles.total}
        >
          <Text color="foregroundMuted" style={styles.items}>
            {items}
          </Text>
          <Text variant="sheetTitle" isTabular>
            {price}
          </Text>
        </LabelledGroup>
      )}
      <Button
        icon={Lock}
        label={t('buy.pay', { price })}
        isLoading={purchase.status === 'paying'}
        onPress={() => onPay(product.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  items: { flex: 1 },
});
