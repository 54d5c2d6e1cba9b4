import type { Leg } from '../types';
import { t, type TextFormat } from './translate';

/** A smaller ascent or descent is within the error of an elevation model. */
const MIN_HEIGHT_METERS = 10;
/** The vertical range of a profile is at least this, so that a flat leg is drawn flat. */
const MIN_PROFILE_RANGE_METERS = 40;

/** "35 m climb" for the total of `legs`, or null when it is negligible or unknown. */
export function describeAscent(legs: Leg[], format: TextFormat): string | null {
  const ascentMeters = legs.reduce(
    (total, leg) => total + (leg.ascentMeters ?? 0),
    0,
  );

  return ascentMeters >= MIN_HEIGHT_METERS
    ? t('elevation.ascent', { height: format.formatHeight(ascentMeters) })
    : null;
}

export function describeDescent(
  { descentMeters }: Leg,
  format: TextFormat,
): string | null {
  return descentMeters !== null && descentMeters >= MIN_HEIGHT_METERS
    ? t('elevation.descent', { height: format.formatHeight(descentMeters) })
    : null;
}

/** The start and end elevations, with the highest and lowest ones where they stand out from both. */
export function describeProfile(
  elevations: number[],
  format: TextFormat,
): string {
  const start = elevations[0];
  const end = elevations[elevations.length - 1];
  const highest = Math.max(...elevations);
  const lowest = Math.min(...elevations);

  return format.join([
    t('elevation.profile', {
      start: format.formatHeight(start),
      end: format.formatHeight(end),
    }),
    highest - Math.max(start, end) >= MIN_HEIGHT_METERS &&
      t('elevation.highest', { height: format.formatHeight(highest) }),
    Math.min(start, end) - lowest >= MIN_HEIGHT_METERS &&
      t('elevation.lowest', { height: format.formatHeight(lowest) }),
  ]);
}

/** The SVG path of evenly spaced `elevations`, with the lowest at y = `height`. */
export function buildProfilePath(
  elevations: number[],
  width: number,
  height: number,
): string {
  const lowest = Math.min(...elevations);
  const range = Math.max(
    Math.max(...elevations) - lowest,
    MIN_PROFILE_RANGE_METERS,
  );
  const points = elevations.map((elevation, index) => {
    const x = (index / (elevations.length - 1)) * width;
    const y = (1 - (elevation - lowest) / range) * height;

    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });

  return `M${points.join(' L')}`;
}
