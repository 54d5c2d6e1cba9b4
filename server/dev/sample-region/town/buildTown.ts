import {
  COLLECTOR_TIER,
  COUNTRY_LANE_TIER,
  RESIDENTIAL_TIER,
} from '../description/streetTiers.js';
import { createSegmentIndex } from '../geometry/segmentIndex.js';
import { createRandom } from '../random.js';
import { addBuildings } from './buildings.js';
import {
  addCyclePath,
  buildObstacles,
  buildShore,
  buildWaterfront,
} from './landscape.js';
import { growStreets } from './localStreets.js';
import {
  addStationPaths,
  addViewpointSteps,
  buildMainRoads,
} from './mainRoutes.js';
import type { TaggedNode, TaggedWay } from './mapFeature.js';
import { buildNamedNodes } from './namedNodes.js';
import { addParks } from './parks.js';
import { getUrbanDepthMeters } from './settlements.js';
import { isDrivable, type Street } from './streetNetwork.js';

const MIN_URBAN_NODE_SHARE = 0.8;
const SPEED_LIMITS_KMH = { urban: '30', rural: '60' };

export interface Town {
  ways: TaggedWay[];
  nodes: TaggedNode[];
}

function getSpeedLimit({ nodes }: Street): string {
  const urbanNodes = nodes.filter(node => getUrbanDepthMeters(node) > 0);
  const isUrban = urbanNodes.length / nodes.length >= MIN_URBAN_NODE_SHARE;
  return SPEED_LIMITS_KMH[isUrban ? 'urban' : 'rural'];
}

function toTaggedWay(street: Street): TaggedWay {
  const { nodes, name, highway } = street;
  const maxspeed = isDrivable(street) ? getSpeedLimit(street) : undefined;
  return { nodes, tags: { name, highway, maxspeed } };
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
  growStreets(context, COUNTRY_LANE_TIER);
  const buildings = addBuildings(context);
  addStationPaths(network, stopSites);
  addViewpointSteps(network);

  const streets = network.streets.map(toTaggedWay);
  return {
    ways: [...streets, ...obstacles, ...waterfront, ...parks, ...buildings],
    nodes: buildNamedNodes(stopSites),
  };
}
