import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../components/ui';
import {
  formatClockTime,
  formatLongDate,
  formatShortDate,
} from '../../../utils/dateFormat';
import type { ActivationDetails } from '../utils/ticketState';
import { formatTripNumber } from '../utils/ticketText';
import { PRODUCT_ICONS } from './productIcons';

export function ExpiredTicketCard({
  activation,
}: {
  activation: ActivationDetails;
}): ReactElement {
  const { t } = useTranslation('tickets');
  const { ticket, activatedAtMs } = activation;

  function describeUse(date: string, separator: string): string {
    const usedAt = t('expired.usedAt', {
      date,
      time: formatClockTime(activatedAtMs),
    });
    return [usedAt, formatTripNumber(activation)]
      .filter(Boolean)
      .join(separator);
  }

  return (
    <Card hasPadding={false}>
      <ListRow
        icon={PRODUCT_ICONS[ticket.productType]}
        title={ticket.productName}
        subtitle={describeUse(formatShortDate(activatedAtMs), ' · ')}
        accessibilityLabel={`${ticket.productName}, ${describeUse(formatLongDate(activatedAtMs), ', ')}`}
      />
    </Card>
  );
}
