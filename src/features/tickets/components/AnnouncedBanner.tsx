import type { ComponentProps, ReactElement } from 'react';
import { Banner } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

/** A banner for the result of an action, which the screen reader speaks when it appears. */
export function AnnouncedBanner(
  props: ComponentProps<typeof Banner>,
): ReactElement {
  useAnnouncement(props.message);

  return <Banner {...props} />;
}
