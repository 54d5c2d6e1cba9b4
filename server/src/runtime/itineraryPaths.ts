import type { Itinerary } from '../model/itinerary.js';
import { computeVersion } from '../utils/contentVersion.js';

const EMPTY_PATH = { geometry: '', steps: [], elevationProfile: null };

/**
 * Adds `pathVersion`, a hash of the legs' paths, and empties the paths when it equals `knownVersion`.
 * The id alone does not identify them: a platform change or an import can alter a walk.
 */
export function omitKnownPaths(
  itinerary: Itinerary,
  knownVersion: string,
): Itinerary & { pathVersion: string } {
  const paths = itinerary.legs.map(({ geometry, steps, elevationProfile }) => [
    geometry,
    steps,
    elevationProfile,
  ]);
  const pathVersion = computeVersion(paths);
  const legs =
    pathVersion === knownVersion
      ? itinerary.legs.map(leg => ({ ...leg, ...EMPTY_PATH }))
      : itinerary.legs;

  return { ...itinerary, legs, pathVersion };
}
