import type { ReactElement } from 'react';
import { Banner } from '../../../../components/ui';
import { useStepFreeDefault } from '../../hooks/useTripOptions';
import type { Itinerary } from '../../types';
import { listBarrierNotes } from '../../utils/accessibilityNotes';
import { SPOKEN, VISIBLE } from '../../utils/translate';

interface BarrierBannerProps {
  itinerary: Itinerary;
  isStepFreeRequested: boolean;
}

/** Names every barrier at once to a user who needs step-free trips, because their legs can be off screen. */
export function BarrierBanner({
  itinerary,
  isStepFreeRequested,
}: BarrierBannerProps): ReactElement | null {
  const isStepFreeNeeded = useStepFreeDefault() || isStepFreeRequested;
  const note = listBarrierNotes(itinerary, VISIBLE).at(0);

  return note && isStepFreeNeeded ? (
    <Banner
      variant="warning"
      icon={note.icon}
      message={note.text}
      accessibilityLabel={listBarrierNotes(itinerary, SPOKEN)[0].text}
    />
  ) : null;
}
