import type { PlaceCategory } from '../../model/place.js';
import type { Coordinate } from '../../geometry/coordinate.js';

export type OsmTags = Partial<Record<string, string>>;

export interface OsmNode extends Coordinate {
  type: 'node';
  id: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  /** Node ids, in order. */
  refs: number[];
  tags?: OsmTags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: string; ref: number; role: string }[];
  tags?: OsmTags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** Receives the fraction of the file that was read, from 0 to 1. */
export type OsmProgressCallback = (fraction: number) => void;

export interface WayNode extends Coordinate {
  id: number;
}

export interface RoutableWay {
  tags: OsmTags;
  nodes: WayNode[];
}

export interface OsmArea {
  tags: OsmTags;
  /** The outer and inner rings. A ring may be split into several runs, in any order. */
  outlines: WayNode[][];
}

export interface OsmStreets {
  ways: RoutableWay[];
  /** The relations that have a `highway` tag, such as a square around a fountain. */
  multipolygons?: OsmArea[];
  /** Tags of barrier, kerb and elevator nodes. */
  barrierTagsByNodeId: Map<number, OsmTags>;
}

export interface OsmAddress extends Coordinate {
  houseNumber: string;
  streetName: string;
}

export interface OsmFeature extends Coordinate {
  /** `osm:n123`, `osm:w123` or `osm:r123`. */
  id: string;
}

export interface OsmLandmark extends OsmFeature {
  name: string;
  /** Other names to search by, such as `alt_name` and `short_name`. */
  aliases: string[];
  category: PlaceCategory;
  /** The tags that say what it is, such as `amenity=pharmacy`. */
  types: string[];
  /** `addr:street`, after `addr:housenumber` if there is one. */
  address: string | null;
}

export interface OsmBikeParking extends OsmFeature {
  type: 'rack' | 'box';
  name: string | null;
  capacity: number | null;
}

export interface OsmTicketOutlet extends OsmFeature {
  name: string | null;
  openingHours: string | null;
}

export interface OsmFeatures {
  addresses: OsmAddress[];
  landmarks: OsmLandmark[];
  bikeParkings: OsmBikeParking[];
  ticketOutlets: OsmTicketOutlet[];
}

export interface OsmData extends OsmStreets, OsmFeatures {
  /** The towns and villages beyond the bounds that the file was read with. */
  distantTowns: OsmLandmark[];
  /** Elements in the file by type, including those that were not kept. */
  elementCounts: Record<OsmElement['type'], number>;
}
