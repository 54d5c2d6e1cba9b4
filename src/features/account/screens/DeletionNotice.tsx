import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DeletedAccountDialog } from '../components/settings/DeletedAccountDialog';
import {
  setDeletionNoticeVisible,
  useDeletionNoticeStore,
} from '../store/deletionNotice';

/** Covers any screen once the device has learnt that its account is deleted. */
export function DeletionNotice(): ReactElement | null {
  const navigation = useNavigation();
  const isVisible = useDeletionNoticeStore(notice => notice.isVisible);

  function closeNotice(): void {
    setDeletionNoticeVisible(false);
  }

  function openSignIn(): void {
    closeNotice();
    navigation.navigate('SignIn');
  }

  return isVisible ? (
    <DeletedAccountDialog onSignIn={openSignIn} onClose={closeNotice} />
  ) : null;
}
