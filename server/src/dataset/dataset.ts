import type { CarpoolStop } from '../feeds/points/carpoolStops.js';
import type { PlaceIndex } from '../geocoding/placeIndex.js';
import type { StaticPoi } from '../model/poi.js';
import type { Region } from '../region/regionSchema.js';
import type { PlannerData } from '../routing/itinerary/types.js';

/** Raise it when the shape of Dataset changes, and convert the older shape in decodeDataset. */
export const DATASET_FORMAT_VERSION = 2;

/** Everything that an import compiles. Plain data: it is serialized and sent to worker threads. */
export interface Dataset extends PlannerData {
  region: Region;
  placeIndex: PlaceIndex;
  carpoolStops: CarpoolStop[];
  staticPois: StaticPoi[];
}
