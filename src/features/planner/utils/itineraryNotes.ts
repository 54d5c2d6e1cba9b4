import type { Itinerary, Note } from '../types';
import { listBarrierNotes } from './accessibilityNotes';
import { listPlatformChangeNotes, listRentalCaveats } from './legNotes';
import type { TextFormat } from './translate';

/** What qualifies an itinerary on its card. Barriers are named only to a user who needs step-free trips. */
export function listItineraryNotes(
  itinerary: Itinerary,
  isStepFreeNeeded: boolean,
  format: TextFormat,
): Note[] {
  const { legs } = itinerary;
  const notes = [
    ...(isStepFreeNeeded ? listBarrierNotes(itinerary, format) : []),
    ...legs.flatMap((leg, legIndex) =>
      listPlatformChangeNotes(leg, legs[legIndex + 1]),
    ),
    ...legs.flatMap(listRentalCaveats),
  ];

  return [...new Map(notes.map(note => [note.text, note])).values()];
}
