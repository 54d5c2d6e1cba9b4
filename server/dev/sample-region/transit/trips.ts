import type { ServiceId } from '../description/lines.js';
import type { Pattern } from './patterns.js';

export interface Trip {
  id: string;
  pattern: Pattern;
  serviceId: ServiceId;
  /** Departure from the first stop, as GTFS time in minutes. Exceeds 24 h after midnight. */
  startMin: number;
}

export function listTrips(pattern: Pattern): Trip[] {
  const trips: Trip[] = [];
  for (const [serviceId, startHour, endHour, headwayMin] of pattern.line
    .periods) {
    const firstStartMin = startHour * 60 + (pattern.phaseMin % headwayMin);
    for (
      let startMin = firstStartMin;
      startMin < endHour * 60;
      startMin += headwayMin
    ) {
      trips.push({
        id: `${pattern.id}-${serviceId}-${startMin}`,
        pattern,
        serviceId,
        startMin,
      });
    }
  }
  return trips;
}
