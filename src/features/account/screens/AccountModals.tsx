import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getProblemCode } from '../../../api/errors';
import { showToast } from '../../../components/ui';
import { useServices } from '../../../services';
import { updateSettings, useSettingsStore } from '../../../store/settings';
import { useOrders, useUsableTicketCount } from '../../tickets';
import { DeletionDialog } from '../components/settings/DeletionDialog';
import { LanguageSheet } from '../components/settings/LanguageSheet';
import { SignOutDialog } from '../components/settings/SignOutDialog';
import { useSubmission } from '../hooks/useSubmission';
import { deleteAccount, signOut } from '../utils/sessionLifecycle';

interface ModalProps {
  onClose: () => void;
}

export function LanguageModal({ onClose }: ModalProps): ReactElement {
  const selectedLanguage = useSettingsStore(settings => settings.language);

  return (
    <LanguageSheet
      selectedLanguage={selectedLanguage}
      onSelect={language => {
        updateSettings({ language });
        onClose();
      }}
      onClose={onClose}
    />
  );
}

export function SignOutModal({ onClose }: ModalProps): ReactElement {
  const { t } = useTranslation('account');
  const services = useServices();
  const usableTicketCount = useUsableTicketCount();
  const { status, submit } = useSubmission(() => signOut(services), {
    onSuccess() {
      onClose();
      showToast({ message: t('signOut.done') });
    },
  });

  return (
    <SignOutDialog
      usableTicketCount={usableTicketCount}
      isPending={status.isPending}
      onConfirm={submit}
      onCancel={onClose}
    />
  );
}

export function DeletionModal({ onClose }: ModalProps): ReactElement {
  const { t } = useTranslation('account');
  const services = useServices();
  const usableTicketCount = useUsableTicketCount();
  const { data: orders = [], isFetching } = useOrders();
  const { status, submit } = useSubmission(() => deleteAccount(services), {
    onSuccess() {
      onClose();
      showToast({ message: t('deletion.done') });
    },
    onError(error) {
      if (getProblemCode(error) === 'unauthenticated') {
        onClose();
        showToast({ message: t('deletion.signInRequired'), isError: true });
      }
    },
  });

  return (
    <DeletionDialog
      usableTicketCount={usableTicketCount}
      hasPendingOrder={orders.some(order => order.status === 'pending')}
      isLoadingOrders={isFetching}
      status={status}
      onConfirm={submit}
      onCancel={onClose}
    />
  );
}
