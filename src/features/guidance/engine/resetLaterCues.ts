import { getRoute } from './route';
import type { GuidanceProgress, Itinerary } from './types';

/** For an itinerary whose legs after `legIndex` were replaced: their cues, and problems, may come again. */
export function resetLaterCues(
  itinerary: Itinerary,
  progress: GuidanceProgress,
  legIndex: number,
): GuidanceProgress {
  const lastKey = getRoute(itinerary)[legIndex].key;

  return {
    ...progress,
    emittedCueIds: progress.emittedCueIds.filter(id => {
      const [type, legKey] = id.split(':');
      return type !== 'problem' && Number(legKey) <= lastKey;
    }),
  };
}
