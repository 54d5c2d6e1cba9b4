import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Badge, Card, ListRow, Text } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { moment } from '../../../i18n/moment';
import { spacing, type Tone } from '../../../theme';
import { formatPrice } from '../../../utils/quantityFormat';
import { formatItems } from '../utils/ticketText';
import { PRODUCT_ICONS } from './productIcons';

const STATUS_TONES = {
  paid: 'success',
  pending: 'warning',
  failed: 'error',
  cancelled: 'neutral',
  refunded: 'accent',
  granted: 'success',
  unmatched: 'warning',
} satisfies Record<string, Tone>;

function getStatus(order: Schemas['Order']): keyof typeof STATUS_TONES {
  if (order.status === 'failed' && order.unmatchedPaymentRef) {
    return 'unmatched';
  }
  if (order.failureReason === 'cancelled') {
    return 'cancelled';
  }
  return order.isGranted && order.status === 'paid' ? 'granted' : order.status;
}

interface OrderCardProps {
  order: Schemas['Order'];
  onPress?: () => void;
}

export function OrderCard({ order, onPress }: OrderCardProps): ReactElement {
  const { t } = useTranslation('tickets');
  const isStacked = useIsLargeText();
  const status = getStatus(order);
  const statusLabel = t(`history.status.${status}`);
  const items = formatItems(order.items);
  const { totalCents, currency } = order.charge ?? order;
  const price = formatPrice(totalCents, currency);
  const partialRefund =
    status === 'paid' && order.refundedCents
      ? t('history.partialRefund', {
          amount: formatPrice(order.refundedCents, order.currency),
        })
      : null;
  const createdAt = moment(order.createdAt);

  const payment = (
    <View style={isStacked ? styles.stackedPayment : styles.payment}>
      <Text
        variant="rowTitle"
        isTabular
        color={status === 'paid' ? 'foreground' : 'foregroundMuted'}
      >
        {price}
      </Text>
      <Badge label={statusLabel} tone={STATUS_TONES[status]} />
    </View>
  );

  return (
    <Card hasPadding={false}>
      <ListRow
        icon={PRODUCT_ICONS[order.items[0].productType]}
        title={items}
        subtitle={createdAt.format('D MMM YYYY, HH:mm')}
        accessibilityLabel={[
          items,
          price,
          statusLabel,
          partialRefund,
          createdAt.format('D MMMM YYYY, HH:mm'),
        ]
          .filter(Boolean)
          .join(', ')}
        trailing={isStacked ? null : payment}
        onPress={onPress}
      >
        {partialRefund && <Text variant="secondary">{partialRefund}</Text>}
        {isStacked && payment}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  payment: { alignItems: 'flex-end', gap: spacing.xs },
  stackedPayment: { alignItems: 'flex-start', gap: spacing.xs },
});
