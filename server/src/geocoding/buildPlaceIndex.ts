import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Place } from '../model/place.js';
import {
  createTerritory,
  type TerritoryData,
} from '../routing/territory/territory.js';
import { getOrCreate } from '../utils/collections.js';
import { Interner } from '../utils/interner.js';
import { buildOffsets } from '../utils/offsets.js';
import { convertNumberWords } from './numberWords.js';
import type { NameEntry, PlaceIndex } from './placeIndex.js';
import { listPlaceRecords, type PlaceSources } from './placeRecords.js';
import type { Anchor, PlaceRecord } from './types.js';
import { splitWords } from './words.js';

const STREET_RADIUS_KM = 0.15;

type NameIndex = Pick<
  PlaceIndex,
  'words' | 'nameEntries' | 'entryIndexesByWord' | 'entryIndexesByType'
>;

/** The distinct names as words, the main name first, each also with its numbers in digits. */
function listSpellings({ name, aliases }: PlaceRecord): string[][] {
  const spellings = [name, ...aliases]
    .map(splitWords)
    .flatMap(words => [words, convertNumberWords(words)]);
  return [...new Map(spellings.map(words => [words.join(), words])).values()];
}

function buildNameIndex(records: PlaceRecord[], places: Place[]): NameIndex {
  const words = new Interner<string>();
  const internWords = (texts: string[]): number[] => [
    ...new Set(texts.map(word => words.getIndex(word))),
  ];

  const nameEntries = records.flatMap((record, placeIndex): NameEntry[] => {
    const { address, locality } = places[placeIndex];
    const contextWords = internWords(
      splitWords(`${address ?? ''} ${locality ?? ''}`),
    );
    return listSpellings(record).map((spelling, spellingIndex) => ({
      placeIndex,
      nameWords: internWords(spelling),
      isAlias: spellingIndex > 0,
      contextWords,
    }));
  });

  const entryIndexesByWord = words.values.map((): number[] => []);
  const entryIndexesByType = new Map<string, number[]>();
  nameEntries.forEach(({ placeIndex, nameWords }, entryIndex) => {
    const { category, types } = records[placeIndex];
    for (const wordIndex of nameWords) {
      entryIndexesByWord[wordIndex].push(entryIndex);
    }
    for (const type of [category, ...types]) {
      getOrCreate(entryIndexesByType, type, () => []).push(entryIndex);
    }
  });
  return {
    words: words.values,
    nameEntries,
    entryIndexesByWord,
    entryIndexesByType,
  };
}

function buildAnchorTree(anchors: Anchor[]): KDBush {
  const tree = new KDBush(anchors.length);
  for (const { lat, lon } of anchors) {
    tree.add(lon, lat);
  }
  return tree.finish();
}

export function indexPlaceRecords(
  records: PlaceRecord[],
  territoryData: TerritoryData,
): PlaceIndex {
  const { isInServiceArea } = createTerritory(territoryData);
  const anchors = records.flatMap(record => record.anchors);
  const anchorTree = buildAnchorTree(anchors);
  const anchorPlaceIndexes = Int32Array.from(
    records.flatMap((record, placeIndex) =>
      record.anchors.map(() => placeIndex),
    ),
  );

  /** The nearest street of a stop or landmark. A neighbour's house number would be a guess. */
  function findStreetName(record: PlaceRecord): string | null {
    if (record.kind === 'street' || record.anchors.length === 0) {
      return null;
    }
    const anchorIndex = around(
      anchorTree,
      record.lon,
      record.lat,
      1,
      STREET_RADIUS_KM,
      index => records[anchorPlaceIndexes[index]].kind === 'street',
    ).at(0);
    return anchorIndex === undefined
      ? null
      : records[anchorPlaceIndexes[anchorIndex]].name;
  }

  const places = records.map((record): Place => ({
    id: record.id,
    kind: record.kind,
    category: record.category,
    name: record.name,
    address: record.address ?? findStreetName(record),
    locality: record.locality,
    lat: record.lat,
    lon: record.lon,
    stopId: record.stopId,
    isInServiceArea: isInServiceArea(record),
  }));

  return {
    places,
    ...buildNameIndex(records, places),
    anchorOffsets: buildOffsets(records.map(record => record.anchors)),
    anchorPlaceIndexes,
    anchorLats: Float64Array.from(anchors, ({ lat }) => lat),
    anchorLons: Float64Array.from(anchors, ({ lon }) => lon),
    anchorHouseNumbers: anchors.map(({ houseNumber }) => houseNumber),
    anchorTreeBytes: new Uint8Array(anchorTree.data),
  };
}

export function buildPlaceIndex(sources: PlaceSources): PlaceIndex {
  return indexPlaceRecords(listPlaceRecords(sources), sources.territoryData);
}
