import { readBoundaryFile } from '../feeds/boundary/readBoundaryFile.js';
import { readOsmFile } from '../feeds/osm/readOsmFile.js';
import type { OsmData } from '../feeds/osm/types.js';
import { buildPlaceIndex } from '../geocoding/buildPlaceIndex.js';
import { createGeocoder } from '../geocoding/geocoder.js';
import { listGeocodingStops } from '../geocoding/stopRecords.js';
import { readSource } from '../region/localSources.js';
import { readRegionFile } from '../region/readRegionFile.js';
import { buildStreetGraph } from '../routing/street/build/buildStreetGraph.js';
import { createStreetRouter } from '../routing/street/streetRouter.js';
import {
  buildTerritoryData,
  createTerritory,
  type TerritoryData,
} from '../routing/territory/territory.js';
import { compilePoints, readPointFiles } from './compilePoints.js';
import { compileTransit } from './compileTransit.js';
import type { Dataset } from './dataset.js';
import {
  formatPercentage,
  type ImportProgressListener,
  type ImportReportSection,
} from './importReport.js';
import { readElevation } from './readElevation.js';

export interface CompiledDataset {
  dataset: Dataset;
  sections: ImportReportSection[];
}

function readStreets(
  osmSource: string,
  territoryData: TerritoryData,
  onProgress: ImportProgressListener,
): Promise<OsmData> {
  const step = 'Reading OpenStreetMap';
  onProgress(step);
  return readSource(osmSource, path =>
    readOsmFile(path, {
      bounds: territoryData.serviceAreaBounds,
      onProgress: fraction => onProgress(step, formatPercentage(fraction)),
    }),
  );
}

function describeMap(
  territoryData: TerritoryData,
  osmData: OsmData,
): ImportReportSection {
  return {
    title: 'Map',
    counts: {
      municipalities: territoryData.municipalities.length,
      ways: osmData.ways.length,
      addresses: osmData.addresses.length,
      'named places': osmData.landmarks.length,
    },
    notes: [],
    skipped: [],
  };
}

/** Reads every source of a region file. Throws an InputError that names the source at fault. */
export async function compileDataset(
  regionFilePath: string,
  onProgress: ImportProgressListener = () => {},
): Promise<CompiledDataset> {
  const region = await readRegionFile(regionFilePath);
  const territoryData = buildTerritoryData(
    await readSource(region.boundarySource, readBoundaryFile),
  );
  const territory = createTerritory(territoryData);
  // Read first, so that a fault in a hand-edited file is reported before the slow steps.
  const pointFiles = await readPointFiles(region, territory.isInServiceArea);

  const osmData = await readStreets(
    region.osmSource,
    territoryData,
    onProgress,
  );
  onProgress('Building the street graph');
  const getElevation = region.elevationSource
    ? await readElevation(
        region.elevationSource,
        territoryData.serviceAreaBounds,
        osmData.ways
          .map(({ nodes }) => nodes[0])
          .filter(node => territory.findMunicipalityName(node)),
      )
    : undefined;
  const streetGraph = buildStreetGraph(osmData, getElevation);

  const { sections: transitSections, ...transit } = await compileTransit(
    region.transitFeeds,
    {
      territory,
      streetRouter: createStreetRouter(streetGraph),
      onProgress,
    },
  );

  onProgress('Indexing places');
  const stopGroups = transit.timetable.stopGroups.filter(
    group => group.isInServiceArea,
  );
  const placeIndex = buildPlaceIndex({
    stops: listGeocodingStops(transit.timetable),
    osmData,
    territoryData,
  });
  const { section: pointSection, ...points } = compilePoints(pointFiles, {
    osmFeatures: osmData,
    stopGroups,
    isInServiceArea: territory.isInServiceArea,
    findAddress: createGeocoder(placeIndex, territory).findAddress,
  });

  return {
    dataset: {
      region,
      territoryData,
      streetGraph,
      placeIndex,
      bikeParkings: osmData.bikeParkings,
      ...transit,
      ...points,
    },
    sections: [
      describeMap(territoryData, osmData),
      ...transitSections,
      pointSection,
    ],
  };
}
