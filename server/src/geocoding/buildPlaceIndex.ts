import KDBush from 'kdbush';
import type { OsmLandmark } from '../feeds/osm/types.js';
import type { AreaPredicate } from '../geometry/coordinate.js';
import { createTerritory } from '../routing/territory/territory.js';
import { Interner } from '../utils/interner.js';
import { buildOffsets } from '../utils/offsets.js';
import type { PlaceIndex } from './placeIndex.js';
import {
  listDistantRecords,
  listPlaceRecords,
  type PlaceSources,
} from './placeRecords.js';
import type { Anchor, GeocodingStop, PlaceRecord } from './types.js';
import type { PlaceCategory } from '../model/place.js';
import { splitWords } from './words.js';

/** Users type these beside a stop's name, which seldom contains them. */
const CATEGORY_KEYWORDS: Partial<Record<PlaceCategory, string>> = {
  trainStation: 'gare sncf station train',
  busStop: 'arrêt bus stop',
  carpoolStop: 'arrêt covoiturage carpool stop',
};

type NameIndex = Pick<
  PlaceIndex,
  'places' | 'words' | 'nameEntries' | 'entryIndexesByWord'
>;

/** `index` with `records` after its own places. */
function extendNameIndex(
  index: Omit<NameIndex, 'entryIndexesByWord'>,
  records: PlaceRecord[],
  isInServiceArea: AreaPredicate,
): NameIndex {
  const words = new Interner<string>();
  index.words.forEach(word => words.getIndex(word));
  const internWords = (text: string): number[] =>
    splitWords(text).map(word => words.getIndex(word));

  const nameEntries = index.nameEntries.concat(
    records.flatMap(({ name, aliases, category, locality }, recordIndex) =>
      [name, ...aliases].map(text => ({
        placeIndex: index.places.length + recordIndex,
        nameWords: [...new Set(internWords(text))],
        categoryWords: internWords(CATEGORY_KEYWORDS[category] ?? ''),
        localityWords: internWords(locality ?? ''),
      })),
    ),
  );

  const entryIndexesByWord = words.values.map((): number[] => []);
  nameEntries.forEach(({ nameWords, categoryWords }, entryIndex) => {
    for (const wordIndex of [...nameWords, ...categoryWords]) {
      entryIndexesByWord[wordIndex].push(entryIndex);
    }
  });

  const places = index.places.concat(
    records.map(({ id, kind, category, name, locality, lat, lon, stopId }) => ({
      id,
      kind,
      category,
      name,
      locality,
      lat,
      lon,
      stopId,
      isInServiceArea: isInServiceArea({ lat, lon }),
    })),
  );
  return { places, words: words.values, nameEntries, entryIndexesByWord };
}

function buildAnchorTree(anchors: Anchor[]): Uint8Array {
  const tree = new KDBush(anchors.length);
  for (const { lat, lon } of anchors) {
    tree.add(lon, lat);
  }
  return new Uint8Array(tree.finish().data);
}

export function buildPlaceIndex(sources: PlaceSources): PlaceIndex {
  const { isInServiceArea } = createTerritory(sources.territoryData);
  const records = listPlaceRecords(sources);
  const anchors = records.flatMap(record => record.anchors);

  return {
    ...extendNameIndex(
      { places: [], words: [], nameEntries: [] },
      records,
      isInServiceArea,
    ),
    anchorOffsets: buildOffsets(records.map(record => record.anchors)),
    anchorPlaceIndexes: Int32Array.from(
      records.flatMap((record, placeIndex) =>
        record.anchors.map(() => placeIndex),
      ),
    ),
    anchorLats: Float64Array.from(anchors, ({ lat }) => lat),
    anchorLons: Float64Array.from(anchors, ({ lon }) => lon),
    anchorHouseNumbers: anchors.map(({ houseNumber }) => houseNumber),
    anchorTreeBytes: buildAnchorTree(anchors),
  };
}

/** Adds stops and towns outside the service area, so that a search for one can say where it is. */
export function addDistantPlaces(
  index: PlaceIndex,
  stops: GeocodingStop[],
  towns: OsmLandmark[],
): PlaceIndex {
  const records = listDistantRecords(stops, towns);
  const anchorCount = index.anchorLats.length;

  return {
    ...index,
    ...extendNameIndex(index, records, () => false),
    anchorOffsets: Int32Array.from([
      ...index.anchorOffsets,
      ...records.map(() => anchorCount),
    ]),
  };
}
