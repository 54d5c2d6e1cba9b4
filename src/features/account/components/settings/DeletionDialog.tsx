import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../../components/modals';
import { Banner } from '../../../../components/ui';
import type { SubmissionStatus } from '../../hooks/useSubmission';
import { SubmissionBanner } from '../SubmissionBanner';

interface DeletionDialogProps {
  usableTicketCount: number;
  status: SubmissionStatus;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeletionDialog({
  usableTicketCount,
  status,
  onConfirm,
  onCancel,
}: DeletionDialogProps): ReactElement {
  const { t } = useTranslation('account');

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
      isLoading={status.isPending}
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
      <SubmissionBanner status={status} />
    </ConfirmDialog>
  );
}
