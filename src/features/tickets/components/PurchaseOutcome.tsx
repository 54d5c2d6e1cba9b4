import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Store from 'lucide-react-native/icons/store';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/ui';
import type { DiscTone } from '../../../theme';

export type OutcomeStatus =
  | 'paid'
  | 'failed'
  | 'pending'
  | 'stillPending'
  | 'unavailable'
  | 'unsupported';

const OUTCOME_TONES: Partial<Record<OutcomeStatus, DiscTone>> = {
  paid: 'success',
  failed: 'error',
  pending: 'warning',
  stillPending: 'warning',
};

interface PurchaseOutcomeProps {
  status: OutcomeStatus;
  /** For example "2 × Single ticket". */
  items?: string;
  onClose: () => void;
  onFindOutlet: () => void;
  onTryAgain: () => void;
}

export function PurchaseOutcome({
  status,
  items,
  onClose,
  onFindOutlet,
  onTryAgain,
}: PurchaseOutcomeProps): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const doneAction = { label: t('common:actions.done'), onPress: onClose };
  const retryAction = { label: t('common:actions.retry'), onPress: onTryAgain };
  const outletAction = { label: t('buy.findOutlet'), onPress: onFindOutlet };

  const propsByStatus = {
    paid: { icon: TicketCheck, action: doneAction },
    failed: {
      icon: CreditCard,
      action: retryAction,
      secondaryAction: outletAction,
    },
    pending: { icon: Hourglass },
    stillPending: { icon: Hourglass, action: doneAction },
    unavailable: {
      icon: Store,
      action: outletAction,
      secondaryAction: retryAction,
    },
    unsupported: { icon: Store, action: outletAction },
  };

  return (
    <StateMessage
      key={status}
      tone={OUTCOME_TONES[status]}
      title={t(`buy.${status}.title`)}
      message={t(`buy.${status}.message`, { items })}
      {...propsByStatus[status]}
    />
  );
}
