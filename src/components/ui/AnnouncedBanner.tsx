import type { ComponentProps, ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinSentences } from '../../utils/textJoin';
import { Banner } from './Banner';

/** The screen reader speaks its message and its detail when it appears. */
export function AnnouncedBanner(
  props: ComponentProps<typeof Banner>,
): ReactElement {
  useAnnouncement(joinSentences([props.message, props.detail]));

  return <Banner {...props} />;
}
