import Bike from 'lucide-react-native/icons/bike';
import LogIn from 'lucide-react-native/icons/log-in';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorState,
  Skeleton,
  SkeletonBlock,
  StateMessage,
} from '../../../components/ui';
import { radius, sizes } from '../../../theme';
import type { BookingStep } from '../hooks/useBookingStep';
import { describeRefusal } from '../utils/bookingErrors';

interface BookingFallbackProps {
  step: BookingStep;
  onFindStation: () => void;
  onSignIn: () => void;
}

/** The steps that have no station to show on a map. */
export function BookingFallback({
  step,
  onFindStation,
  onSignIn,
}: BookingFallbackProps): ReactElement {
  const { t } = useTranslation(['bikes', 'common']);

  if (step.name === 'loading') {
    return (
      <Skeleton>
        <SkeletonBlock height={220} borderRadius={radius.card} />
        <SkeletonBlock height={sizes.row} borderRadius={radius.card} />
        <SkeletonBlock height={sizes.row} borderRadius={radius.card} />
      </Skeleton>
    );
  }
  if (step.name === 'error') {
    return <ErrorState error={step.error} onRetry={step.retry} />;
  }
  if (step.name === 'signedOut') {
    return (
      <StateMessage
        icon={LogIn}
        title={t('common:errors.session.title')}
        message={t('common:errors.session.message')}
        action={{ label: t('signIn'), onPress: onSignIn }}
      />
    );
  }

  const notice =
    step.name === 'stationUnavailable'
      ? describeRefusal('station_unavailable')
      : { title: t('noBooking.title'), message: t('noBooking.message') };

  return (
    <StateMessage
      {...notice}
      icon={Bike}
      action={{ icon: MapPin, label: t('findStation'), onPress: onFindStation }}
    />
  );
}
