import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout';
import { ListCard, ListRow, SectionHeader } from '../../../components/ui';
import type { HelpRequest } from '../../../types/help';
import { HelpRequestCard } from '../components/help/HelpRequestCard';
import {
  SupportContactList,
  type SupportContactListProps,
} from '../components/help/SupportContactList';

const QUESTIONS = [
  { name: 'missingTicket', icon: TicketX },
  { name: 'lostDevice', icon: Smartphone },
  { name: 'receipt', icon: ReceiptText },
] as const;

interface HelpScreenViewProps
  extends Partial<HelpRequest>, SupportContactListProps {
  onBack: () => void;
}

export function HelpScreenView({
  topic,
  reference,
  onBack,
  ...contactProps
}: HelpScreenViewProps): ReactElement {
  const { t } = useTranslation('account');

  return (
    <Screen title={t('help.title')} onBack={onBack}>
      <HelpRequestCard
        topic={topic}
        reference={reference}
        onShare={contactProps.onShare}
      />
      <SectionHeader title={t('help.contacts.title')} />
      <SupportContactList {...contactProps} />
      {!topic && (
        <>
          <SectionHeader title={t('help.questions.title')} />
          <ListCard>
            {QUESTIONS.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`help.questions.${name}.title`)}
                subtitle={t(`help.questions.${name}.text`)}
              />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
