import { createSegmentIndex } from '../geometry/segmentIndex.js';
import { createRandom } from '../random.js';
import { addBuildings } from './buildings.js';
import {
  addCyclePath,
  buildObstacles,
  buildShore,
  buildWaterfront,
} from './landscape.js';
import { growStreets, type StreetTier } from './localStreets.js';
import { buildMainRoads } from './mainRoutes.js';
import type { TaggedNode, TaggedWay } from './mapFeature.js';
import { buildNamedNodes } from './namedNodes.js';
import { addParks } from './parks.js';

const COLLECTOR_TIER: StreetTier = {
  highway: 'unclassified',
  namePrefixes: ['Avenue', 'Montée'],
  spacingMeters: 150,
  maxLengthMeters: 1400,
  maxTurnRadians: 0.12,
  branchProbability: 0.2,
  crossingProbability: 0.85,
  deadEndProbability: 0.5,
};

const RESIDENTIAL_TIER: StreetTier = {
  highway: 'residential',
  namePrefixes: ['Rue', 'Chemin', 'Allée', 'Passage', 'Ruelle', 'Traverse'],
  spacingMeters: 48,
  maxLengthMeters: 700,
  maxTurnRadians: 0.16,
  branchProbability: 0.45,
  crossingProbability: 0.65,
  deadEndProbability: 0.2,
};

export interface Town {
  ways: TaggedWay[];
  nodes: TaggedNode[];
}

/** Everything on the region's map. Each step fills the space that the previous steps left. */
export function buildTown(): Town {
  const random = createRandom();
  const { network, stopSites } = buildMainRoads();
  const barriers = createSegmentIndex();
  const context = { network, barriers, random };

  const shore = buildShore(random);
  const obstacles = buildObstacles(shore, random);
  obstacles.forEach(({ nodes }) => barriers.addPolyline(nodes));

  addCyclePath(network, shore);
  growStreets(context, COLLECTOR_TIER);
  const parks = addParks(context);

  const waterfront = buildWaterfront(shore);
  waterfront.forEach(({ nodes }) => barriers.addPolyline(nodes));
  growStreets(context, RESIDENTIAL_TIER);
  const buildings = addBuildings(context);

  const streets = network.streets.map(({ nodes, ...tags }) => ({
    nodes,
    tags,
  }));
  return {
    ways: [...streets, ...obstacles, ...waterfront, ...parks, ...buildings],
    nodes: buildNamedNodes(stopSites),
  };
}
