import type { ReactElement } from 'react';
import { Banner, getErrorVariant } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import {
  describeBookingError,
  type BookingNotice,
} from '../utils/bookingErrors';

interface NoticeBannerProps {
  notice: BookingNotice;
  variant: 'error' | 'offline' | 'warning';
}

export function NoticeBanner({
  notice,
  variant,
}: NoticeBannerProps): ReactElement {
  useAnnouncement(notice.title);

  return (
    <Banner variant={variant} message={notice.title} detail={notice.message} />
  );
}

export function BookingErrorBanner({ error }: { error: Error }): ReactElement {
  return (
    <NoticeBanner
      variant={getErrorVariant(error)}
      notice={describeBookingError(error)}
    />
  );
}
