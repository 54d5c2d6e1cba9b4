import { getCentroid, type Coordinate } from '../../geometry/coordinate.js';
import type { Bounds } from '../boundary/types.js';
import type { OsmElement, OsmRelation, OsmWay, WayNode } from './types.js';

/** Resolves the references of ways and relations to the elements that were added before them. */
export interface GeometryStore {
  /** Returns false, and stores nothing, for an element that has no node within the bounds. */
  addElement(element: OsmElement): boolean;
  /** The runs of consecutive stored nodes, so that a clipped way never bridges its gap. */
  listNodeRuns(way: OsmWay): WayNode[][];
  /** The node runs of the relation's member ways. */
  listMemberRuns(relation: OsmRelation): WayNode[][];
  /** The distinct stored nodes of a way, or of a relation's members. */
  listNodes(element: OsmWay | OsmRelation): WayNode[];
  /** A node's coordinate, or the centroid of the distinct nodes of an element that `addElement` accepted. */
  locateElement(element: OsmElement): Coordinate;
}

function isWithinBounds({ lat, lon }: Coordinate, bounds: Bounds): boolean {
  return (
    lat >= bounds.minLat &&
    lat <= bounds.maxLat &&
    lon >= bounds.minLon &&
    lon <= bounds.maxLon
  );
}

export function createGeometryStore(bounds?: Bounds): GeometryStore {
  const nodeIndexesById = new Map<number, number>();
  const lats: number[] = [];
  const lons: number[] = [];
  const nodeIdsByWayId = new Map<number, number[]>();

  function findNode(id: number): WayNode | null {
    const index = nodeIndexesById.get(id);
    return index === undefined
      ? null
      : { id, lat: lats[index], lon: lons[index] };
  }

  function listMemberNodeIds({ members }: OsmRelation): number[] {
    return members.flatMap(({ type, ref }) => {
      if (type === 'way') {
        return nodeIdsByWayId.get(ref) ?? [];
      }
      return type === 'node' ? [ref] : [];
    });
  }

  function hasStoredNode(nodeIds: number[]): boolean {
    return nodeIds.some(id => nodeIndexesById.has(id));
  }

  function addElement(element: OsmElement): boolean {
    if (element.type === 'relation') {
      return hasStoredNode(listMemberNodeIds(element));
    }
    if (element.type === 'way' && hasStoredNode(element.refs)) {
      nodeIdsByWayId.set(element.id, element.refs);
      return true;
    }
    if (
      element.type === 'node' &&
      (!bounds || isWithinBounds(element, bounds))
    ) {
      nodeIndexesById.set(element.id, lats.length);
      lats.push(element.lat);
      lons.push(element.lon);
      return true;
    }
    return false;
  }

  function listNodeRuns(way: Pick<OsmWay, 'refs'>): WayNode[][] {
    const runs: WayNode[][] = [[]];
    for (const id of way.refs) {
      const node = findNode(id);
      if (node) {
        runs[runs.length - 1].push(node);
      } else {
        runs.push([]);
      }
    }
    return runs.filter(run => run.length >= 2);
  }

  function listNodes(element: OsmWay | OsmRelation): WayNode[] {
    const nodeIds =
      element.type === 'way' ? element.refs : listMemberNodeIds(element);
    return [...new Set(nodeIds)].map(findNode).filter(node => node !== null);
  }

  function listMemberRuns({ members }: OsmRelation): WayNode[][] {
    return members
      .filter(({ type }) => type === 'way')
      .flatMap(({ ref }) =>
        listNodeRuns({ refs: nodeIdsByWayId.get(ref) ?? [] }),
      );
  }

  function locateElement(element: OsmElement): Coordinate {
    return element.type === 'node'
      ? { lat: element.lat, lon: element.lon }
      : getCentroid(listNodes(element));
  }

  return { addElement, listNodeRuns, listMemberRuns, listNodes, locateElement };
}
