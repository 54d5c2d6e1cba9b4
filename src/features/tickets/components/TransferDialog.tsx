import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getProblemCode } from '../../../api/errors';
import { ConfirmDialog } from '../../../components/modals';
import {
  AnnouncedBanner,
  categorizeError,
  getErrorVariant,
  showToast,
} from '../../../components/ui';
import { useHelpAction } from '../../../hooks/useHelpAction';
import { useTicketTransfer } from '../hooks/useTicketTransfer';

export function TransferDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const { mutate: startTransfer, isPending, error } = useTicketTransfer();
  const helpAction = useHelpAction({ topic: 'transferLimit' });

  function handleSuccess(): void {
    onClose();
    showToast({ message: t('transfer.done') });
  }

  const isLimitReached = getProblemCode(error) === 'transfer_limit_reached';
  const errorMessage = isLimitReached
    ? t('transfer.limitReached')
    : t(`common:errors.${categorizeError(error)}.title`);

  return (
    <ConfirmDialog
      title={t('transfer.title')}
      message={t('transfer.message')}
      confirmLabel={t('transfer.confirm')}
      isLoading={isPending}
      onConfirm={() => startTransfer(undefined, { onSuccess: handleSuccess })}
      onCancel={onClose}
    >
      {error && (
        <AnnouncedBanner
          variant={getErrorVariant(error)}
          message={errorMessage}
          action={isLimitReached ? helpAction : undefined}
        />
      )}
    </ConfirmDialog>
  );
}
