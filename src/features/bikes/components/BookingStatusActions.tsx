import Bike from 'lucide-react-native/icons/bike';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/ui';
import { getOperatorUrl } from '../../../utils/operatorUrl';
import { CancelBookingDialog } from './CancelBookingDialog';
import { BookingErrorBanner } from './NoticeBanner';

interface HoldActionsProps {
  isPending: boolean;
  actionError: Error | null;
  onStart: () => void;
  onCancel: () => void;
}

interface BookingStatusActionsProps extends HoldActionsProps {
  booking: Schemas['BikeBooking'];
  onBookAgain: (stationId: string) => void;
  onOpenOperator: (operator: Schemas['Operator']) => void;
  onBack: () => void;
}

export function BookingStatusActions({
  booking,
  onBookAgain,
  onOpenOperator,
  onBack,
  ...holdProps
}: BookingStatusActionsProps): ReactElement {
  const { t } = useTranslation(['bikes', 'common']);
  const {
    state,
    stationId,
    station: { operator },
  } = booking;

  if (state === 'held') {
    return <HoldActions {...holdProps} />;
  }

  return (
    <>
      {state === 'started' && getOperatorUrl(operator) !== null && (
        <Button
          icon={ExternalLink}
          label={t('started.openOperator', { operator: operator.name })}
          onPress={() => onOpenOperator(operator)}
        />
      )}
      {state !== 'started' && (
        <Button label={t('bookAgain')} onPress={() => onBookAgain(stationId)} />
      )}
      <Button
        variant="text"
        isCompact
        label={t('common:actions.done')}
        onPress={onBack}
      />
    </>
  );
}

function HoldActions({
  isPending,
  actionError,
  onStart,
  onCancel,
}: HoldActionsProps): ReactElement {
  const { t } = useTranslation('bikes');
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      {actionError && !isDialogOpen && (
        <BookingErrorBanner error={actionError} />
      )}
      <Button
        icon={Bike}
        label={t('held.start')}
        isLoading={isPending && !isDialogOpen}
        onPress={onStart}
      />
      <Button
        variant="destructive"
        isCompact
        label={t('held.cancel')}
        isDisabled={isPending}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <CancelBookingDialog
          isPending={isPending}
          error={actionError}
          onConfirm={onCancel}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
