import {
  type Coordinate,
  getDistanceMeters,
  measureLengthMeters,
} from '../../../geometry/coordinate.js';
import {
  decodePolyline,
  encodeSegment,
  type EncodedSegment,
  joinSegments,
} from '../../../geometry/polyline.js';
import { getOrCreate } from '../../../utils/collections.js';
import type { Pattern, PatternStop, Timetable } from './types.js';

export interface LegGeometry {
  /** An encoded polyline. */
  geometry: string;
  distanceMeters: number;
  /** The distance from the boarding stop to each later stop. */
  stopOffsetsMeters: number[];
}

export interface LegGeometries {
  /** The vehicle's path. A hop without a known path is a straight line between its stops. */
  getLegGeometry(
    pattern: Pattern,
    boardPosition: number,
    alightPosition: number,
  ): LegGeometry;
}

/** The path from one stop to the next. */
interface Hop extends EncodedSegment {
  lengthMeters: number;
}

function createHop(path: Coordinate[]): Hop {
  const coordinates = path.filter(
    ({ lat, lon }, index) =>
      lat !== path[index - 1]?.lat || lon !== path[index - 1]?.lon,
  );
  return {
    lengthMeters: measureLengthMeters(coordinates),
    ...encodeSegment(coordinates),
  };
}

/** Includes the gaps between hops, as where a shape passes beside a stop. */
function listHopEndOffsets(hops: Hop[]): number[] {
  let offsetMeters = 0;

  return hops.map((hop, index) => {
    const gapMeters =
      index > 0 ? getDistanceMeters(hops[index - 1].end, hop.start) : 0;
    offsetMeters += gapMeters + hop.lengthMeters;
    return Math.round(offsetMeters);
  });
}

/** Decodes and measures each hop of the timetable once, on its first use. */
export function createLegGeometries({
  stops,
  hopPolylines,
}: Timetable): LegGeometries {
  const shapedHops = new Map<number, Hop>();
  const straightHops = new Map<number, Hop>();

  function getHop(
    { hopIndex, stopIndex }: PatternStop,
    next: PatternStop,
  ): Hop {
    if (hopIndex !== null) {
      return getOrCreate(shapedHops, hopIndex, () =>
        createHop(decodePolyline(hopPolylines[hopIndex])),
      );
    }

    const stopPairKey = stopIndex * stops.length + next.stopIndex;
    return getOrCreate(straightHops, stopPairKey, () =>
      createHop([stops[stopIndex], stops[next.stopIndex]]),
    );
  }

  return {
    getLegGeometry(pattern, boardPosition, alightPosition) {
      const hops: Hop[] = [];
      for (
        let position = boardPosition;
        position < alightPosition;
        position++
      ) {
        hops.push(getHop(pattern.stops[position], pattern.stops[position + 1]));
      }

      const stopOffsetsMeters = listHopEndOffsets(hops);
      return {
        geometry: joinSegments(hops),
        distanceMeters: stopOffsetsMeters.at(-1) ?? 0,
        stopOffsetsMeters,
      };
    },
  };
}
