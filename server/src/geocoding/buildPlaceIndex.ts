import KDBush from 'kdbush';
import { Interner } from '../utils/interner.js';
import { buildOffsets } from '../utils/offsets.js';
import type { PlaceIndex } from './placeIndex.js';
import { listPlaceRecords, type PlaceSources } from './placeRecords.js';
import type { Anchor, PlaceCategory, PlaceRecord } from './types.js';
import { splitWords } from './words.js';

/** Riders type these beside a stop's name, which seldom contains them. */
const CATEGORY_KEYWORDS: Partial<Record<PlaceCategory, string>> = {
  trainStation: 'gare sncf station train',
  busStop: 'arrêt bus stop',
  carpoolStop: 'arrêt covoiturage carpool stop',
};

function buildNameIndex(
  records: PlaceRecord[],
): Pick<PlaceIndex, 'words' | 'nameEntries' | 'entryIndexesByWord'> {
  const words = new Interner<string>();
  const internWords = (text: string): number[] =>
    splitWords(text).map(word => words.intern(word));

  const nameEntries = records.flatMap(
    ({ name, aliases, category, locality }, placeIndex) =>
      [name, ...aliases].map(text => ({
        placeIndex,
        nameWords: [...new Set(internWords(text))],
        categoryWords: internWords(CATEGORY_KEYWORDS[category] ?? ''),
        localityWords: internWords(locality ?? ''),
      })),
  );

  const entryIndexesByWord = words.values.map((): number[] => []);
  nameEntries.forEach(({ nameWords, categoryWords }, entryIndex) => {
    for (const wordIndex of [...nameWords, ...categoryWords]) {
      entryIndexesByWord[wordIndex].push(entryIndex);
    }
  });
  return { words: words.values, nameEntries, entryIndexesByWord };
}

function buildAnchorTree(anchors: Anchor[]): Uint8Array {
  const tree = new KDBush(anchors.length);
  for (const { lat, lon } of anchors) {
    tree.add(lon, lat);
  }
  return new Uint8Array(tree.finish().data);
}

export function buildPlaceIndex(sources: PlaceSources): PlaceIndex {
  const records = listPlaceRecords(sources);
  const anchors = records.flatMap(record => record.anchors);

  return {
    places: records.map(
      ({ id, kind, category, name, locality, lat, lon, stopId }) => ({
        id,
        kind,
        category,
        name,
        locality,
        lat,
        lon,
        stopId,
      }),
    ),
    ...buildNameIndex(records),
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
