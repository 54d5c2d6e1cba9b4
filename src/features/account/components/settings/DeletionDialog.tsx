import Hourglass from 'lucide-react-native/icons/hourglass';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../../components/modals';
import { Banner } from '../../../../components/ui';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import type { SubmissionStatus } from '../../hooks/useSubmission';
import { SubmissionBanner } from '../SubmissionBanner';

interface DeletionDialogProps {
  usableTicketCount: number;
  hasPendingOrder?: boolean;
  /** Blocks the confirmation, because `hasPendingOrder` may be out of date. */
  isLoadingOrders?: boolean;
  status: SubmissionStatus;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeletionDialog({
  usableTicketCount,
  hasPendingOrder,
  isLoadingOrders,
  status,
  onConfirm,
  onCancel,
}: DeletionDialogProps): ReactElement {
  const { t } = useTranslation('account');

  // The warning can appear after the screen reader has read past it.
  useAnnouncement(hasPendingOrder ? t('deletion.pendingOrder') : null);

  function cancelUnlessPending(): void {
    if (!status.isPending) {
      onCancel();
    }
  }

  return (
    <ConfirmDialog
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('deletion.confirm')}
      cancelLabel={t('deletion.cancel')}
      isDestructive
      isLoading={status.isPending || isLoadingOrders}
      onConfirm={onConfirm}
      onCancel={cancelUnlessPending}
    >
      {usableTicketCount > 0 && (
        <Banner
          variant="warning"
          icon={Ticket}
          message={t('usableTickets', { count: usableTicketCount })}
          detail={t('deletion.ticketWarning', { count: usableTicketCount })}
        />
      )}
      {hasPendingOrder && (
        <Banner
          variant="warning"
          icon={Hourglass}
          message={t('deletion.pendingOrder')}
          detail={t('deletion.pendingOrderWarning')}
        />
      )}
      <SubmissionBanner status={status} />
    </ConfirmDialog>
  );
}
