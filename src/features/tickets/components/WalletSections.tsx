import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Entrance, SectionHeader, StateMessage } from '../../../components/ui';
import { getActivationKey } from '../utils/ticketState';
import type { WalletSummary } from '../utils/walletSummary';
import { ActiveTicketCard } from './ActiveTicketCard';
import { ExpiredTicketCard } from './ExpiredTicketCard';
import { OtherDeviceTickets } from './OtherDeviceTickets';
import { UnusedTicketCard } from './UnusedTicketCard';

const EXPIRED_PREVIEW_COUNT = 2;

export interface WalletSectionsProps {
  summary: WalletSummary;
  transferBlockedUntil: string | null;
  onOpenTicket: (ticketId: string) => void;
  onOpenExpired: () => void;
  onTransfer: () => void;
}

export function WalletSections({
  summary,
  transferBlockedUntil,
  onOpenTicket,
  onOpenExpired,
  onTransfer,
}: WalletSectionsProps): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const { active, unused, onOtherDevices, expired } = summary;
  const hasOnlyExpired =
    active.length + unused.length + onOtherDevices.length === 0;

  return (
    <>
      {active.map(activation => (
        <Entrance key={activation.ticketId}>
          <ActiveTicketCard activation={activation} onPress={onOpenTicket} />
        </Entrance>
      ))}

      {unused.length > 0 && <SectionHeader title={t('wallet.unused')} />}
      {unused.map((group, groupIndex) => (
        <Entrance key={group.ticket.id} index={groupIndex}>
          <UnusedTicketCard group={group} onPress={onOpenTicket} />
        </Entrance>
      ))}

      {onOtherDevices.length > 0 && (
        <OtherDeviceTickets
          groups={onOtherDevices}
          transferBlockedUntil={transferBlockedUntil}
          onTransfer={onTransfer}
        />
      )}

      {hasOnlyExpired && (
        <StateMessage
          isCompact
          icon={Ticket}
          title={t('wallet.usedUpTitle')}
          message={t('wallet.emptyMessage')}
        />
      )}

      {expired.length > 0 && (
        <SectionHeader
          title={t('wallet.expired')}
          action={{
            label: t('common:actions.seeAll'),
            accessibilityLabel: t('wallet.seeAllExpired'),
            onPress: onOpenExpired,
          }}
        />
      )}
      {expired.slice(0, EXPIRED_PREVIEW_COUNT).map(activation => (
        <ExpiredTicketCard
          key={getActivationKey(activation)}
          activation={activation}
        />
      ))}
    </>
  );
}
