import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../hooks/usePermission';
import { useSignOutEffect } from '../../../hooks/useSignOutEffect';
import { useSpeech } from '../../../hooks/useSpeech';
import { updateSettings, useSettingsStore } from '../../../store/settings';
import type { HomeTabScreenProps } from '../../../types/navigation';
import { useSessionStatus } from '../hooks/useSessionStatus';
import { useUser } from '../hooks/useUser';
import {
  DeletionModal,
  LanguageModal,
  OtherDevicesModal,
  SignOutModal,
} from './AccountModals';
import { AccountScreenView, type AccountModalName } from './AccountScreen.view';

export function AccountScreen({
  navigation,
}: HomeTabScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation('account');
  const sessionStatus = useSessionStatus();
  const { data: user } = useUser();
  const settings = useSettingsStore();
  const notificationPermission = usePermission('notifications');
  const { isSpeaking, speak, stop } = useSpeech();
  const [openModal, setOpenModal] = useState<AccountModalName | null>(null);

  function closeModal(): void {
    setOpenModal(null);
  }

  useSignOutEffect(closeModal);

  return (
    <>
      <AccountScreenView
        sessionStatus={sessionStatus}
        user={user}
        settings={settings}
        notificationPermission={notificationPermission.status}
        isSpeaking={isSpeaking}
        onChangeSettings={updateSettings}
        onNavigate={routeName => navigation.navigate(routeName)}
        onOpenModal={setOpenModal}
        onRequestNotifications={notificationPermission.request}
        onToggleSample={isSpeaking ? stop : () => speak([t('speech.sample')])}
      />
      {openModal === 'language' && <LanguageModal onClose={closeModal} />}
      {openModal === 'signOut' && <SignOutModal onClose={closeModal} />}
      {openModal === 'otherDevices' && (
        <OtherDevicesModal onClose={closeModal} />
      )}
      {openModal === 'deletion' && <DeletionModal onClose={closeModal} />}
    </>
  );
}
