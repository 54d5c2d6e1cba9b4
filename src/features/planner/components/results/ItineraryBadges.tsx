import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components/ui';
import type { Itinerary } from '../../types';
import { describeBookingDeadline } from '../../utils/departureText';
import { findBooking, hasDisruption } from '../../utils/itineraryText';
import { VISIBLE } from '../../utils/translate';

export function ItineraryTag({
  itinerary,
}: {
  itinerary: Itinerary;
}): ReactElement | null {
  const { t } = useTranslation('planner');
  const tag = itinerary.tags.at(0);

  return tag ? (
    <Badge
      label={t(`tags.${tag}`)}
      tone={tag === 'best' ? 'accent' : 'neutral'}
    />
  ) : null;
}

/** The booking deadline and the disruption mark. */
export function WarningBadges({
  itinerary,
  now,
}: {
  itinerary: Itinerary;
  now: Date;
}): ReactElement {
  const { t } = useTranslation('planner');
  const booking = findBooking(itinerary);

  return (
    <>
      {booking && (
        <Badge
          tone="warning"
          icon={Phone}
          label={describeBookingDeadline(booking, now, VISIBLE)}
        />
      )}
      {hasDisruption(itinerary) && (
        <Badge
          tone="warning"
          icon={TriangleAlert}
          label={t('summary.disruption')}
        />
      )}
    </>
  );
}
