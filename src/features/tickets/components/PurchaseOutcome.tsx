import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogIn from 'lucide-react-native/icons/log-in';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/ui';
import { useHelpAction } from '../../../hooks/useHelpAction';
import type { DiscTone } from '../../../theme';
import type { PaymentErrorReason } from '../payment/paymentError';

export type OutcomeStatus =
  'failed' | 'pending' | 'notDownloaded' | 'unsupported' | PaymentErrorReason;

const OUTCOME_TONES: Partial<Record<OutcomeStatus, DiscTone>> = {
  failed: 'error',
  pending: 'warning',
  stillPending: 'warning',
  notDownloaded: 'warning',
  earlierPayment: 'warning',
  sessionEnded: 'warning',
  unmatched: 'error',
};

interface PurchaseOutcomeProps {
  status: OutcomeStatus;
  orderId?: string;
  onClose: () => void;
  onFindOutlet: () => void;
  onOpenHistory: () => void;
  onRefreshWallet: () => void;
  onSignIn: () => void;
  onTryAgain: () => void;
}

export function PurchaseOutcome({
  status,
  orderId,
  onClose,
  onFindOutlet,
  onOpenHistory,
  onRefreshWallet,
  onSignIn,
  onTryAgain,
}: PurchaseOutcomeProps): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const doneAction = { label: t('common:actions.done'), onPress: onClose };
  const retryAction = { label: t('common:actions.retry'), onPress: onTryAgain };
  const outletAction = { label: t('buy.findOutlet'), onPress: onFindOutlet };
  const historyAction = { label: t('history.title'), onPress: onOpenHistory };
  const helpAction = useHelpAction({
    topic: 'payment',
    reference: orderId ? { type: 'order', value: orderId } : undefined,
  });

  const propsByStatus = {
    failed: {
      icon: CreditCard,
      action: retryAction,
      secondaryAction: outletAction,
    },
    pending: { icon: Hourglass },
    stillPending: {
      icon: Hourglass,
      action: doneAction,
      secondaryAction: helpAction,
    },
    notDownloaded: {
      icon: CloudDownload,
      action: { label: t('buy.download'), onPress: onRefreshWallet },
      secondaryAction: helpAction,
    },
    earlierPayment: {
      icon: Hourglass,
      action: doneAction,
      secondaryAction: helpAction,
    },
    sessionEnded: {
      icon: LogIn,
      action: { label: t('wallet.signIn'), onPress: onSignIn },
      secondaryAction: helpAction,
    },
    unmatched: {
      icon: CircleAlert,
      action: helpAction,
      secondaryAction: historyAction,
    },
    refunded: { icon: Undo2, action: doneAction, secondaryAction: helpAction },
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
      message={t(`buy.${status}.message`)}
      {...propsByStatus[status]}
    />
  );
}
