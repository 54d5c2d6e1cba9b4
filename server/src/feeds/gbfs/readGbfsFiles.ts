import * as z from 'zod';
import { formatZodError } from '../../utils/formatZodError.js';
import { InputError } from '../../InputError.js';
import { parseFileContent } from '../readJson.js';
import * as schemas from './fileSchemas.js';

const STATUS_FILE_NAMES = [
  'station_status',
  'vehicle_status',
  'free_bike_status',
];

/** A `static` file describes the system and may come from a cache; a `status` file may not. */
export type JsonLoader = (
  url: string,
  fileKind: 'static' | 'status',
) => Promise<unknown>;

export interface GbfsFiles {
  system: schemas.SystemInformation;
  vehicleTypes: schemas.VehicleTypeRow[];
  pricingPlans: schemas.PricingPlanRow[];
  stations: schemas.StationInformationRow[];
  stationStatuses: schemas.StationStatusRow[];
  vehicles: schemas.VehicleRow[];
  /** The oldest `last_updated` of the status files. */
  updatedAtMs: number;
  /** The shortest `ttl` of the status files. */
  ttlSeconds: number;
}

interface ListFile<Row> {
  rows: Row[];
  updatedAtMs: number;
  ttlSeconds: number;
}

/** Drops invalid rows, so that one faulty station does not hide the others. Fails if none is valid. */
function createRowListSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z.array(z.unknown()).transform((values, context) => {
    const results = values.map(value => rowSchema.safeParse(value));
    const rows = results.flatMap(result => result.data ?? []);

    const firstError = results.at(0)?.error;
    if (firstError && rows.length === 0) {
      context.addIssue(`no row is valid (${formatZodError(firstError)})`);
    }
    return rows;
  });
}

function createListFileSchema<Row>(
  listKey: string,
  rowSchema: z.ZodType<Row>,
): z.ZodType<ListFile<Row>> {
  return schemas.envelopeSchema
    .extend({ data: z.object({ [listKey]: createRowListSchema(rowSchema) }) })
    .transform(file => ({
      rows: file.data[listKey],
      updatedAtMs: file.last_updated,
      ttlSeconds: file.ttl,
    }));
}

const FILE_SCHEMAS = {
  systemInformation: z.object({ data: schemas.systemInformationSchema }),
  vehicleTypes: createListFileSchema(
    'vehicle_types',
    schemas.vehicleTypeSchema,
  ),
  pricingPlans: createListFileSchema('plans', schemas.pricingPlanSchema),
  stationInformation: createListFileSchema(
    'stations',
    schemas.stationInformationSchema,
  ),
  stationStatus: createListFileSchema('stations', schemas.stationStatusSchema),
  vehicleStatus: createListFileSchema('vehicles', schemas.vehicleSchema),
  freeBikeStatus: createListFileSchema('bikes', schemas.vehicleSchema),
};

/** Reads the files of a GBFS 2.x or 3.0 system, starting from its discovery file. */
export async function readGbfsFiles(
  discoveryUrl: string,
  loadJson: JsonLoader,
): Promise<GbfsFiles> {
  const discovery = await parseFileContent(
    loadJson(discoveryUrl, 'static'),
    'gbfs.json',
    schemas.discoverySchema,
  );

  async function readListedFile<Content>(
    name: string,
    schema: z.ZodType<Content>,
  ): Promise<Content | undefined> {
    const feed = discovery.data.feeds.find(
      candidate => candidate.name === name,
    );
    const fileKind = STATUS_FILE_NAMES.includes(name) ? 'status' : 'static';
    return (
      feed &&
      parseFileContent(loadJson(feed.url, fileKind), `${name}.json`, schema)
    );
  }

  const [
    system,
    vehicleTypes,
    pricingPlans,
    stations,
    stationStatus,
    vehicleStatus,
    freeBikeStatus,
  ] = await Promise.all([
    readListedFile('system_information', FILE_SCHEMAS.systemInformation),
    readListedFile('vehicle_types', FILE_SCHEMAS.vehicleTypes),
    // Without this file the vehicles are still usable, at an unknown price.
    readListedFile('system_pricing_plans', FILE_SCHEMAS.pricingPlans).catch(
      () => undefined,
    ),
    readListedFile('station_information', FILE_SCHEMAS.stationInformation),
    readListedFile('station_status', FILE_SCHEMAS.stationStatus),
    readListedFile('vehicle_status', FILE_SCHEMAS.vehicleStatus),
    readListedFile('free_bike_status', FILE_SCHEMAS.freeBikeStatus),
  ]);

  const vehicles = vehicleStatus ?? freeBikeStatus;
  const statusFiles = [stationStatus, vehicles].filter(
    file => file !== undefined,
  );
  if (!system || statusFiles.length === 0) {
    throw new InputError(
      'gbfs.json: feeds must list system_information and a station or vehicle status file',
    );
  }

  return {
    system: system.data,
    vehicleTypes: vehicleTypes?.rows ?? [],
    pricingPlans: pricingPlans?.rows ?? [],
    stations: stations?.rows ?? [],
    stationStatuses: stationStatus?.rows ?? [],
    vehicles: vehicles?.rows ?? [],
    updatedAtMs: Math.min(...statusFiles.map(file => file.updatedAtMs)),
    ttlSeconds: Math.min(...statusFiles.map(file => file.ttlSeconds)),
  };
}
