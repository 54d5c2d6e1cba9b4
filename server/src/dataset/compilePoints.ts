import type { OsmFeatures } from '../feeds/osm/types.js';
import {
  CARPOOL_STOP_FORMAT,
  type CarpoolStop,
} from '../feeds/points/carpoolStops.js';
import {
  type PointFile,
  type PointFileFormat,
  readPointFile,
} from '../feeds/points/readPointFile.js';
import {
  TICKET_OUTLET_FORMAT,
  type TicketOutlet,
} from '../feeds/points/ticketOutlets.js';
import {
  getDistanceMeters,
  type AreaPredicate,
  type Coordinate,
} from '../geometry/coordinate.js';
import type { StaticPoi } from '../model/poi.js';
import { readSource } from '../region/localSources.js';
import type { Region } from '../region/regionSchema.js';
import type { StopGroup } from '../routing/transit/timetable/types.js';
import type { Dataset } from './dataset.js';
import type { ImportReportSection } from './importReport.js';

/** Points of one kind from two sources are the same object when they are this close. */
const DUPLICATE_DISTANCE_METERS = 25;

interface PointFiles {
  outletFile: PointFile<TicketOutlet>;
  carpoolFile: PointFile<CarpoolStop>;
}

interface PointContext {
  osmFeatures: OsmFeatures;
  stopGroups: StopGroup[];
  isInServiceArea: AreaPredicate;
  findAddress(coordinate: Coordinate): string | null;
}

interface CompiledPoints extends Pick<Dataset, 'carpoolStops' | 'staticPois'> {
  section: ImportReportSection;
}

function omitDuplicates<Point extends Coordinate>(
  points: Point[],
  preferredPoints: Coordinate[],
): Point[] {
  return points.filter(point =>
    preferredPoints.every(
      other => getDistanceMeters(point, other) > DUPLICATE_DISTANCE_METERS,
    ),
  );
}

function buildStaticPois(
  outlets: TicketOutlet[],
  { osmFeatures, isInServiceArea, findAddress }: PointContext,
): StaticPoi[] {
  const vendingMachines = omitDuplicates(
    osmFeatures.ticketOutlets,
    outlets,
  ).map(machine => ({ ...machine, type: 'outlet' as const }));

  return [
    ...outlets.map((outlet): StaticPoi => ({
      ...outlet,
      type: 'outlet',
      address: outlet.address ?? findAddress(outlet),
    })),
    ...[...vendingMachines, ...osmFeatures.bikeParkings]
      .filter(isInServiceArea)
      .map((feature): StaticPoi => ({
        ...feature,
        name: feature.name ?? '',
        address: findAddress(feature),
      })),
  ];
}

export async function readPointFiles(
  region: Region,
  isInServiceArea: AreaPredicate,
): Promise<PointFiles> {
  async function readOptionalFile<Point extends { id: string }>(
    source: string | undefined,
    format: PointFileFormat<Point>,
  ): Promise<PointFile<Point>> {
    return source
      ? readSource(source, path => readPointFile(path, format, isInServiceArea))
      : { points: [], skipped: [] };
  }

  return {
    outletFile: await readOptionalFile(
      region.ticketOutletsSource,
      TICKET_OUTLET_FORMAT,
    ),
    carpoolFile: await readOptionalFile(
      region.carpoolStopsSource,
      CARPOOL_STOP_FORMAT,
    ),
  };
}

export function compilePoints(
  { outletFile, carpoolFile }: PointFiles,
  context: PointContext,
): CompiledPoints {
  const staticPois = buildStaticPois(outletFile.points, context);
  const carpoolStops = omitDuplicates(
    carpoolFile.points,
    context.stopGroups.filter(group => group.kind === 'carpool'),
  );
  const countPois = (type: StaticPoi['type']): number =>
    staticPois.filter(poi => poi.type === type).length;

  return {
    staticPois,
    carpoolStops,
    section: {
      title: 'Points',
      counts: {
        'bike racks': countPois('rack'),
        'bike boxes': countPois('box'),
        'ticket outlets': countPois('outlet'),
        'carpool stops': carpoolStops.length,
      },
      notes: [],
      skipped: [...outletFile.skipped, ...carpoolFile.skipped],
    },
  };
}
