import type { Place } from '../model/place.js';

/** One searchable name of a place. Words are indexes into `PlaceIndex.words`. */
export interface NameEntry {
  placeIndex: number;
  nameWords: number[];
  isAlias: boolean;
  /** The words of the place's address and locality. */
  contextWords: number[];
}

/**
 * An anchor is a coordinate that belongs to a place: a stop or landmark itself, a sample along a
 * street, or an address of a street. Addresses are stored only as anchors, so a search finds the
 * street first and then reads its house numbers.
 */
export interface PlaceIndex {
  places: Place[];
  words: string[];
  nameEntries: NameEntry[];
  /** By word index: the entries whose name has it. */
  entryIndexesByWord: number[][];
  /** By category, and by OpenStreetMap tag such as `amenity=pharmacy`. */
  entryIndexesByType: Map<string, number[]>;
  /** Place `p` has the anchors from `anchorOffsets[p]` up to `anchorOffsets[p + 1]`. */
  anchorOffsets: Int32Array;
  anchorPlaceIndexes: Int32Array;
  anchorLats: Float64Array;
  anchorLons: Float64Array;
  /** Null for an anchor that is not an address. */
  anchorHouseNumbers: (string | null)[];
  /** A KDBush of the anchors. */
  anchorTreeBytes: Uint8Array;
}

/** The address at an anchor, or else the anchor's place. */
export function getAnchorPlace(index: PlaceIndex, anchorIndex: number): Place {
  const place = index.places[index.anchorPlaceIndexes[anchorIndex]];
  const houseNumber = index.anchorHouseNumbers[anchorIndex];
  const lat = index.anchorLats[anchorIndex];
  const lon = index.anchorLons[anchorIndex];
  if (houseNumber === null) {
    return { ...place, lat, lon };
  }

  return {
    ...place,
    id: `address:${houseNumber}:${lat.toFixed(6)},${lon.toFixed(6)}:${place.id}`,
    kind: 'address',
    category: 'address',
    name: `${houseNumber} ${place.name}`,
    lat,
    lon,
  };
}
