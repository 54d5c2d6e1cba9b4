import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import { ModalSheet } from '../../../components/modals';
import { Button, Card, Text } from '../../../components/ui';
import { useHelpAction } from '../../../hooks/useHelpAction';
import { useLinks } from '../../../hooks/useLinks';
import { spacing } from '../../../theme';
import { OrderCard } from './OrderCard';

interface OrderSheetProps {
  order: Schemas['Order'];
  onClose: () => void;
}

/** Shows the order's id, which the operator needs for a refund. */
export function OrderSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { shareText } = useLinks();
  const helpAction = useHelpAction(
    order.unmatchedPaymentRef
      ? {
          topic: 'payment',
          reference: { type: 'payment', value: order.unmatchedPaymentRef },
        }
      : {
          topic: 'order',
          reference: { type: 'order', value: order.id },
        },
  );

  return (
    <ModalSheet title={t('history.order')} onClose={onClose}>
      <OrderCard order={order} />
      <Card style={styles.reference}>
        <Text variant="caption" color="foregroundMuted">
          {t('history.reference')}
        </Text>
        <Text selectable variant="label">
          {order.id}
        </Text>
        <Text variant="secondary" color="foregroundMuted">
          {t('history.referenceHint')}
        </Text>
      </Card>
      <Button
        variant="tinted"
        icon={Share}
        label={t('history.shareReference')}
        onPress={() => shareText(order.id)}
      />
      <Button variant="text" {...helpAction} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  reference: { gap: spacing.xs },
});
