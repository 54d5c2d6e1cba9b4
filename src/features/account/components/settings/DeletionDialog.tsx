import Hourglass from 'lucide-react-native/icons/hourglass';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../../components/modals';
import { Banner } from '../../../../components/ui';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { joinSentences } from '../../../../utils/textJoin';
import type { SubmissionStatus } from '../../hooks/useSubmission';
import { SubmissionBanner } from '../SubmissionBanner';

interface DeletionDialogProps {
  usableTicketCount: number;
  hasPendingOrder?: boolean;
  /** Blocks the confirmation, because the warnings may be out of date. */
  isChecking?: boolean;
  hasCheckFailed?: boolean;
  status: SubmissionStatus;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeletionDialog({
  usableTicketCount,
  hasPendingOrder,
  isChecking,
  hasCheckFailed,
  status,
  onConfirm,
  onCancel,
}: DeletionDialogProps): ReactElement {
  const { t } = useTranslation('account');

  // The warnings can appear after the screen reader has read past them.
  useAnnouncement(
    isChecking
      ? null
      : joinSentences([
          usableTicketCount > 0 &&
            t('usableTickets', { count: usableTicketCount }),
          hasPendingOrder && t('deletion.pendingOrder'),
          hasCheckFailed && t('deletion.checkFailed'),
        ]),
  );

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
      isLoading={status.isPending || isChecking}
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
      {hasCheckFailed && (
        <Banner
          variant="warning"
          message={t('deletion.checkFailed')}
          detail={t('deletion.checkFailedWarning')}
        />
      )}
      <SubmissionBanner status={status} />
    </ConfirmDialog>
  );
}
