import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../../components/modals';
import type { SubmissionStatus } from '../../hooks/useSubmission';
import { SubmissionBanner } from '../SubmissionBanner';

interface OtherDevicesDialogProps {
  status: SubmissionStatus;
  onConfirm: () => void;
  onCancel: () => void;
}

export function OtherDevicesDialog({
  status,
  onConfirm,
  onCancel,
}: OtherDevicesDialogProps): ReactElement {
  const { t } = useTranslation('account');

  function cancelUnlessPending(): void {
    if (!status.isPending) {
      onCancel();
    }
  }

  return (
    <ConfirmDialog
      title={t('otherDevices.title')}
      message={t('otherDevices.message')}
      confirmLabel={t('otherDevices.confirm')}
      isLoading={status.isPending}
      onConfirm={onConfirm}
      onCancel={cancelUnlessPending}
    >
      <SubmissionBanner status={status} />
    </ConfirmDialog>
  );
}
