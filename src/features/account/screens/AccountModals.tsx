import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { endOtherSessions } from '../../../api/auth';
import { isSessionError } from '../../../api/errors';
import { showToast } from '../../../components/ui';
import { useServices } from '../../../services';
import { updateSettings, useSettingsStore } from '../../../store/settings';
import { syncWallet, useOrders, useUsableTicketCount } from '../../tickets';
import { DeletionDialog } from '../components/settings/DeletionDialog';
import { LanguageSheet } from '../components/settings/LanguageSheet';
import { OtherDevicesDialog } from '../components/settings/OtherDevicesDialog';
import { SignOutDialog } from '../components/settings/SignOutDialog';
import { useSubmission } from '../hooks/useSubmission';
import { deleteAccount } from '../utils/accountDeletion';
import { signOut } from '../utils/sessionLifecycle';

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

/** AccountScreen closes it when the user is signed out. */
export function SignOutModal({ onClose }: ModalProps): ReactElement {
  const { t } = useTranslation('account');
  const services = useServices();
  const usableTicketCount = useUsableTicketCount();
  const { status, submit } = useSubmission(async () => {
    await signOut(services);
    showToast({ message: t('signOut.done') });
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

export function OtherDevicesModal({ onClose }: ModalProps): ReactElement {
  const { t } = useTranslation('account');
  const { status, submit } = useSubmission(endOtherSessions, {
    onSuccess() {
      onClose();
      showToast({ message: t('otherDevices.done') });
    },
  });

  return (
    <OtherDevicesDialog status={status} onConfirm={submit} onCancel={onClose} />
  );
}

/** AccountScreen closes it when the account is erased. */
export function DeletionModal({ onClose }: ModalProps): ReactElement {
  const { t } = useTranslation('account');
  const services = useServices();
  const usableTicketCount = useUsableTicketCount();
  const ordersQuery = useOrders();
  // The stored wallet lacks the tickets that another device has bought since the last sync.
  const walletRefresh = useQuery({
    queryKey: ['walletRefreshBeforeDeletion'],
    queryFn: () => syncWallet(services).then(() => null),
    staleTime: 0,
    gcTime: 0,
  });
  const { status, submit } = useSubmission(
    async () => {
      await deleteAccount(services);
      showToast({ message: t('deletion.done') });
    },
    {
      onError(error) {
        if (isSessionError(error)) {
          onClose();
          showToast({ message: t('deletion.signInRequired'), isError: true });
        }
      },
    },
  );

  return (
    <DeletionDialog
      usableTicketCount={usableTicketCount}
      hasPendingOrder={ordersQuery.data?.some(
        order => order.status === 'pending',
      )}
      isChecking={walletRefresh.isFetching || ordersQuery.isFetching}
      hasCheckFailed={walletRefresh.isError || ordersQuery.isError}
      status={status}
      onConfirm={submit}
      onCancel={onClose}
    />
  );
}
