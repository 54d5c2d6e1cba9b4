import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../../api/types';
import { Banner, Button } from '../../../../components/ui';
import { MINUTE_MS } from '../../../../constants/time';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useLinks } from '../../../../hooks/useLinks';
import { spacing } from '../../../../theme';
import { buildPhoneUrl } from '../../../../utils/operatorUrl';
import {
  describeBookingDeadline,
  isBookingClosed,
} from '../../utils/departureText';
import { VISIBLE } from '../../utils/translate';
import { formatInlineTime } from '../../utils/tripTime';

/** The booking deadline of an on-demand leg, and the ways to book it until then. */
export function BookingPanel({
  booking,
}: {
  booking: Schemas['LegBooking'];
}): ReactElement {
  const { t } = useTranslation('planner');
  const { openUrl } = useLinks();
  const now = useCurrentTime(MINUTE_MS);
  const { opensAt, message, phone, url } = booking;
  const opening =
    opensAt &&
    t('booking.opens', { time: formatInlineTime(opensAt, now, VISIBLE) });

  if (isBookingClosed(booking, now)) {
    return (
      <Banner
        variant="error"
        icon={CalendarClock}
        message={describeBookingDeadline(booking, now, VISIBLE)}
      />
    );
  }

  return (
    <>
      <Banner
        variant="warning"
        icon={CalendarClock}
        message={describeBookingDeadline(booking, now, VISIBLE)}
        detail={[opening, message].filter(Boolean).join('\n')}
      />
      <View style={styles.actions}>
        {phone ? (
          <Button
            isCompact
            variant="tinted"
            icon={Phone}
            label={t('booking.call')}
            onPress={() => openUrl(buildPhoneUrl(phone))}
            style={styles.action}
          />
        ) : null}
        {url ? (
          <Button
            isCompact
            variant="tinted"
            icon={ExternalLink}
            label={t('booking.online')}
            onPress={() => openUrl(url)}
            style={styles.action}
          />
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
