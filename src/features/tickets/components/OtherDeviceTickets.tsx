import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Button,
  ListCard,
  ListRow,
  SectionHeader,
} from '../../../components/ui';
import { useHelpAction } from '../../../hooks/useHelpAction';
import { getCurrentTimeMs } from '../../../store/clock';
import { formatClockTime, formatLongDate } from '../../../utils/dateFormat';
import {
  joinDetails,
  joinPhrases,
  joinSentences,
} from '../../../utils/textJoin';
import {
  buildGroupLabel,
  describeTicket,
  formatActiveTitle,
  formatGroupTitle,
  formatUntil,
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
          <OtherDeviceRow key={group.ticket.id} group={group} />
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

function OtherDeviceRow({ group }: { group: TicketGroup }): ReactElement {
  const { t } = useTranslation('tickets');
  const { ticket, active } = group;
  const icon = PRODUCT_ICONS[ticket.productType];

  if (!active) {
    return (
      <ListRow
        icon={icon}
        title={formatGroupTitle(group)}
        subtitle={describeTicket(ticket)}
        accessibilityLabel={buildGroupLabel(group)}
      />
    );
  }

  const nowMs = getCurrentTimeMs();
  const tripsLeft = ticket.trips > 1 && describeTicket(ticket);

  return (
    <ListRow
      icon={icon}
      tone="success"
      title={formatActiveTitle(active)}
      subtitle={joinDetails([
        formatUntil(active.expiresAtMs, nowMs),
        tripsLeft,
      ])}
      accessibilityLabel={joinSentences([
        t('transfer.activeLabel', {
          name: formatActiveTitle(active, joinPhrases),
        }),
        formatUntil(active.expiresAtMs, nowMs, formatLongDate),
        tripsLeft,
      ])}
      trailing={<Badge label={t('active.badge')} tone="success" />}
    />
  );
}
