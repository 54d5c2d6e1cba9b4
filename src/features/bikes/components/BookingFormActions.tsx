import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import { describeRefusal } from '../utils/bookingErrors';
import { BookingErrorBanner, NoticeBanner } from './NoticeBanner';

interface BookingFormActionsProps {
  hasBike: boolean;
  hasOtherHold: boolean;
  isSignedIn: boolean;
  isPending: boolean;
  actionError: Error | null;
  onConfirm: () => void;
  onShowBooking: () => void;
}

export function BookingFormActions({
  hasBike,
  hasOtherHold,
  isSignedIn,
  isPending,
  actionError,
  onConfirm,
  onShowBooking,
}: BookingFormActionsProps): ReactElement {
  const { t } = useTranslation('bikes');

  if (hasOtherHold) {
    return (
      <>
        <NoticeBanner
          variant="warning"
          notice={describeRefusal('booking_already_held')}
        />
        <Button label={t('form.showBooking')} onPress={onShowBooking} />
      </>
    );
  }

  return (
    <>
      {!hasBike && (
        <NoticeBanner
          variant="warning"
          notice={describeRefusal('no_bike_available')}
        />
      )}
      {hasBike && actionError && <BookingErrorBanner error={actionError} />}
      <Button
        label={t(isSignedIn ? 'form.confirm' : 'form.signInAndConfirm')}
        isDisabled={!hasBike}
        isLoading={isPending}
        onPress={onConfirm}
      />
    </>
  );
}
