import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/modals';
import { BookingErrorBanner } from './NoticeBanner';

interface CancelBookingDialogProps {
  isPending: boolean;
  error: Error | null;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function CancelBookingDialog({
  isPending,
  error,
  onConfirm,
  onDismiss,
}: CancelBookingDialogProps): ReactElement {
  const { t } = useTranslation('bikes');

  return (
    <ConfirmDialog
      title={t('cancelDialog.title')}
      message={t('cancelDialog.message')}
      confirmLabel={t('cancelDialog.confirm')}
      cancelLabel={t('cancelDialog.dismiss')}
      isDestructive
      isLoading={isPending}
      onConfirm={onConfirm}
      onCancel={onDismiss}
    >
      {error && <BookingErrorBanner error={error} />}
    </ConfirmDialog>
  );
}
