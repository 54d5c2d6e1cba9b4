import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ListCard,
  ListRow,
  SectionHeader,
} from '../../../components/ui';
import { useHelpAction } from '../../../hooks/useHelpAction';
import { formatClockTime, formatLongDate } from '../../../utils/dateFormat';
import {
  buildGroupLabel,
  describeTicket,
  formatGroupTitle,
} from '../utils/ticketText';
import type { TicketGroup } from '../utils/walletSummary';
import { PRODUCT_ICONS } from './productIcons';

interface OtherDeviceTicketsProps {
  groups: TicketGroup[];
  transferBlockedUntil: string | null;
  onTransfer: () => void;
}

export function OtherDeviceTickets({
  groups,
  transferBlockedUntil,
  onTransfer,
}: OtherDeviceTicketsProps): ReactElement {
  const { t } = useTranslation('tickets');
  const helpAction = useHelpAction({ topic: 'transferLimit' });

  return (
    <>
      <SectionHeader title={t('transfer.section')} />
      <ListCard>
        {groups.map(group => (
          <ListRow
            key={group.ticket.id}
            icon={PRODUCT_ICONS[group.ticket.productType]}
            title={formatGroupTitle(group)}
            subtitle={describeTicket(group.ticket)}
            accessibilityLabel={buildGroupLabel(group)}
          />
        ))}
      </ListCard>
      {transferBlockedUntil ? (
        <Banner
          variant="warning"
          message={t('transfer.limitReached')}
          detail={t('transfer.nextTransfer', {
            date: formatLongDate(transferBlockedUntil),
            time: formatClockTime(transferBlockedUntil),
          })}
          action={helpAction}
        />
      ) : (
        <Button
          variant="tinted"
          icon={Smartphone}
          label={t('transfer.action')}
          onPress={onTransfer}
        />
      )}
    </>
  );
}
