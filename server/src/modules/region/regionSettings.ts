import type { Dataset } from '../../dataset/dataset.js';
import type { RentalSnapshot, ServiceState } from '../../feeds/gbfs/types.js';
import { getRentalState } from '../../runtime/poiService.js';
import { POI_TYPES, type PoiType } from '../../model/poi.js';
import type { Line, Stop } from '../../model/transit.js';
import type { RegionSettings } from './schemas.js';
import { packTimeZoneRules } from './timeZoneRules.js';

const OPENSTREETMAP_ATTRIBUTION = {
  name: '© OpenStreetMap contributors',
  licence: 'ODbL',
  url: 'https://www.openstreetmap.org/copyright',
};

function getStaticState(isOffered: boolean): ServiceState {
  return isOffered ? 'available' : 'absent';
}

function listAttributions({ region }: Dataset): RegionSettings['attributions'] {
  const attributions = region.attributions.map(
    ({ name, licence = null, url = null }) => ({ name, licence, url }),
  );
  const hasOpenStreetMap = attributions.some(({ name }) =>
    name.includes('OpenStreetMap'),
  );
  return hasOpenStreetMap
    ? attributions
    : [...attributions, OPENSTREETMAP_ATTRIBUTION];
}

function listStopKinds({ timetable, carpoolStops }: Dataset): Stop['kind'][] {
  const kinds = new Set(
    timetable.stopGroups
      .filter(group => group.isInServiceArea)
      .map(group => group.kind),
  );
  if (carpoolStops.length > 0) {
    kinds.add('carpool');
  }
  return [...kinds];
}

function listPoiTypes(
  { staticPois }: Dataset,
  rentals: RentalSnapshot,
): PoiType[] {
  return POI_TYPES.filter(type => {
    const rentalState = getRentalState(type, rentals);
    return rentalState
      ? rentalState !== 'absent'
      : staticPois.some(poi => poi.type === type);
  });
}

export function buildRegionSettings(
  { dataset, importedAt }: { dataset: Dataset; importedAt: Date },
  lines: Line[],
  rentals: RentalSnapshot,
  now: Date,
): RegionSettings {
  const { region, territoryData, timetable } = dataset;
  const getLineModeState = (mode: Line['mode']): ServiceState =>
    getStaticState(lines.some(line => line.mode === mode));

  return {
    name: region.name,
    timeZone: region.timeZone,
    timeZoneRules: packTimeZoneRules(region.timeZone, now),
    currency: region.currency,
    center: territoryData.center,
    bounds: territoryData.bounds,
    municipalityCount: territoryData.municipalities.length,
    lastServiceDate:
      timetable.feeds
        .flatMap(feed => feed.lastServiceDate ?? [])
        .sort()
        .at(-1) ?? null,
    importedAt: importedAt.toISOString(),
    modes: {
      bus: getLineModeState('bus'),
      train: getLineModeState('train'),
      bike: rentals.bikeState,
      ondemand: getLineModeState('ondemand'),
      carshare: rentals.carState,
      carpool: getLineModeState('carpool'),
      taxi: getStaticState(region.taxi !== undefined),
    },
    stopKinds: listStopKinds(dataset),
    poiTypes: listPoiTypes(dataset, rentals),
    support: { phone: null, email: null, url: null, ...region.support },
    attributions: listAttributions(dataset),
  };
}
