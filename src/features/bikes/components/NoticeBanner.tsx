import type { ReactElement } from 'react';
import { Banner } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { BookingNotice } from '../utils/bookingErrors';

interface NoticeBannerProps {
  notice: BookingNotice;
  variant?: 'error' | 'warning';
}

export function NoticeBanner({
  notice,
  variant = 'error',
}: NoticeBannerProps): ReactElement {
  useAnnouncement(notice.title);

  return (
    <Banner variant={variant} message={notice.title} detail={notice.message} />
  );
}
