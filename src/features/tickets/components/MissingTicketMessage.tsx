import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/ui';
import { useHelpAction } from '../../../hooks/useHelpAction';

interface MissingTicketMessageProps {
  ticketId: string;
  onClose: () => void;
}

export function MissingTicketMessage({
  ticketId,
  onClose,
}: MissingTicketMessageProps): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const helpAction = useHelpAction({
    topic: 'ticket',
    reference: { type: 'ticket', value: ticketId },
  });

  return (
    <StateMessage
      icon={Smartphone}
      title={t('validation.missingTitle')}
      message={t('validation.missingMessage')}
      action={{ label: t('common:actions.back'), onPress: onClose }}
      secondaryAction={helpAction}
    />
  );
}
