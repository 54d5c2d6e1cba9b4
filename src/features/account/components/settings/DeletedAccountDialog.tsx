import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../../components/modals';

interface DeletedAccountDialogProps {
  onSignIn: () => void;
  onClose: () => void;
}

export function DeletedAccountDialog({
  onSignIn,
  onClose,
}: DeletedAccountDialogProps): ReactElement {
  const { t } = useTranslation('account');

  return (
    <ConfirmDialog
      title={t('deletion.done')}
      message={t('deletion.noticeMessage')}
      confirmLabel={t('deletion.createAccount')}
      cancelLabel={t('signIn.continueAsGuest')}
      onConfirm={onSignIn}
      onCancel={onClose}
    />
  );
}
