import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../../components/modals';
import { Banner } from '../../../../components/ui';

interface SignOutDialogProps {
  usableTicketCount: number;
  isPending: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function SignOutDialog({
  usableTicketCount,
  isPending,
  onConfirm,
  onCancel,
}: SignOutDialogProps): ReactElement {
  const { t } = useTranslation('account');

  function cancelUnlessPending(): void {
    if (!isPending) {
      onCancel();
    }
  }

  return (
    <ConfirmDialog
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      isLoading={isPending}
      onConfirm={onConfirm}
      onCancel={cancelUnlessPending}
    >
      {usableTicketCount > 0 && (
        <Banner
          variant="warning"
          icon={Ticket}
          message={t('usableTickets', { count: usableTicketCount })}
          detail={t('signOut.ticketWarning', { count: usableTicketCount })}
        />
      )}
    </ConfirmDialog>
  );
}
