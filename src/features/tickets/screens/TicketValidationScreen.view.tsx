import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout';
import {
  Banner,
  Button,
  Skeleton,
  SkeletonBlock,
} from '../../../components/ui';
import { radius } from '../../../theme';
import { AnnouncedBanner } from '../components/AnnouncedBanner';
import { BlockingTicketMessage } from '../components/BlockingTicketMessage';
import { MissingTicketMessage } from '../components/MissingTicketMessage';
import { StorageErrorState } from '../components/StorageErrorState';
import { TicketSummaryCard } from '../components/TicketSummaryCard';
import { WrongClockBanner } from '../components/WrongClockBanner';
import type { ValidationState } from '../utils/ticketState';
import type { DeviceKey } from '../wallet/types';
import { ActiveTicketView } from './ActiveTicket.view';

export type ValidationScreenState =
  | { status: 'loading' | 'storageError' | 'notOnThisDevice' }
  | (ValidationState & { deviceKey: DeviceKey });

interface TicketValidationScreenViewProps {
  ticketId: string;
  state: ValidationScreenState;
  isActivating: boolean;
  hasSyncFailed: boolean;
  isClockWrong: boolean;
  onActivate: () => void;
  onBuy: (productId: string) => void;
  onClose: () => void;
  onOpenTicket: (ticketId: string) => void;
  onOpenWallet: () => void;
  onRetry: () => void;
}

export function TicketValidationScreenView({
  ticketId,
  state,
  isActivating,
  hasSyncFailed,
  isClockWrong,
  onActivate,
  onBuy,
  onClose,
  onOpenTicket,
  onOpenWallet,
  onRetry,
}: TicketValidationScreenViewProps): ReactElement {
  const { t } = useTranslation('tickets');
  const screenProps = { title: t('validation.title'), onClose };

  switch (state.status) {
    case 'ready':
      return (
        <Screen
          {...screenProps}
          footer={
            <Button
              icon={Check}
              label={t('validation.confirm')}
              isDisabled={isClockWrong}
              isLoading={isActivating}
              onPress={onActivate}
            />
          }
        >
          {isClockWrong && <WrongClockBanner />}
          <TicketSummaryCard ticket={state.ticket} />
          <Banner
            variant="info"
            message={t('validation.hint')}
            detail={t('validation.hintDetail')}
          />
        </Screen>
      );
    case 'active':
      return (
        <ActiveTicketView
          activation={state.activation}
          deviceKey={state.deviceKey}
          isSyncDelayed={hasSyncFailed && !state.activation.isSynced}
          isClockWrong={isClockWrong}
          onClose={onClose}
        />
      );
    case 'expired': {
      const { ticket, activatedAtMs } = state.activation;
      return (
        <Screen
          title={t('validation.expiredTitle')}
          onClose={onClose}
          footer={
            <Button
              label={t('validation.buyAgain')}
              onPress={() => onBuy(ticket.productId)}
            />
          }
        >
          <AnnouncedBanner variant="error" message={t('validation.expired')} />
          <TicketSummaryCard ticket={ticket} activatedAtMs={activatedAtMs} />
        </Screen>
      );
    }
    case 'blocked':
      return (
        <Screen {...screenProps}>
          <BlockingTicketMessage
            ticket={state.activation.ticket}
            onOpenTicket={onOpenTicket}
            onOpenWallet={onOpenWallet}
          />
        </Screen>
      );
    case 'notOnThisDevice':
      return (
        <Screen {...screenProps}>
          <MissingTicketMessage ticketId={ticketId} onClose={onClose} />
        </Screen>
      );
    case 'storageError':
      return (
        <Screen {...screenProps}>
          <StorageErrorState onRetry={onRetry} />
        </Screen>
      );
    case 'loading':
      return (
        <Screen {...screenProps}>
          <Skeleton>
            <SkeletonBlock height={360} borderRadius={radius.hero} />
          </Skeleton>
        </Screen>
      );
  }
}
