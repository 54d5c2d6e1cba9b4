import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../../api/types';
import {
  AnnouncedBanner,
  Banner,
  ErrorState,
  Icon,
  ListCard,
  ListRow,
  ListSkeleton,
} from '../../../../components/ui';
import {
  listSupportContacts,
  type SupportContact,
} from '../../utils/supportContacts';

const CONTACT_ICONS = { phone: Phone, email: Mail, url: Globe };

export interface SupportContactListProps {
  /** Undefined until a response that has the contacts is loaded. */
  support: Schemas['SupportContacts'] | undefined;
  error: Error | null;
  isOnline: boolean;
  /** The contact whose link no app could open. */
  failedContact: SupportContact | null;
  onOpenContact: (contact: SupportContact) => void;
  onRetry: () => void;
  onShare: (text: string) => void;
}

export function SupportContactList({
  support,
  error,
  isOnline,
  failedContact,
  onOpenContact,
  onRetry,
  onShare,
}: SupportContactListProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);

  if (!support) {
    return error ? (
      <ErrorState error={error} onRetry={onRetry} isCompact />
    ) : (
      <ListSkeleton rowCount={3} />
    );
  }

  const contacts = listSupportContacts(support);
  if (contacts.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon={Store}
          tone="accent"
          title={t('help.contacts.none.title')}
          subtitle={t('help.contacts.none.text')}
        />
      </ListCard>
    );
  }

  return (
    <>
      {failedContact && (
        <AnnouncedBanner
          variant="warning"
          message={t(`help.contacts.${failedContact.type}.failure`)}
          detail={t(`help.contacts.${failedContact.type}.alternative`, {
            contact: failedContact.value,
          })}
          action={{
            label: t('help.contacts.share'),
            onPress: () => onShare(failedContact.value),
          }}
        />
      )}
      {!isOnline && (
        <Banner
          variant="offline"
          message={t('common:errors.offline.title')}
          detail={t(
            support.phone
              ? 'help.contacts.offlineWithPhone'
              : 'help.contacts.offline',
          )}
        />
      )}
      <ListCard>
        {contacts.map(contact => (
          <ListRow
            key={contact.type}
            icon={CONTACT_ICONS[contact.type]}
            tone="accent"
            title={t(`help.contacts.${contact.type}.action`)}
            subtitle={contact.value}
            trailing={
              <Icon icon={ExternalLink} color="foregroundMuted" size={18} />
            }
            onPress={() => onOpenContact(contact)}
          />
        ))}
      </ListCard>
    </>
  );
}
