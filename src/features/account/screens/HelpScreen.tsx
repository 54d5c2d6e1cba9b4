import { useState, type ReactElement } from 'react';
import { useRegion } from '../../../api/region';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLinks } from '../../../hooks/useLinks';
import { useServices } from '../../../services';
import type { SupportReference } from '../../../types/help';
import type { RootScreenProps } from '../../../types/navigation';
import { useUser } from '../hooks/useUser';
import { buildContactUrl, type SupportContact } from '../utils/supportContacts';
import { HelpScreenView } from './HelpScreen.view';

export function HelpScreen({
  navigation,
  route,
}: RootScreenProps<'Help'>): ReactElement {
  const { links } = useServices();
  const { shareText } = useLinks();
  const isOnline = useIsOnline();
  const { data: region, error, refetch } = useRegion();
  const { data: user } = useUser();
  const [failedContact, setFailedContact] = useState<SupportContact | null>(
    null,
  );

  const topic = route.params?.topic;
  const reference: SupportReference | undefined =
    route.params?.reference ?? (user && { type: 'email', value: user.email });

  function openContact(contact: SupportContact): void {
    setFailedContact(null);
    links
      .openUrl(buildContactUrl(contact, { topic, reference }))
      .catch(() => setFailedContact(contact));
  }

  return (
    <HelpScreenView
      topic={topic}
      reference={reference}
      support={region?.support}
      error={error}
      isOnline={isOnline}
      failedContact={failedContact}
      onBack={navigation.goBack}
      onOpenContact={openContact}
      onRetry={() => refetch()}
      onShare={shareText}
    />
  );
}
